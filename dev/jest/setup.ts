import {configure} from '@testing-library/react-native';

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

// Only a failing `findBy*` or `waitFor` lasts this long. The default of 1 s expires on a busy machine.
configure({asyncUtilTimeout: 15_000});
