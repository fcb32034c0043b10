import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Timezone, type Schedule} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {FormMoneyField} from '../../components/form/FormMoneyField';
import {FormSelectField} from '../../components/form/FormSelectField';
import {FormScreen} from '../../components/FormScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {useUpdateSchedule} from '../../hooks/resources/schedule';
import {useRecordForm} from '../../hooks/useRecordForm';
import {spacing} from '../../theme';
import {formatCentavos} from '../../utils/money';
import {ModesField} from './ModesField';
import {scheduleSchema} from './scheduleSchema';
import {WeeklyHoursField} from './WeeklyHoursField';

const SLOT_MINUTES = [15, 30, 45, 60, 75, 90, 105, 120, 135, 150, 165, 180];

export function ScheduleSettingsForm({
  schedule,
}: {
  schedule: Schedule;
}): ReactNode {
  const {t} = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: scheduleSchema,
    version: schedule.version,
    values: {...schedule, feeCentavos: formatCentavos(schedule.feeCentavos)},
    onSubmit: useUpdateSchedule(schedule).mutateAsync,
    onSuccess: () => {
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  const {control} = form;

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('common:actions.saveChanges')}>
      <Card>
        <Columns gap={spacing.md}>
          <FormSelectField
            control={control}
            name="slotMinutes"
            label={t('slotMinutes')}
            options={SLOT_MINUTES.map(value => ({
              value,
              label: t('common:durationMinutes', {count: value}),
            }))}
          />
          <FormMoneyField
            control={control}
            name="feeCentavos"
            label={t('fee')}
            returnKeyType="done"
          />
        </Columns>
        <ModesField control={control} />
      </Card>
      <SectionHeader
        title={t('hours.title')}
        caption={t(`timeZones.${form.watch('timezone')}.label`)}
      />
      <WeeklyHoursField form={form} />
      <Card>
        <FormSelectField
          control={control}
          name="timezone"
          icon={Globe}
          label={t('timeZone')}
          hint={t('existingAppointmentsHint')}
          options={Object.values(Timezone).map(value => ({
            value,
            label: t(`timeZones.${value}.label`),
            description: t(`timeZones.${value}.description`),
          }))}
        />
      </Card>
    </FormScreen>
  );
}
