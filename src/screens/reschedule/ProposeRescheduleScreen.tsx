import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components/QueryScreen';
import {useAppointment} from '../../hooks/appointments';
import {useLeaveWhenNotFound} from '../../hooks/useLeaveWhenNotFound';
import type {AppScreenProps} from '../../types/navigation';
import {SlotGridSkeleton} from '../availability/SlotGridSkeleton';
import {ProposalForm} from './ProposalForm';

export function ProposeRescheduleScreen({
  route,
}: AppScreenProps<'ProposeReschedule'>): ReactNode {
  const {t} = useTranslation('reschedule');
  const query = useAppointment(route.params.appointmentId);
  useLeaveWhenNotFound(query.error);

  return (
    <QueryScreen
      title={t('title')}
      query={query}
      skeleton={<SlotGridSkeleton dayCount={1} />}
      errorTitle={t('errorTitle')}>
      {appointment => <ProposalForm appointment={appointment} />}
    </QueryScreen>
  );
}
