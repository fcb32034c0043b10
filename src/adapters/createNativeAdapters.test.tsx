import {render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import BootSplash from 'react-native-bootsplash';
import App from '../../App';
import {createFakeApi} from '../../dev/fake-api';
import {buildAccount} from '../../dev/fake-api/account';
import {createFakePushChannel} from '../../dev/fakePushChannel';
import {closeApp} from '../../dev/jest/renderApp';
import {createNativeAdapters} from './createNativeAdapters';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock(
  'react-native-keychain',
  () => jest.requireActual('../../dev/jest/keychainMock').keychainMock,
);
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);
jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  ...jest.requireActual('node:buffer'),
}));
jest.mock('react-native-share', () => ({}));

it('restarts offline from the keychain and the encrypted cache', async () => {
  const account = buildAccount();
  let isReachable = true;
  const api = createFakeApi({
    accounts: [account],
    isReachable: () => isReachable,
  });
  jest.spyOn(axios, 'getAdapter').mockReturnValue(api.transport);
  const buildAdapters = () => ({
    ...createNativeAdapters('https://api.example.com'),
    createPushChannel: createFakePushChannel,
  });
  const {accessToken, refreshToken} = api.sessions.createSession(account);
  await buildAdapters().tokenStore.saveTokens({accessToken, refreshToken});
  await render(<App adapters={buildAdapters()} />);
  await screen.findByText('No pending appointments');
  await closeApp();
  isReachable = false;

  await render(<App adapters={buildAdapters()} />);

  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalledTimes(2));
  expect(await screen.findByText('No pending appointments')).toBeOnTheScreen();
});
