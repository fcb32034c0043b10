import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {useSchedule} from '../../hooks/resources/schedule';
import {BookingLimitsForm} from './BookingLimitsForm';

export function BookingLimitsScreen(): ReactNode {
  const {t} = useTranslation('schedule');
  const query = useSchedule();

  return (
    <QueryScreen
      title={t('limits.title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[1, 1, 1, 1]} />}
      errorTitle={t('errorTitle')}>
      {schedule => <BookingLimitsForm schedule={schedule} />}
    </QueryScreen>
  );
}
