import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentStatus} from '../../api/generated/client';
import {EmptyState} from '../../components/EmptyState';

export function EmptyAppointmentList({
  status,
}: {
  status: AppointmentStatus;
}): ReactNode {
  const {t} = useTranslation('appointments');
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}
