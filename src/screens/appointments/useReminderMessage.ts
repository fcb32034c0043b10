import {useTranslation} from 'react-i18next';
import {useLawyer} from '../../context/AuthContext';
import type {Appointment} from '../../hooks/appointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {isOverdue} from '../../utils/appointmentTiming';
import type {ContactMessage} from '../../utils/contactLinks';

/**
 * Returns the reminder of an appointment that has not ended. It omits the case and the note,
 * because other people may read the client's phone.
 */
export function useReminderMessage(
  appointment: Appointment,
): ContactMessage | undefined {
  const {t} = useTranslation('appointments', {keyPrefix: 'reminder'});
  const {formatCalendarDate, formatAtTime} = useDateFormatter();
  const lawyer = useLawyer();
  const now = useNow();
  const {status, client, startsAt, mode, location} = appointment;

  if (status !== 'pending' || isOverdue(appointment, now)) {
    return undefined;
  }
  const lines = [
    t('body', {
      clientName: client.fullName,
      date: formatCalendarDate(startsAt),
      atTime: formatAtTime(startsAt),
    }),
    location && t(mode, {location}),
    t('signature', {lawyerName: lawyer.fullName}),
  ];
  return {subject: t('subject'), body: lines.filter(Boolean).join('\n')};
}
