import type {
  BiometricPrompt,
  Biometrics,
  BiometryType,
} from '../../src/adapters/types';

export interface FakeBiometrics extends Biometrics {
  shownPrompts: BiometricPrompt[];
  setBiometryType(biometryType: BiometryType | null): void;
  setAuthenticationResult(isAuthenticated: boolean): void;
}

export function createFakeBiometrics(): FakeBiometrics {
  const shownPrompts: BiometricPrompt[] = [];
  let biometryType: BiometryType | null = 'fingerprint';
  let isAuthenticated = true;
  return {
    shownPrompts,
    getBiometryType: async () => biometryType,
    authenticateUser: async prompt => {
      shownPrompts.push(prompt);
      return isAuthenticated;
    },
    setBiometryType: value => {
      biometryType = value;
    },
    setAuthenticationResult: value => {
      isAuthenticated = value;
    },
  };
}
