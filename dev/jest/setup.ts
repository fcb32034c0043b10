// Both libraries render native views and ship these mocks for Jest.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual<{ModalMock: unknown}>('./ModalMock').ModalMock,
}));

// Monday 08:00 in Mexico City. Testing Library advances the clock while it waits, so a slow machine
// cannot change a result.
const START_TIME = new Date('2027-02-08T14:00:00Z');

function installFakeTimers(): void {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

// Records that a test file builds at import time use the same clock.
installFakeTimers();
beforeEach(installFakeTimers);
