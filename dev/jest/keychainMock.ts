// react-native-keychain ships no Jest mock. This one keeps its enums and stores entries in memory.
import {NativeModules} from 'react-native';
import type * as Keychain from 'react-native-keychain';

const passwordsByService = new Map<string | undefined, string>();

beforeEach(() => passwordsByService.clear());

// The library throws on import when its native module is not registered.
NativeModules.RNKeychainManager = {};

export const keychainMock = {
  ...jest.requireActual<typeof Keychain>('react-native-keychain'),
  getSupportedBiometryType: jest.fn(),
  setGenericPassword: jest.fn(
    async (
      _username: string,
      password: string,
      {service}: Keychain.SetOptions,
    ) => {
      passwordsByService.set(service, password);
    },
  ),
  getGenericPassword: jest.fn(
    async ({service}: Keychain.GetOptions) =>
      passwordsByService.has(service) && {
        password: passwordsByService.get(service),
      },
  ),
  resetGenericPassword: jest.fn(async ({service}: Keychain.BaseOptions) =>
    passwordsByService.delete(service),
  ),
};
