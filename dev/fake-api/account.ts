import type {
  AppointmentDetail,
  Block,
  CalendarFeedSettings,
  CaseDetail,
  ClientSummary,
  DeadlineItem,
  HearingItem,
  Holiday,
  NotificationItem,
  PaymentItem,
  Profile,
  Schedule,
  SessionItem,
  Slot,
} from '../../src/api/generated/client';
import {buildSchedule} from './records/calendar';
import {buildProfile} from './records/profile';

/** One lawyer's records. Tests read and change them directly. */
export interface FakeAccount {
  password: string;
  profile: Profile;
  otherSessions: SessionItem[];
  appointments: AppointmentDetail[];
  cases: CaseDetail[];
  clients: ClientSummary[];
  hearings: HearingItem[];
  deadlines: DeadlineItem[];
  notifications: NotificationItem[];
  schedule: Schedule;
  /** The grid before appointments and blocks are marked on it. It is not derived from `schedule`. */
  slots: Slot[];
  blocks: Block[];
  holidays: Holiday[];
  calendarFeed: CalendarFeedSettings;
  payments: PaymentItem[];
  unpaidAppointmentIds: string[];
}

export function buildAccount(
  overrides: Partial<FakeAccount> = {},
): FakeAccount {
  return {
    password: 'fake-api-password',
    profile: buildProfile(),
    otherSessions: [],
    appointments: [],
    cases: [],
    clients: [],
    hearings: [],
    deadlines: [],
    notifications: [],
    schedule: buildSchedule(),
    slots: [],
    blocks: [],
    holidays: [],
    calendarFeed: {
      version: 0,
      isEnabled: false,
      includesClientNames: false,
      url: null,
    },
    payments: [],
    unpaidAppointmentIds: [],
    ...overrides,
  };
}
