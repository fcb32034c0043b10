import type {Adapters} from '../adapters/types';
import {profileQuery} from '../api/profileQuery';
import {getServices} from '../services';
import {createTaskQueue} from '../utils/taskQueue';
import {buildReminders} from './buildReminders';
import {getCachedEvents} from './calendarEvents';
import {reconcileReminders} from './reconcileReminders';
import {loadReminderSettings} from './settings';

async function scheduleFromCache(adapters: Adapters): Promise<void> {
  const {authStore, queryClient} = getServices(adapters);
  await authStore.restoreSession();
  const settings = await loadReminderSettings(adapters.preferenceStorage);
  const profile = queryClient.getQueryData(profileQuery.queryKey);
  const events = getCachedEvents(queryClient);
  const hasLostAccess =
    authStore.getSession() === null ||
    (profile !== undefined && profile.approvalStatus !== 'approved');
  const permissionState = await adapters.localNotifier.getPermissionState();

  if (hasLostAccess || permissionState !== 'granted') {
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
