import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {useSchedule} from '../../hooks/resources/schedule';
import {ScheduleSettingsForm} from './ScheduleSettingsForm';

export function ScheduleSettingsScreen(): ReactNode {
  const {t} = useTranslation('schedule');
  const query = useSchedule();

  return (
    <QueryScreen
      title={t('title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[2, 4]} />}
      errorTitle={t('errorTitle')}>
      {schedule => <ScheduleSettingsForm schedule={schedule} />}
    </QueryScreen>
  );
}
