import type {Locator, Page} from '@playwright/test';
import {TIME_ZONE} from '../../dev/playwright/config';
import {moment} from '../../src/utils/moment';

/** Locates the slot of the Availability grid that starts at `startsAt`, in any state. */
export function getSlot(page: Page, startsAt: string): Locator {
  const name = moment
    .tz(startsAt, TIME_ZONE)
    .locale('en')
    .format('dddd D, HH:mm');
  return page.getByRole('button', {name});
}
