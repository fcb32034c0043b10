import type {Adapters} from '../adapters/types';
import {deliverMissedNotifications} from '../api/notificationDelivery';
import {profileQuery} from '../api/profileQuery';
import {getServices} from '.';
import {applyPreferredLanguage} from './language';

/** The task that the OS runs periodically, with or without `App` mounted. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const {authStore, queryClient} = getServices(adapters);
  await authStore.restoreSession();
  if (authStore.getStatus() !== 'signedIn') {
    return;
  }
  const profile = await queryClient.query({...profileQuery, staleTime: 0});
  await applyPreferredLanguage(adapters, profile.locale);
  await deliverMissedNotifications(adapters.localNotifier);
}
