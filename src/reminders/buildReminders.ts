import type {ScheduledNotification} from '../adapters/types';
import {i18n, resolveLanguage} from '../i18n';
import {createDateFormatter} from '../utils/dateFormatter';
import {getLocalDate, MINUTE_MS} from '../utils/dates';
import {encodePushTarget} from '../utils/pushTarget';
import {capitalize} from '../utils/text';
import type {CalendarEvent} from './calendarEvents';
import type {LeadMinutes, ReminderSettings} from './settings';

interface ReminderOptions {
  events: CalendarEvent[];
  settings: ReminderSettings;
  timeZone: string;
  now: number;
}

function buildReminder(
  {id, kind, startsAt, targetType, targetId}: CalendarEvent,
  leadMinutes: LeadMinutes,
  timeZone: string,
): ScheduledNotification {
  const firesAt = new Date(
    Date.parse(startsAt) - leadMinutes * MINUTE_MS,
  ).toISOString();
  const {formatDateTimePhrase} = createDateFormatter({
    timeZone,
    language: resolveLanguage(i18n.language),
    // "Today" and "tomorrow" must be true when the reminder is read, not when it is scheduled.
    today: getLocalDate(firesAt, timeZone),
  });
  return {
    id: `reminder-${id}-${leadMinutes}`,
    firesAt,
    title: i18n.t(`reminders:eventTitles.${kind}`),
    body: capitalize(formatDateTimePhrase(startsAt)),
    data: encodePushTarget({targetType, targetId, notificationId: null}),
  };
}

/** Returns the reminders of the events that have not started, soonest first. Some may be overdue. */
export function buildReminders({
  events,
  settings,
  timeZone,
  now,
}: ReminderOptions): ScheduledNotification[] {
  if (!settings.isEnabled) {
    return [];
  }
  return events
    .filter(event => Date.parse(event.startsAt) > now)
    .flatMap(event =>
      settings.leadMinutes.map(minutes =>
        buildReminder(event, minutes, timeZone),
      ),
    )
    .sort(
      (first, second) => Date.parse(first.firesAt) - Date.parse(second.firesAt),
    );
}
