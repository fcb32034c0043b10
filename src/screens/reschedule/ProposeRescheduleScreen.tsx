import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppScreenProps} from '../../types/navigation';
import {AppointmentFormLoader} from '../appointments/AppointmentFormLoader';
import {SlotGridSkeleton} from '../availability/SlotGridSkeleton';
import {ProposalForm} from './ProposalForm';

export function ProposeRescheduleScreen({
  route,
}: AppScreenProps<'ProposeReschedule'>): ReactNode {
  const {t} = useTranslation('reschedule');

  return (
    <AppointmentFormLoader
      title={t('title')}
      appointmentId={route.params.appointmentId}
      skeleton={<SlotGridSkeleton dayCount={1} />}>
      {appointment => <ProposalForm appointment={appointment} />}
    </AppointmentFormLoader>
  );
}
