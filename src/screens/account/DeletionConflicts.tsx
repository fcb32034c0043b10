import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {AppointmentLink} from '../../components/AppointmentLink';
import {Banner} from '../../components/Banner';

export function DeletionConflicts({
  appointments,
}: {
  appointments: AppointmentListItem[];
}): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const count = appointments.length;

  return (
    <>
      <Banner
        tone="danger"
        title={t('conflictTitle', {count})}
        message={t('conflictMessage', {count})}
      />
      {appointments.map(appointment => (
        <AppointmentLink
          key={appointment.id}
          appointment={appointment}
          isDateShown
        />
      ))}
    </>
  );
}
