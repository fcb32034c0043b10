import type {KeyValueStorage} from '../../../src/adapters/types';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    clear: async () => {
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}
