import type {AppointmentListItem} from '../api/generated/client';
import {MINUTE_MS} from './dates';

type TimedAppointment = Pick<
  AppointmentListItem,
  'status' | 'startsAt' | 'endsAt'
>;

const MAX_COUNTDOWN_MINUTES = 60;

export function hasStarted({startsAt}: TimedAppointment, now: number): boolean {
  return Date.parse(startsAt) <= now;
}

/** True for an appointment that has ended and is still pending. */
export function isOverdue(
  {status, endsAt}: TimedAppointment,
  now: number,
): boolean {
  return status === 'pending' && Date.parse(endsAt) <= now;
}

/** Returns the minutes until an imminent appointment, 0 while it runs, and otherwise null. */
export function getCountdownMinutes(
  appointment: TimedAppointment,
  now: number,
): number | null {
  if (appointment.status !== 'pending' || isOverdue(appointment, now)) {
    return null;
  }
  const minutes = Math.ceil(
    (Date.parse(appointment.startsAt) - now) / MINUTE_MS,
  );
  return minutes > MAX_COUNTDOWN_MINUTES ? null : Math.max(minutes, 0);
}
