import {randomUUID} from 'node:crypto';
import {installDirectoryClient} from '../../dev/directory/client';
import {API_BASE_URL} from '../../dev/playwright/config';
import {API_KEYS} from '../../dev/settings.mts';
import type {Tokens} from '../../src/adapters/types';
import {
  deleteNotification,
  getProfile,
  getSchedule,
  listNotifications,
  login,
  registerLawyer,
  setLawyerApproval,
  updateProfile,
  updateSchedule,
  type ScheduleUpdate,
} from '../../src/api/generated/client';

const SERVER_SETTINGS = {apiBaseUrl: API_BASE_URL, ...API_KEYS};

/** The same hours on all seven days, so that no test depends on the weekday. */
const DEFAULT_SCHEDULE: Partial<ScheduleUpdate> = {
  slotMinutes: 60,
  feeCentavos: 80_000,
  modes: ['in_person', 'video'],
  rules: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    start: '09:00',
    end: '19:00',
  })),
};

export interface TestLawyer {
  id: string;
  email: string;
  password: string;
  fullName: string;
  tokens: Tokens;
}

interface LawyerOptions {
  approvalStatus?: 'approved' | 'pending';
  hasSchedule?: boolean;
}

export async function changeSchedule(
  changes: Partial<ScheduleUpdate>,
): Promise<void> {
  await updateSchedule({...(await getSchedule()), ...changes});
}

async function deleteAllNotifications(): Promise<void> {
  const {items} = await listNotifications();
  await Promise.all(items.map(({id}) => deleteNotification(id)));
}

/** Registers a lawyer and signs in. The generated API functions then act as this lawyer. */
export async function createLawyer({
  approvalStatus = 'approved',
  hasSchedule = approvalStatus === 'approved',
}: LawyerOptions = {}): Promise<TestLawyer> {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: 'end-to-end-password',
  };
  installDirectoryClient(SERVER_SETTINGS);
  const {id, fullName} = await registerLawyer({
    ...credentials,
    fullName: 'Paula Herrera Montes',
    licenceNumber: '12345678',
    city: 'Ciudad de México',
  });
  if (approvalStatus === 'approved') {
    await setLawyerApproval(id, {approvalStatus});
  }

  const {accessToken, refreshToken} = await login(credentials);
  installDirectoryClient(SERVER_SETTINGS, accessToken);
  if (approvalStatus === 'approved') {
    await updateProfile({version: (await getProfile()).version, locale: 'en'});
    await deleteAllNotifications();
  }
  if (hasSchedule) {
    await changeSchedule(DEFAULT_SCHEDULE);
  }
  return {id, fullName, ...credentials, tokens: {accessToken, refreshToken}};
}
