import {noop, useQuery} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type {Profile} from '../api/generated/client';
import {profileQuery} from '../api/profileQuery';
import type {AuthStore, SessionStatus} from '../services/authStore';
import {useServices} from './AdaptersContext';
import {useConnectivity} from './ConnectivityContext';
import {TimeZoneContext, useTimeZone} from './TimeZoneContext';
import {useRequiredContext} from './useRequiredContext';

interface Auth extends Pick<AuthStore, 'signIn' | 'signOut'> {
  status: SessionStatus;
  /** The last known profile. Null when signed out, and until the first `GET /me` succeeds. */
  lawyer: Profile | null;
  /** False until this launch's `GET /me` has succeeded or failed. */
  isApprovalChecked: boolean;
}

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({children}: {children: ReactNode}): ReactNode {
  const {authStore, queryClient} = useServices();
  const {signIn, signOut} = authStore;
  const status = useSyncExternalStore(authStore.subscribe, authStore.getStatus);
  const {isOnline} = useConnectivity();
  const defaultTimeZone = useTimeZone();
  const [isApprovalChecked, setIsApprovalChecked] = useState(false);
  const isSignedIn = status === 'signedIn';
  const {data: profile = null} = useQuery({
    ...profileQuery,
    enabled: isSignedIn,
  });
  const lawyer = isSignedIn ? profile : null;

  useEffect(() => {
    async function checkApproval(): Promise<void> {
      await authStore.restoreSession();
      if (authStore.getStatus() === 'signedIn') {
        // After a failure the app continues with the last known approval.
        await queryClient.query(profileQuery).catch(noop);
      }
      setIsApprovalChecked(true);
    }
    void checkApproval();
  }, [authStore, queryClient]);

  useEffect(() => {
    if (isOnline) {
      void authStore.sendPendingLogout();
    }
  }, [authStore, isOnline]);

  const auth = useMemo(
    () => ({status, lawyer, isApprovalChecked, signIn, signOut}),
    [status, lawyer, isApprovalChecked, signIn, signOut],
  );
  return (
    <AuthContext value={auth}>
      <TimeZoneContext value={lawyer?.timezone ?? defaultTimeZone}>
        {children}
      </TimeZoneContext>
    </AuthContext>
  );
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

/** For the screens that `RootNavigator` mounts only when the profile is known. */
export function useLawyer(): Profile {
  const {lawyer} = useAuth();
  if (lawyer === null) {
    throw new Error('useLawyer was called without a signed-in lawyer');
  }
  return lawyer;
}
