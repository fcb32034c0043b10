import type {
  KeyValueStorage,
  Tokens,
  TokenStore,
} from '../../src/adapters/types';

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    removeItem: async key => {
      entries.delete(key);
    },
    clear: async () => entries.clear(),
  };
}

const TOKENS_KEY = 'tokens';

export function createFakeTokenStore(
  storage: KeyValueStorage = createFakeKeyValueStorage(),
): TokenStore {
  return {
    loadTokens: async () => {
      const json = await storage.getItem(TOKENS_KEY);
      return json === null ? null : (JSON.parse(json) as Tokens);
    },
    saveTokens: tokens => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(TOKENS_KEY),
  };
}
