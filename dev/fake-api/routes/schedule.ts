import type {Schedule, ScheduleUpdate} from '../../../src/api/generated/client';
import {incrementVersion, type FakeRequest, type FakeRoutes} from '../routing';

export const scheduleRoutes = {
  'GET /schedule': ({account}: FakeRequest): Schedule => account.schedule,

  'PUT /schedule': ({
    account,
    body: {version, ...changes},
  }: FakeRequest<ScheduleUpdate>): Schedule => {
    incrementVersion(account.schedule, version);
    Object.assign(account.schedule, changes);
    account.profile.timezone = account.schedule.timezone;
    return account.schedule;
  },
} satisfies FakeRoutes;
