import {useLawyer} from '../../context/AuthContext';
import type {Appointment} from '../../hooks/resources/appointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {i18n} from '../../i18n';
import {isOverdue} from '../../utils/appointmentTiming';
import type {ContactMessage} from '../../utils/contactLinks';
import {createDateFormatter} from '../../utils/dateFormatter';

/**
 * Returns the reminder of an appointment that has not ended. It omits the case and the note,
 * because other people may read the client's phone.
 */
export function useReminderMessage(
  appointment: Appointment,
): ContactMessage | undefined {
  const lawyer = useLawyer();
  // The language of the client's mail, which may differ from the app's.
  const language = lawyer.locale;
  const t = i18n.getFixedT(language, 'appointments', 'reminder');
  const {timeZone, today} = useDateFormatter();
  const {formatCalendarDate, formatAtTime} = createDateFormatter({
    timeZone,
    today,
    language,
  });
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
