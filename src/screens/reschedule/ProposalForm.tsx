import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {hasErrorCode} from '../../api/errors';
import type {AppointmentListItem} from '../../api/generated/client';
import {ProposeRescheduleBody} from '../../api/generated/validation';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/form/FieldError';
import {FormTextField} from '../../components/form/FormTextField';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {useProposeReschedule} from '../../hooks/resources/appointmentMutations';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {
  createOptionalTextSchema,
  getCharacterLimit,
} from '../../utils/formSchemas';
import {AppointmentSummaryCard} from '../appointments/AppointmentSummaryCard';
import {FreeSlotPicker} from './FreeSlotPicker';

const messageSchema = ProposeRescheduleBody.entries.message;
const proposalSchema = v.object({
  proposedStartsAt: v.string(),
  message: createOptionalTextSchema(messageSchema),
});

export function ProposalForm({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation('reschedule');
  const navigation = useNavigation();
  const {formatPattern} = useDateFormatter();
  const {mutateAsync: sendProposal} = useProposeReschedule(appointment);
  const form = useAppForm({
    schema: proposalSchema,
    defaultValues: {proposedStartsAt: '', message: ''},
    onSubmit: fields => sendProposal(fields, {onError: clearTakenSlot}),
    onSuccess: () => {
      showToast(t('sent'));
      navigation.goBack();
    },
  });
  const {control} = form;
  const {field, fieldState} = useController({
    control,
    name: 'proposedStartsAt',
  });

  function clearTakenSlot(error: Error): void {
    if (hasErrorCode(error, 'slot_unavailable')) {
      form.setValue('proposedStartsAt', '');
    }
  }

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitIcon={field.value ? Send : undefined}
      submitLabel={
        field.value
          ? t('submit', {time: formatPattern(field.value, 'ddd D, HH:mm')})
          : t('chooseTime')
      }
      isSubmitDisabled={!field.value}>
      <AppointmentSummaryCard appointment={appointment} />
      <FreeSlotPicker
        appointmentId={appointment.id}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <Card>
        <FormTextField
          control={control}
          name="message"
          label={t('message.label')}
          placeholder={t('message.placeholder')}
          hint={t('message.hint')}
          multiline
          characterLimit={getCharacterLimit(messageSchema)}
        />
      </Card>
    </FormScreen>
  );
}
