import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {AppointmentCard} from '../../components/AppointmentCard';
import {Banner} from '../../components/Banner';

export function DeletionConflicts({
  appointments,
}: {
  appointments: AppointmentListItem[];
}): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const navigation = useNavigation();
  const count = appointments.length;

  return (
    <>
      <Banner
        tone="danger"
        title={t('conflictTitle', {count})}
        message={t('conflictMessage', {count})}
      />
      {appointments.map(appointment => (
        <AppointmentCard
          key={appointment.id}
          appointment={appointment}
          isDateShown
          onPress={() =>
            navigation.navigate('AppointmentDetail', {
              appointmentId: appointment.id,
            })
          }
        />
      ))}
    </>
  );
}
