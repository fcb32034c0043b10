import type {Page} from '@playwright/test';
import {cancelAppointment, getAppointment} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {readFeedEvents} from './support/calendarFeed';
import {expect, test} from './support/fixtures';

async function createFeedLink(page: Page): Promise<string> {
  await page.getByRole('tab', {name: 'Availability'}).tap();
  await page.getByRole('button', {name: 'Calendar options'}).tap();
  await page.getByRole('button', {name: 'Show in my calendar'}).tap();
  await page.getByRole('button', {name: 'Create my link'}).tap();
  return page.getByText(/^https?:/).innerText();
}

test('the feed has the active appointments, without client names', async ({
  page,
  phone,
  lawyer,
}) => {
  const {id, startsAt, endsAt} = await bookAppointment(lawyer);
  const canceled = await getAppointment((await bookAppointment(lawyer)).id);
  await cancelAppointment(canceled.id, {
    version: canceled.version,
    reason: 'Tengo una audiencia',
  });
  await phone.launchApp({tokens: lawyer.tokens});

  const url = await createFeedLink(page);

  expect(await readFeedEvents(url)).toEqual([
    {
      uid: id,
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary: expect.not.stringContaining('Jorge'),
    },
  ]);
});

test('the feed has the literal client name once names are on', async ({
  page,
  phone,
  lawyer,
}) => {
  const fullName = "Inés D'Ávila & Hijos <Norte>, S.C.";
  await bookAppointment(lawyer, {client: {fullName}});
  await phone.launchApp({tokens: lawyer.tokens});
  const url = await createFeedLink(page);
  const namesSwitch = page.getByRole('switch', {name: 'Include client names'});

  await namesSwitch.tap();

  await expect(namesSwitch).toBeChecked();
  expect((await readFeedEvents(url))[0].summary).toContain(fullName);
});

test('a revoked link stays invalid after another is created', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  const url = await createFeedLink(page);

  await page.getByRole('button', {name: 'Turn off the link'}).tap();
  await page.getByRole('button', {name: 'Yes, turn it off'}).tap();
  await page.getByRole('button', {name: 'Create my link'}).tap();

  await expect(page.getByText('Your private link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
