import type {NotificationItem, Profile} from '../../src/api/generated/client';
import {buildProfile} from './records/profile';

/** One lawyer's records. Tests read and change them directly. */
export interface FakeAccount {
  password: string;
  profile: Profile;
  notifications: NotificationItem[];
}

export function buildAccount(
  overrides: Partial<FakeAccount> = {},
): FakeAccount {
  return {
    password: 'fake-api-password',
    profile: buildProfile(),
    notifications: [],
    ...overrides,
  };
}
