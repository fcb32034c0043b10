import type {
  AppointmentDetail,
  NotificationItem,
  Profile,
} from '../../../src/api/generated/client';
import {createDateFormatter} from '../../../src/utils/dateFormatter';
import {addMinutes, getLocalDate} from '../../../src/utils/dates';
import {buildNotification} from '../records/notifications';

/** Two unread and three read notifications, newest first. */
export function buildSeedNotifications(
  now: Date,
  {timezone: timeZone}: Profile,
  appointments: AppointmentDetail[],
): NotificationItem[] {
  const today = getLocalDate(now.getTime(), timeZone);
  const {formatCalendarDate, formatAtTime} = createDateFormatter({
    timeZone,
    language: 'es',
    today,
  });
  const [rescheduled, booked, bookedEarlier] = appointments
    .filter(({status}) => status === 'pending')
    .reverse();
  const [canceled] = appointments.filter(
    ({canceledBy}) => canceledBy === 'client',
  );

  function describeChange(
    {id, client, startsAt}: AppointmentDetail,
    verb: string,
  ): Partial<NotificationItem> {
    return {
      targetId: id,
      body: `${client.fullName} ${verb} ${formatCalendarDate(startsAt)} ${formatAtTime(startsAt)}.`,
    };
  }

  const entries: (Partial<NotificationItem> & {ageMinutes: number})[] = [
    {
      ageMinutes: 9,
      title: 'Nueva cita',
      ...describeChange(booked, 'reservó el'),
      readAt: null,
    },
    {
      ageMinutes: 97,
      type: 'reschedule_answered',
      title: 'Propuesta aceptada',
      ...describeChange(rescheduled, 'aceptó el'),
      readAt: null,
    },
    {
      ageMinutes: 871,
      title: 'Nueva cita',
      ...describeChange(bookedEarlier, 'reservó el'),
    },
    {
      ageMinutes: 4230,
      type: 'appointment_canceled',
      title: 'Cita cancelada',
      ...describeChange(canceled, 'canceló la cita del'),
    },
    {
      ageMinutes: 260_000,
      type: 'approval_changed',
      title: 'Cuenta aprobada',
      body: 'Tu perfil ya aparece en el directorio.',
      targetType: 'profile',
      targetId: null,
    },
  ];
  return entries.map(({ageMinutes, ...fields}) => {
    const createdAt = addMinutes(now.getTime(), -ageMinutes);
    return buildNotification({
      createdAt,
      deliveredAt: createdAt,
      readAt: createdAt,
      ...fields,
    });
  });
}
