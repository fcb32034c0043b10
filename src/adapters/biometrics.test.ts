import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  setGenericPassword,
} from 'react-native-keychain';
import {biometrics} from './biometrics';

jest.mock(
  'react-native-keychain',
  () => jest.requireActual('../../dev/jest/keychainMock').keychainMock,
);

const prompt = {title: 'Unlock Foja', cancelLabel: 'Cancel'};

it.each([
  [BIOMETRY_TYPE.FACE_ID, 'face'],
  [BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
  [null, null],
])('maps the biometry type %p to %p', async (nativeType, expected) => {
  jest.mocked(getSupportedBiometryType).mockResolvedValue(nativeType);

  expect(await biometrics.getBiometryType()).toBe(expected);
});

it('authenticates when the protected entry can be read', async () => {
  expect(await biometrics.authenticateUser(prompt)).toBe(true);
});

it.each([
  ['write', setGenericPassword],
  ['read', getGenericPassword],
])(
  'does not authenticate when the prompt of the %s is canceled',
  async (_name, operation) => {
    jest.mocked(operation).mockRejectedValueOnce(new Error('E_AUTH_CANCELED'));

    expect(await biometrics.authenticateUser(prompt)).toBe(false);
  },
);

it.each([
  ['ios', '17.0', ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE],
  ['android', 30, ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE],
  ['android', 29, ACCESS_CONTROL.BIOMETRY_ANY],
] as const)(
  'protects the entry on %s %s with %s',
  async (platform, version, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await biometrics.authenticateUser(prompt);

    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessControl: expected,
    });
  },
);
