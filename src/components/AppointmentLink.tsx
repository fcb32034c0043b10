import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppointmentCard, type AppointmentCardProps} from './AppointmentCard';

/** An `AppointmentCard` that opens the appointment's detail. */
export function AppointmentLink(
  props: Omit<AppointmentCardProps, 'onPress'>,
): ReactNode {
  const navigation = useNavigation();
  const appointmentId = props.appointment.id;

  return (
    <AppointmentCard
      {...props}
      onPress={() => navigation.navigate('AppointmentDetail', {appointmentId})}
    />
  );
}
