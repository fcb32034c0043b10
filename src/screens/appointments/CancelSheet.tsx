import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {CancelAppointmentBody} from '../../api/generated/validation';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FormTextField} from '../../components/form/FormTextField';
import {FormSheet} from '../../components/FormSheet';
import {showToast} from '../../components/showToast';
import {useCancelAppointment} from '../../hooks/resources/appointmentMutations';
import {useAppForm} from '../../hooks/useAppForm';
import {createTextSchema} from '../../utils/formSchemas';
import type {AppointmentSheetProps} from './useAppointmentActions';
import {useAppointmentLabel} from './useAppointmentLabel';

const REASON_PRESETS = ['hearing', 'clientRequest', 'personal'] as const;

const cancellationSchema = v.object({
  reason: createTextSchema(CancelAppointmentBody.entries.reason),
});

export function CancelSheet({
  appointment,
  ...sheetProps
}: AppointmentSheetProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'cancel'});
  const subtitle = useAppointmentLabel(appointment);
  const cancellation = useCancelAppointment(appointment);
  const form = useAppForm({
    schema: cancellationSchema,
    defaultValues: {reason: ''},
    onSubmit: cancellation.mutateAsync,
    onSuccess: () => {
      sheetProps.onClose();
      showToast(t('success'));
    },
  });
  const reason = useWatch({control: form.control, name: 'reason'});

  function selectPreset(presetReason: string): void {
    form.setValue('reason', presetReason, {shouldValidate: true});
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t('title')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('submit')}
      submitVariant="danger"
      cancelLabel={t('keep')}>
      <ChipGroup label={t('presetsLabel')}>
        {REASON_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`presets.${preset}.label`)}
            isSelected={reason === t(`presets.${preset}.reason`)}
            onPress={() => selectPreset(t(`presets.${preset}.reason`))}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t(
          appointment.client.email || appointment.client.isFromDirectory
            ? 'hint'
            : 'hintWithoutEmail',
        )}
        multiline
      />
    </FormSheet>
  );
}
