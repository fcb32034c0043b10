import {noop} from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {checkHealth} from '../api/generated/client';
import {useAdapters, useServices} from './AdaptersContext';
import {useRequiredContext} from './useRequiredContext';

const PROBE_INTERVAL_MS = 5_000;

interface Connectivity {
  /** False without a network, and from an unanswered request until the server answers a probe. */
  isOnline: boolean;
  /** Never rejects: the result appears in `isOnline`. */
  probeServer: () => Promise<void>;
}

const ConnectivityContext = createContext<Connectivity | null>(null);

export function ConnectivityProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {networkMonitor} = useAdapters();
  const {connectionFailures} = useServices();
  const [isOnline, setIsOnline] = useState(true);

  const probeServer = useCallback(
    () => checkHealth({isAnonymous: true}).then(() => setIsOnline(true), noop),
    [],
  );

  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);

  useEffect(
    () => connectionFailures.subscribe(() => setIsOnline(false)),
    [connectionFailures],
  );

  useEffect(() => {
    if (isOnline) {
      return;
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, probeServer]);

  const connectivity = useMemo(
    () => ({isOnline, probeServer}),
    [isOnline, probeServer],
  );
  return (
    <ConnectivityContext value={connectivity}>{children}</ConnectivityContext>
  );
}

export function useConnectivity(): Connectivity {
  return useRequiredContext(ConnectivityContext, 'ConnectivityProvider');
}
