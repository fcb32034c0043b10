import {createTaskQueue} from '../utils/taskQueue';
import {decryptText, encryptText, generateKey} from './cipher';
import type {KeychainEntry} from './keychain';
import type {KeyValueStorage} from './types';

/** Encrypts the values of `storage` with a key in `keychainEntry`. `clear` also destroys the key. */
export function createEncryptedStorage(
  storage: KeyValueStorage,
  keychainEntry: KeychainEntry,
): KeyValueStorage {
  let encryptionKey: string | null = null;
  // Without a queue, a write that awaits the key would land after a later removal.
  const enqueueOperation = createTaskQueue();

  async function getOrCreateKey(): Promise<string> {
    encryptionKey ??= await keychainEntry.readSecret();
    if (encryptionKey === null) {
      const newKey = generateKey();
      await keychainEntry.writeSecret(newKey);
      encryptionKey = newKey;
    }
    return encryptionKey;
  }

  async function readItem(itemKey: string): Promise<string | null> {
    const message = await storage.getItem(itemKey);
    if (message === null) {
      return null;
    }
    const key = await getOrCreateKey();
    try {
      return decryptText(message, key);
    } catch {
      // A value that fails authentication is unrecoverable, so it counts as a cache miss.
      return null;
    }
  }

  async function writeItem(itemKey: string, value: string): Promise<void> {
    await storage.setItem(itemKey, encryptText(value, await getOrCreateKey()));
  }

  async function deleteItemsAndKey(): Promise<void> {
    encryptionKey = null;
    await Promise.all([storage.clear(), keychainEntry.deleteSecret()]);
  }

  return {
    getItem: key => enqueueOperation(() => readItem(key)),
    setItem: (key, value) => enqueueOperation(() => writeItem(key, value)),
    removeItem: key => enqueueOperation(() => storage.removeItem(key)),
    clear: () => enqueueOperation(deleteItemsAndKey),
  };
}
