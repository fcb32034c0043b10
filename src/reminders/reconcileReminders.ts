import type {LocalNotifier, ScheduledNotification} from '../adapters/types';

/** iOS keeps 64 pending notifications per app and silently drops the rest. */
const MAX_SCHEDULED_COUNT = 64;

function isSameReminder(
  first: ScheduledNotification,
  second: ScheduledNotification,
): boolean {
  return (
    first.id === second.id &&
    first.title === second.title &&
    first.body === second.body &&
    Date.parse(first.firesAt) === Date.parse(second.firesAt)
  );
}

/** Makes the OS's schedule match `reminders`, which are sorted soonest first. */
export async function reconcileReminders(
  localNotifier: LocalNotifier,
  reminders: ScheduledNotification[],
): Promise<void> {
  const scheduledReminders = await localNotifier.listScheduledNotifications();
  const isScheduled = (reminder: ScheduledNotification): boolean =>
    scheduledReminders.some(scheduled => isSameReminder(scheduled, reminder));

  // The OS may fire a reminder late, so one that is overdue but scheduled is kept.
  const expectedReminders = reminders
    .filter(
      reminder =>
        Date.parse(reminder.firesAt) > Date.now() || isScheduled(reminder),
    )
    .slice(0, MAX_SCHEDULED_COUNT);
  const expectedIds = new Set(expectedReminders.map(({id}) => id));

  for (const {id} of scheduledReminders) {
    if (!expectedIds.has(id)) {
      await localNotifier.cancelScheduledNotification(id);
    }
  }
  for (const reminder of expectedReminders) {
    if (!isScheduled(reminder)) {
      await localNotifier.scheduleNotification(reminder);
    }
  }
}
