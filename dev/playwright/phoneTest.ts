import {expect, test} from '@playwright/test';
import {Phone} from './Phone';

/** Adds the `phone` fixture, which also fails a test whose page throws. */
export const phoneTest = test.extend<{phone: Phone}>({
  phone: async ({page}, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(await Phone.create(page));
    expect(
      uncaughtErrors.map(error => error.stack),
      'uncaught errors in the page',
    ).toEqual([]);
  },
});
