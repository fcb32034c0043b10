import type {
  CalendarFeedSettings,
  CalendarFeedUpdate,
} from '../../../src/api/generated/client';
import {generateId} from '../ids';
import {incrementVersion, type FakeRequest, type FakeRoutes} from '../routing';

export const calendarFeedRoutes = {
  'GET /calendar-feed': ({account}: FakeRequest): CalendarFeedSettings =>
    account.calendarFeed,

  'PUT /calendar-feed': ({
    account: {calendarFeed},
    body: {version, ...changes},
  }: FakeRequest<CalendarFeedUpdate>): CalendarFeedSettings => {
    incrementVersion(calendarFeed, version);
    const url =
      calendarFeed.url ??
      `https://api.example.com/calendar-feeds/${generateId()}.ics`;
    return Object.assign(calendarFeed, changes, {
      url: changes.isEnabled ? url : null,
    });
  },
} satisfies FakeRoutes;
