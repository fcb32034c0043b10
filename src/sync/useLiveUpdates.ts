import {useEffect, useRef} from 'react';
import {invalidateAllQueries} from '../api/queryClient';
import {useServices} from '../context/AdaptersContext';
import {useAuth} from '../context/AuthContext';
import {useConnectivity} from '../context/ConnectivityContext';
import {useOnForeground} from '../hooks/useOnForeground';

/** Connects the push channel, and refetches whenever the server's data may have changed. */
export function useLiveUpdates(): void {
  const {authStore, pushChannel, queryClient} = useServices();
  const {status} = useAuth();
  const {isOnline} = useConnectivity();
  const wasOnline = useRef(isOnline);

  useEffect(
    () => pushChannel.onMessage(() => invalidateAllQueries(queryClient)),
    [pushChannel, queryClient],
  );

  // An outage can end the socket without a close event, so each recovery registers again.
  useEffect(() => {
    const session = authStore.getSession();
    if (isOnline && status === 'signedIn' && session !== null) {
      return pushChannel.register(session);
    }
  }, [authStore, isOnline, pushChannel, status]);

  useEffect(() => {
    if (isOnline && !wasOnline.current) {
      void invalidateAllQueries(queryClient);
    }
    wasOnline.current = isOnline;
  }, [isOnline, queryClient]);

  useOnForeground(() => invalidateAllQueries(queryClient));
}
