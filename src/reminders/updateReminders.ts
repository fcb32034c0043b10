import type {QueryClient} from '@tanstack/react-query';
import type {Adapters} from '../adapters/types';
import {profileQuery} from '../api/profileQuery';
import {upcomingAppointmentsQuery} from '../api/upcomingAppointmentsQuery';
import {getServices} from '../services';
import {createTaskQueue} from '../utils/taskQueue';
import {buildReminders, type CalendarEvent} from './buildReminders';
import {reconcileReminders} from './reconcileReminders';
import {loadReminderSettings} from './settings';

/** Returns null when the calendar is not cached, which differs from an empty calendar. */
function getCachedEvents(queryClient: QueryClient): CalendarEvent[] | null {
  const appointments = queryClient.getQueryData(
    upcomingAppointmentsQuery.queryKey,
  );
  if (appointments === undefined) {
    return null;
  }
  return appointments.map(({id, mode, startsAt}) => ({
    id,
    kind: mode,
    startsAt,
    targetType: 'appointment',
    targetId: id,
  }));
}

async function scheduleFromCache(adapters: Adapters): Promise<void> {
  const {authStore, queryClient} = getServices(adapters);
  await authStore.restoreSession();
  const settings = await loadReminderSettings(adapters.preferenceStorage);
  const profile = queryClient.getQueryData(profileQuery.queryKey);
  const events = getCachedEvents(queryClient);
  const hasLostAccess =
    authStore.getSession() === null ||
    (profile !== undefined && profile.approvalStatus !== 'approved');

  if (hasLostAccess) {
    await reconcileReminders(adapters.localNotifier, []);
  } else if (profile !== undefined && events !== null) {
    await reconcileReminders(
      adapters.localNotifier,
      buildReminders({
        events,
        settings,
        timeZone: profile.timezone,
        now: Date.now(),
      }),
    );
  }
}

const enqueueTask = createTaskQueue();

/** Schedules reminders from the cache, so it works offline. Calls run one after another. */
export function updateReminders(adapters: Adapters): Promise<void> {
  return enqueueTask(() => scheduleFromCache(adapters));
}
