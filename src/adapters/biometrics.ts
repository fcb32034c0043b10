import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {BiometricPrompt, Biometrics, BiometryType} from './types';

const SERVICE = 'mx.foja.app.lock';

const BIOMETRY_TYPES: Record<BIOMETRY_TYPE, BiometryType> = {
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
};

function getAccessControl(): ACCESS_CONTROL {
  // Below API 30, BiometricPrompt cannot combine strong biometry with the passcode.
  return Platform.OS === 'android' && Platform.Version < 30
    ? ACCESS_CONTROL.BIOMETRY_ANY
    : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
}

/** The keychain prompts only on access to a protected entry, so this writes one and reads it. */
async function authenticateUser(prompt: BiometricPrompt): Promise<boolean> {
  const options = {
    service: SERVICE,
    accessControl: getAccessControl(),
    authenticationPrompt: {title: prompt.title, cancel: prompt.cancelLabel},
  };
  try {
    // A change of the screen lock invalidates the previous entry.
    await resetGenericPassword({service: SERVICE});
    await setGenericPassword(SERVICE, SERVICE, {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(options)) !== false;
  } catch {
    return false;
  }
}

export const biometrics: Biometrics = {
  getBiometryType: async () => {
    const biometryType = await getSupportedBiometryType();
    return biometryType && BIOMETRY_TYPES[biometryType];
  },
  authenticateUser,
};
