import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const library = jest.mocked(NetInfo);

it('disables the third-party reachability probe', () => {
  createNetworkMonitor();

  expect(library.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the connection state %p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  library.addEventListener.mock.lastCall?.[0]({isConnected} as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
