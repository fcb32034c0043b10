import type {QueryClient} from '@tanstack/react-query';
import type {Adapters} from '../adapters/types';
import {createAuthenticatedClient} from '../api/authenticatedClient';
import {createHttpClient} from '../api/httpClient';
import {createOfflineCache, type OfflineCache} from '../api/offlineCache';
import {isLawyerApproved, onProfileFetched} from '../api/profileQuery';
import {createQueryClient} from '../api/queryClient';
import {installHttpClient} from '../api/sendRequest';
import type {PushChannel} from '../types/push';
import {createEmitter, type Emitter} from '../utils/emitter';
import {createAuthStore, type AuthStore} from './authStore';

/** The objects that live outside React, because Android runs the background sync without `App`. */
export interface Services {
  authStore: AuthStore;
  queryClient: QueryClient;
  offlineCache: OfflineCache;
  pushChannel: PushChannel;
  /** Emits when a request does not reach the server. */
  connectionFailures: Emitter<void>;
}

function createServices(adapters: Adapters): Services {
  const connectionFailures = createEmitter<void>();
  const queryClient = createQueryClient();
  const offlineCache = createOfflineCache(queryClient, adapters.cacheStorage);
  const authStore = createAuthStore({adapters, queryClient, offlineCache});
  const pushChannel = adapters.createPushChannel(adapters);

  const httpClient = createHttpClient({
    baseUrl: adapters.apiBaseUrl,
    transport: adapters.httpTransport,
    onServerUnreachable: connectionFailures.emit,
  });
  installHttpClient(
    createAuthenticatedClient(httpClient, authStore.getSession),
  );

  onProfileFetched(queryClient, () => {
    if (!isLawyerApproved(queryClient)) {
      void offlineCache.erasePracticeData();
    }
  });

  return {
    authStore,
    queryClient,
    offlineCache,
    pushChannel,
    connectionFailures,
  };
}

const servicesByAdapters = new WeakMap<Adapters, Services>();

/**
 * Returns one instance per `adapters`. `App` and the background sync must share it: two sessions
 * that rotate one refresh token look like token theft, and the server revokes them.
 */
export function getServices(adapters: Adapters): Services {
  const services = servicesByAdapters.get(adapters) ?? createServices(adapters);
  servicesByAdapters.set(adapters, services);
  return services;
}
