import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export interface KeychainEntry {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export function createKeychainEntry(service: string): KeychainEntry {
  return {
    readSecret: async () => {
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    },
    writeSecret: async secret => {
      await setGenericPassword(service, secret, {
        service,
        // Background fetch reads while the phone is locked. The entry never moves to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    deleteSecret: async () => {
      await resetGenericPassword({service});
    },
  };
}
