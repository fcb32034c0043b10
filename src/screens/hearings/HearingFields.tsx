import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FormSelectField} from '../../components/form/FormSelectField';
import {FormTextField} from '../../components/form/FormTextField';
import {MINUTES_PER_HOUR} from '../../utils/dates';
import type {HearingOutput, HearingValues} from './hearingSchema';
import {HearingStartField} from './HearingStartField';

const COMMON_DURATIONS_MINUTES = [30, 60, 90, 120, 180, 240, 360, 480];

export function HearingFields({
  control,
}: {
  control: Control<HearingValues, unknown, HearingOutput>;
}): ReactNode {
  const {t} = useTranslation(['hearings', 'common']);
  const durationMinutes = useWatch({control, name: 'durationMinutes'});
  const durationOptions = [
    ...new Set([...COMMON_DURATIONS_MINUTES, durationMinutes]),
  ].map(value => ({
    value,
    label:
      value % MINUTES_PER_HOUR === 0
        ? t('form.hours', {count: value / MINUTES_PER_HOUR})
        : t('common:durationMinutes', {count: value}),
  }));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
        <HearingStartField control={control} name="startsAt" />
        <FormSelectField
          control={control}
          name="durationMinutes"
          label={t('form.duration')}
          options={durationOptions}
        />
        <FormTextField
          control={control}
          name="location"
          label={t('form.location')}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      <Banner tone="primary" icon={Info} message={t('form.notice')} />
    </>
  );
}
