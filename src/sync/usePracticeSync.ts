import {useEffect} from 'react';
import {onProfileFetched} from '../api/profileQuery';
import {useAdapters, useServices} from '../context/AdaptersContext';
import {syncPractice} from './syncPractice';

/** Merges a burst of changes into one sync, and lets the open screen load first. */
export const SYNC_DELAY_MS = 2_000;

/** Runs `syncPractice` at launch, after each refetch of the app's queries, and after a sign-out. */
export function usePracticeSync(): void {
  const adapters = useAdapters();
  const {authStore, queryClient} = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runSync(): void {
      clearTimeout(timer);
      timer = undefined;
      void syncPractice(adapters);
    }

    function requestSync(): void {
      if (adapters.appStateMonitor.getVisibility() === 'active') {
        timer ??= setTimeout(runSync, SYNC_DELAY_MS);
      } else {
        runSync();
      }
    }

    requestSync();
    const subscriptions = [
      // The profile query is always mounted, so every refetch includes it.
      onProfileFetched(queryClient, requestSync),
      authStore.subscribe(requestSync),
      // Timers stop in the background, where a canceled appointment's reminder would still fire.
      adapters.appStateMonitor.subscribe(visibility => {
        if (visibility !== 'active' && timer !== undefined) {
          runSync();
        }
      }),
    ];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [adapters, authStore, queryClient]);
}
