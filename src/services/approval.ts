import type {QueryClient} from '@tanstack/react-query';
import type {LocalNotifier} from '../adapters/types';
import type {OfflineCache} from '../api/offlineCache';
import {isProfileQuery, profileQuery} from '../api/profileQuery';

interface ApprovalWatcherOptions {
  queryClient: QueryClient;
  offlineCache: OfflineCache;
  localNotifier: LocalNotifier;
}

export function isLawyerApproved(queryClient: QueryClient): boolean {
  return (
    queryClient.getQueryData(profileQuery.queryKey)?.approvalStatus ===
    'approved'
  );
}

/** Erases the practice data and the reminders whenever a fetched profile is not approved. */
export function watchApproval({
  queryClient,
  offlineCache,
  localNotifier,
}: ApprovalWatcherOptions): void {
  async function cancelReminders(): Promise<void> {
    for (const {id} of await localNotifier.listScheduledNotifications()) {
      await localNotifier.cancelScheduledNotification(id);
    }
  }

  queryClient.getQueryCache().subscribe(event => {
    const isProfileFetched =
      event.type === 'updated' &&
      event.action.type === 'success' &&
      isProfileQuery(event.query);
    if (isProfileFetched && !isLawyerApproved(queryClient)) {
      void offlineCache.erasePracticeData();
      void cancelReminders();
    }
  });
}
