import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {
  useAppointment,
  type Appointment,
} from '../../hooks/resources/appointments';

interface AppointmentFormLoaderProps {
  title: string;
  appointmentId: string;
  skeleton?: ReactNode;
  children: (appointment: Appointment) => ReactNode;
}

export function AppointmentFormLoader({
  appointmentId,
  ...loaderProps
}: AppointmentFormLoaderProps): ReactNode {
  const {t} = useTranslation('appointments');
  const query = useAppointment(appointmentId);

  return (
    <QueryScreen
      query={query}
      skeleton={<FormSkeleton fieldCounts={[1, 3]} />}
      errorTitle={t('detail.errorTitle')}
      {...loaderProps}
    />
  );
}
