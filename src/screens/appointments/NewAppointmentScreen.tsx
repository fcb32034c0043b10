import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {useSchedule} from '../../hooks/resources/schedule';
import type {AppScreenProps} from '../../types/navigation';
import {NewAppointmentForm} from './NewAppointmentForm';

export function NewAppointmentScreen({
  route,
}: AppScreenProps<'NewAppointment'>): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'create'});
  const query = useSchedule();

  return (
    <QueryScreen
      title={t('title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[1, 2, 2]} />}
      errorTitle={t('errorTitle')}>
      {schedule => (
        <NewAppointmentForm schedule={schedule} params={route.params} />
      )}
    </QueryScreen>
  );
}
