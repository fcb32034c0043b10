import type {KeychainEntry} from './keychain';
import type {KeyValueStorage, Tokens, TokenStore} from './types';

// The iOS keychain survives an uninstall, and this key in `preferenceStorage` does not.
const INSTALLATION_MARKER_KEY = 'hasSavedTokens';

export function createTokenStore(
  keychainEntry: KeychainEntry,
  preferenceStorage: KeyValueStorage,
): TokenStore {
  return {
    loadTokens: async () => {
      const [marker, json] = await Promise.all([
        preferenceStorage.getItem(INSTALLATION_MARKER_KEY),
        keychainEntry.readSecret(),
      ]);
      return marker && json ? (JSON.parse(json) as Tokens) : null;
    },
    saveTokens: async tokens => {
      await keychainEntry.writeSecret(JSON.stringify(tokens));
      await preferenceStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
    clearTokens: () => keychainEntry.deleteSecret(),
  };
}
