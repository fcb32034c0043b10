import {ACCESSIBLE, setGenericPassword} from 'react-native-keychain';
import {createFakeKeyValueStorage} from '../../dev/fake-adapters/storage';
import {createKeychainEntry} from './keychain';
import {createTokenStore} from './tokenStore';

jest.mock(
  'react-native-keychain',
  () => jest.requireActual('../../dev/jest/keychainMock').keychainMock,
);

const tokens = {accessToken: 'access-token', refreshToken: 'refresh-token'};

function buildTokenStore(preferenceStorage = createFakeKeyValueStorage()) {
  return createTokenStore(createKeychainEntry('tokens'), preferenceStorage);
}

it('loads the saved tokens after a restart', async () => {
  const preferenceStorage = createFakeKeyValueStorage();
  await buildTokenStore(preferenceStorage).saveTokens(tokens);

  expect(await buildTokenStore(preferenceStorage).loadTokens()).toEqual(tokens);
});

it('ignores tokens that a previous installation left in the keychain', async () => {
  await buildTokenStore().saveTokens(tokens);

  expect(await buildTokenStore().loadTokens()).toBeNull();
});

it('loads no tokens after clearTokens', async () => {
  const tokenStore = buildTokenStore();
  await tokenStore.saveTokens(tokens);

  await tokenStore.clearTokens();

  expect(await tokenStore.loadTokens()).toBeNull();
});

it('binds the tokens to this device and keeps them readable while it is locked', async () => {
  await buildTokenStore().saveTokens(tokens);

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
