import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {noop, type QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../adapters/types';
import type {Unsubscribe} from '../utils/emitter';
import {limitPersistedQueries} from './cacheLimits';
import {removePracticeQueries} from './queryClient';

/** Increment when a release cannot render the responses that the previous release cached. */
const CACHE_VERSION = '1';

/** The stored copy of the signed-in account's queries. */
export interface OfflineCache {
  /** Loads the stored queries, then stores every change until `erase`. */
  open(): Promise<void>;
  /** Stores the queries now. Other writes are throttled to one a second. */
  flush(): Promise<void>;
  /** Removes everything but the profile, from memory and from storage. */
  erasePracticeData(): Promise<void>;
  erase(): Promise<void>;
}

function serializeClient(client: PersistedClient): string {
  const queries = limitPersistedQueries(client.clientState.queries).map(
    // An `Error` does not survive JSON, and a past failure says nothing about the next launch.
    ({state, ...query}) => ({
      ...query,
      state: {
        ...state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }),
  );
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

export function createOfflineCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): OfflineCache {
  const persisterOptions = {
    storage,
    key: 'queries',
    serialize: serializeClient,
  };
  const persister = createAsyncStoragePersister(persisterOptions);
  const options: PersistedQueryClientSaveOptions = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed.
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined && !meta?.isTransient,
    },
  };
  let stopPersisting: Unsubscribe = noop;

  function flush(): Promise<void> {
    // A new persister has no throttle interval to wait for.
    return persistQueryClientSave({
      ...options,
      persister: createAsyncStoragePersister(persisterOptions),
    });
  }

  async function clearStorage(): Promise<void> {
    // `removeClient` also cancels the persister's throttled write.
    await persister.removeClient();
    await storage.clear();
  }

  return {
    open: async () => {
      // The library discards an unreadable cache and then rejects; the queries refetch.
      await persistQueryClientRestore({...options, maxAge: Infinity}).catch(
        noop,
      );
      stopPersisting = persistQueryClientSubscribe(options);
    },
    flush,
    erasePracticeData: async () => {
      removePracticeQueries(queryClient);
      await clearStorage();
      await flush();
    },
    erase: async () => {
      stopPersisting();
      queryClient.clear();
      await clearStorage();
    },
  };
}
