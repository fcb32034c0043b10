import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppointmentMode, type Schedule} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Columns} from '../../components/Columns';
import {FormMoneyField} from '../../components/form/FormMoneyField';
import {FormSelectField} from '../../components/form/FormSelectField';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {useCreateAppointment} from '../../hooks/resources/appointmentMutations';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {ClientAndCaseFields} from './ClientAndCaseFields';
import {
  buildNewAppointmentValues,
  createNewAppointmentSchema,
  type NewAppointmentParams,
} from './newAppointmentSchema';
import {StartTimeField} from './StartTimeField';

interface NewAppointmentFormProps {
  schedule: Schedule;
  params: NewAppointmentParams;
}

const COMMON_DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240];

export function NewAppointmentForm({
  schedule,
  params,
}: NewAppointmentFormProps): ReactNode {
  const {t} = useTranslation(['appointments', 'common']);
  const navigation = useNavigation();
  const {formatDateTimePhrase} = useDateFormatter();
  const [id] = useState(useAdapters().generateUuid);
  const creation = useCreateAppointment();
  const form = useAppForm({
    schema: createNewAppointmentSchema(schedule.timezone),
    defaultValues: buildNewAppointmentValues(schedule, params),
    onSubmit: values => creation.mutateAsync({id, ...values}),
    onSuccess: ({startsAt}) => {
      showToast(
        t('create.success', {dateTime: formatDateTimePhrase(startsAt)}),
      );
      navigation.goBack();
    },
  });
  const {control} = form;
  const {field: modeField} = useController({control, name: 'mode'});
  const durationOptions = [
    ...new Set([...COMMON_DURATIONS_MINUTES, schedule.slotMinutes]),
  ]
    .sort((first, second) => first - second)
    .map(value => ({
      value,
      label: t('common:durationMinutes', {count: value}),
    }));

  return (
    <FormScreen
      title={t('create.title')}
      form={form}
      submitLabel={t('create.submit')}>
      <ClientAndCaseFields form={form} />
      <StartTimeField control={control} name="startsAt" />
      <Card>
        <Columns gap={spacing.md}>
          <FormSelectField
            control={control}
            name="durationMinutes"
            label={t('create.duration')}
            options={durationOptions}
          />
          <FormMoneyField
            control={control}
            name="feeCentavos"
            label={t('create.fee')}
          />
        </Columns>
        <ChipGroup label={t('create.mode')}>
          {Object.values(AppointmentMode).map(mode => (
            <Chip
              key={mode}
              label={t(`common:modes.${mode}`)}
              isSelected={mode === modeField.value}
              onPress={() => modeField.onChange(mode)}
            />
          ))}
        </ChipGroup>
      </Card>
    </FormScreen>
  );
}
