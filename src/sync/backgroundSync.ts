import type {Adapters} from '../adapters/types';
import {createNotificationDelivery} from '../api/notificationDelivery';
import {profileQuery} from '../api/profileQuery';
import {applyPreferredLanguage} from '../i18n/preferredLanguage';
import {getServices} from '../services';
import {syncPractice} from './syncPractice';

/** The task that the OS runs periodically, with or without `App` mounted. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const {authStore, queryClient, offlineCache} = getServices(adapters);
  await authStore.restoreSession();
  if (authStore.getStatus() !== 'signedIn') {
    return authStore.sendPendingLogout();
  }
  await queryClient.invalidateQueries({refetchType: 'none'});
  const profile = await queryClient.query(profileQuery);
  await applyPreferredLanguage(adapters, profile.locale);
  await createNotificationDelivery(
    adapters.localNotifier,
  ).deliverMissedNotifications();
  await syncPractice(adapters);
  // The OS may stop the process as soon as the task ends.
  await offlineCache.flush();
}
