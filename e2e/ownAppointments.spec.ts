import {TIME_ZONE} from '../dev/playwright/config';
import {
  getAppointment,
  getCalendarFeed,
  getIncome,
  listAppointments,
  updateCalendarFeed,
} from '../src/api/generated/client';
import {toInstant} from '../src/utils/dates';
import {
  bookAppointment,
  bookPastAppointment,
  getRelativeDate,
  listSlotStarts,
} from './support/appointments';
import {readFeedEvents} from './support/calendarFeed';
import {expect, test} from './support/fixtures';
import {waitForMail} from './support/mail';

function getStart(dayOffset: number, time: string): string {
  return toInstant(getRelativeDate(dayOffset), time, TIME_ZONE);
}

async function expectFeedStarts(...expected: string[]): Promise<void> {
  const {version} = await getCalendarFeed();
  const {url} = await updateCalendarFeed({
    version,
    isEnabled: true,
    includesClientNames: false,
  });
  const starts = (await readFeedEvents(url!)).map(({start}) => start.getTime());
  expect(starts.sort()).toEqual(expected.map(Date.parse));
}

test("a referral is booked for 17:00 and leaves the directory's slots", async ({
  page,
  phone,
  lawyer,
}) => {
  const startsAt = getStart(1, '17:00');
  expect(await listSlotStarts(lawyer)).toContain(startsAt);
  await phone.launchApp({tokens: lawyer.tokens});

  await page.getByRole('button', {name: 'New appointment'}).tap();
  await page.getByRole('button', {name: 'New client'}).tap();
  await page.getByRole('textbox', {name: 'Full name'}).fill('Teresa Quiñones');
  await page.getByRole('textbox', {name: 'Phone'}).fill('+52 1 56 5550 0142');
  await page.getByRole('button', {name: 'Add client'}).tap();
  await page.getByRole('radio', {name: 'Tomorrow'}).tap();
  await page.getByRole('radio', {name: '17:00'}).tap();
  await page.getByRole('button', {name: 'Book appointment'}).tap();

  await expect(
    page.getByRole('button', {name: /^17:00.+Teresa Quiñones/}),
  ).toBeVisible();
  expect(await listSlotStarts(lawyer)).not.toContain(startsAt);
  await expectFeedStarts(startsAt);
});

test('a move by agreement frees the old slot and mails the client', async ({
  page,
  phone,
  lawyer,
}) => {
  const {client, startsAt} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('button', {name: client.fullName}).tap();

  await page.getByRole('button', {name: 'More options'}).tap();
  await page.getByRole('button', {name: 'Move by agreement'}).tap();
  await page.getByRole('button', {name: /^Time/}).tap();
  await phone.pickDateTime('20:30');
  await page.getByRole('button', {name: 'Move appointment'}).tap();

  await expect(page.getByText('Moved by agreement')).toBeVisible();
  await expect(page.getByText('20:30 – 21:30', {exact: true})).toBeVisible();
  expect(await listSlotStarts(lawyer)).toContain(startsAt);
  const mail = await waitForMail(client.email, /has a new time/);
  expect(mail.text).toContain('20:30');
  await expectFeedStarts(getStart(1, '20:30'));
});

test('a no-show is canceled and earns nothing', async ({
  page,
  phone,
  lawyer,
}) => {
  const {id, client} = await bookPastAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('button', {name: client.fullName}).tap();

  await page.getByRole('button', {name: 'No-show'}).tap();
  await page.getByRole('button', {name: 'Record no-show'}).tap();

  await expect(page.getByText("The client didn't come.")).toBeVisible();
  expect(await getAppointment(id)).toMatchObject({
    status: 'canceled',
    cancellationType: 'no_show',
  });
  expect(await getIncome()).toMatchObject({totalCentavos: 0});
  await expectFeedStarts();
});

test('a paid appointment is completed and its follow-up is booked three weeks out', async ({
  page,
  phone,
  lawyer,
}) => {
  const {id, client} = await bookPastAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('button', {name: client.fullName}).tap();

  await page.getByRole('button', {name: 'Mark completed'}).tap();
  await page.getByRole('button', {name: 'Completed and paid'}).tap();
  await expect(page.getByText('Paid in full')).toBeVisible();
  await page.getByRole('button', {name: 'Book a follow-up'}).tap();
  await page.getByRole('radio', {name: 'In 3 weeks'}).tap();
  await page.getByRole('radio', {name: '11:00'}).tap();
  await page.getByRole('button', {name: 'Book appointment'}).tap();

  await expect(page.getByText(/^Appointment booked/)).toBeVisible();
  const {caseId, startsAt} = await getAppointment(id);
  const {items} = await listAppointments({status: 'pending'});
  expect(items).toMatchObject([{caseId, startsAt: getStart(21, '11:00')}]);
  await expectFeedStarts(startsAt, getStart(21, '11:00'));
});
