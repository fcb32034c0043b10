import type {
  AppointmentDetail,
  Block,
  Holiday,
  NotificationItem,
  Profile,
  Schedule,
  Slot,
} from '../../src/api/generated/client';
import {buildSchedule} from './records/calendar';
import {buildProfile} from './records/profile';

/** One lawyer's records. Tests read and change them directly. */
export interface FakeAccount {
  password: string;
  profile: Profile;
  appointments: AppointmentDetail[];
  notifications: NotificationItem[];
  schedule: Schedule;
  /** The grid before appointments and blocks are marked on it. It is not derived from `schedule`. */
  slots: Slot[];
  blocks: Block[];
  holidays: Holiday[];
}

export function buildAccount(
  overrides: Partial<FakeAccount> = {},
): FakeAccount {
  return {
    password: 'fake-api-password',
    profile: buildProfile(),
    appointments: [],
    notifications: [],
    schedule: buildSchedule(),
    slots: [],
    blocks: [],
    holidays: [],
    ...overrides,
  };
}
