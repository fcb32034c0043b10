import {createContext, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {watchLockTimeout} from '../utils/lockTimeout';
import {useAdapters} from './AdaptersContext';
import {useAuth} from './AuthContext';
import {useRequiredContext} from './useRequiredContext';

const PREFERENCE_KEY = 'isAppLockEnabled';

type LockState = 'loading' | 'disabled' | 'locked' | 'unlocked';

/** Both functions prompt for biometry, and resolve to false when it fails. */
interface AppLock {
  isEnabled: boolean;
  isLocked: boolean;
  setEnabled: (isEnabled: boolean) => Promise<boolean>;
  unlockApp: () => Promise<boolean>;
}

const AppLockContext = createContext<AppLock | null>(null);

/** Renders nothing until the preference is loaded, so that no screen shows before the lock. */
export function AppLockProvider({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const {appStateMonitor, biometrics, preferenceStorage} = useAdapters();
  const {status} = useAuth();
  const [lockState, setLockState] = useState<LockState>('loading');
  const isLocked = lockState === 'locked';
  const isEnabled = isLocked || lockState === 'unlocked';

  useEffect(() => {
    if (status === 'signedIn') {
      preferenceStorage.getItem(PREFERENCE_KEY).then(
        preference =>
          setLockState(preference === 'true' ? 'locked' : 'disabled'),
        // An unreadable preference may have been on.
        () => setLockState('locked'),
      );
    } else if (status !== 'restoring') {
      // The lock ends with the session, so the password is the way in when biometry stops working.
      setLockState('disabled');
      void preferenceStorage.removeItem(PREFERENCE_KEY);
    }
  }, [preferenceStorage, status]);

  useEffect(() => {
    if (lockState === 'unlocked') {
      return watchLockTimeout(appStateMonitor, () => setLockState('locked'));
    }
  }, [appStateMonitor, lockState]);

  async function authenticateUser(
    nextState: 'disabled' | 'unlocked',
  ): Promise<boolean> {
    const isAuthenticated = await biometrics.authenticateUser({
      title: t('lock.prompt'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isAuthenticated) {
      await preferenceStorage.setItem(
        PREFERENCE_KEY,
        String(nextState !== 'disabled'),
      );
      setLockState(nextState);
    }
    return isAuthenticated;
  }

  const appLock: AppLock = {
    isEnabled,
    isLocked,
    setEnabled: value => authenticateUser(value ? 'unlocked' : 'disabled'),
    unlockApp: () => authenticateUser('unlocked'),
  };
  return (
    lockState !== 'loading' && (
      <AppLockContext value={appLock}>{children}</AppLockContext>
    )
  );
}

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockProvider');
}
