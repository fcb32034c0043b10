import {noop, type QueryClient} from '@tanstack/react-query';
import type {Adapters, Tokens} from '../adapters/types';
import {hasErrorCode} from '../api/errors';
import {login, logout} from '../api/generated/client';
import type {OfflineCache} from '../api/offlineCache';
import {profileQuery} from '../api/profileQuery';
import {createSession, type Session} from '../api/session';
import {createEmitter, type Unsubscribe} from '../utils/emitter';

/** `revoked` is `signedOut` by the server's decision. */
export type SessionStatus = 'restoring' | 'signedIn' | 'signedOut' | 'revoked';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthStore {
  getStatus(): SessionStatus;
  getSession(): Session | null;
  subscribe(listener: () => void): Unsubscribe;
  /** Loads the stored tokens and cache. Later calls share the first call's result. */
  restoreSession(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Erases the phone's data at once, offline too. */
  signOut(): Promise<void>;
  /** Ends the last signed-out session on the server. After a failure, the next call retries. */
  sendPendingLogout(): Promise<void>;
}

interface AuthStoreOptions {
  adapters: Pick<
    Adapters,
    'tokenStore' | 'signedOutTokenStore' | 'localNotifier' | 'device'
  >;
  queryClient: QueryClient;
  offlineCache: OfflineCache;
}

export function createAuthStore({
  adapters: {tokenStore, signedOutTokenStore, localNotifier, device},
  queryClient,
  offlineCache,
}: AuthStoreOptions): AuthStore {
  const changes = createEmitter<void>();
  let status: SessionStatus = 'restoring';
  let session: Session | null = null;
  let restoration: Promise<void> | null = null;

  function setStatus(nextStatus: SessionStatus): void {
    status = nextStatus;
    changes.emit();
  }

  async function eraseAccountData(): Promise<void> {
    await Promise.all([
      tokenStore.clearTokens(),
      offlineCache.erase(),
      localNotifier.cancelAllNotifications(),
    ]);
  }

  async function openSession(initialTokens: Tokens): Promise<void> {
    session = createSession({
      initialTokens,
      tokenStore,
      onRevoked: () => closeSession('revoked'),
    });
    await offlineCache.open();
  }

  async function closeSession(reason: 'signedOut' | 'revoked'): Promise<void> {
    session?.close();
    session = null;
    setStatus(reason);
    await eraseAccountData();
  }

  async function loadStoredSession(): Promise<void> {
    // An unreadable keychain entry leads to Sign in, which replaces it.
    const tokens = await tokenStore.loadTokens().catch(() => null);
    if (tokens === null) {
      setStatus('signedOut');
      return;
    }
    await openSession(tokens);
    setStatus('signedIn');
  }

  async function sendPendingLogout(): Promise<void> {
    const tokens = await signedOutTokenStore.loadTokens().catch(() => null);
    if (tokens === null) {
      return;
    }
    try {
      await logout({refreshToken: tokens.refreshToken}, {isAnonymous: true});
    } catch (error) {
      // `invalid_token` means that the session has expired.
      if (!hasErrorCode(error, 'invalid_token')) {
        return;
      }
    }
    await signedOutTokenStore.clearTokens();
  }

  return {
    getStatus: () => status,
    getSession: () => session,
    subscribe: changes.subscribe,
    restoreSession: () => (restoration ??= loadStoredSession()),
    signIn: async credentials => {
      const {accessToken, refreshToken} = await login({
        ...credentials,
        deviceName: device.modelName,
      });
      // The previous sign-out may have been interrupted before it erased everything.
      await eraseAccountData();
      await tokenStore.saveTokens({accessToken, refreshToken});
      await openSession({accessToken, refreshToken});
      // A failure stays in the query's state, and `ProfileLoadingScreen` shows it.
      await queryClient.query(profileQuery).catch(noop);
      if (session !== null) {
        setStatus('signedIn');
      }
    },
    signOut: async () => {
      if (session === null) {
        return;
      }
      await Promise.all([
        signedOutTokenStore.saveTokens(session.getTokens()),
        closeSession('signedOut'),
      ]);
      void sendPendingLogout();
    },
    sendPendingLogout,
  };
}
