import type {Page} from '@playwright/test';
import {TIME_ZONE} from '../dev/playwright/config';
import type {Phone} from '../dev/playwright/Phone';
import {createHearing, getAppointment} from '../src/api/generated/client';
import {toInstant} from '../src/utils/dates';
import {
  bookAppointment,
  getRelativeDate,
  listSlotStarts,
} from './support/appointments';
import {createCase, openCase, startScheduleEntry} from './support/cases';
import {expect, test} from './support/fixtures';
import type {TestLawyer} from './support/lawyers';

function getStart(dayOffset: number, time: string): string {
  return toInstant(getRelativeDate(dayOffset), time, TIME_ZONE);
}

async function pickStart(
  page: Page,
  phone: Phone,
  dayOffset: number,
  time: string,
): Promise<void> {
  await page.getByRole('button', {name: 'Date:'}).tap();
  await phone.pickDateTime(getRelativeDate(dayOffset));
  await page.getByRole('button', {name: 'Time:'}).tap();
  await phone.pickDateTime(time);
}

/** Opens a hearing that is set for tomorrow at 10:00, from the list of all hearings. */
async function openHearing(
  page: Page,
  phone: Phone,
  {tokens}: TestLawyer,
): Promise<void> {
  const {id: caseId} = await createCase();
  const {title} = await createHearing({
    caseId,
    title: 'Audiencia preliminar',
    startsAt: getStart(1, '10:00'),
    durationMinutes: 60,
  });
  await phone.launchApp({tokens});
  await page.getByRole('tab', {name: 'Cases'}).tap();
  await page.getByRole('button', {name: 'Hearings and deadlines'}).tap();
  await page.getByRole('button', {name: title}).tap();
}

test('a hearing over a booking closes its slots and offers to reschedule the booking', async ({
  page,
  phone,
  lawyer,
}) => {
  const caseFile = await createCase();
  const appointment = await bookAppointment(lawyer, {
    startsAt: getStart(2, '10:00'),
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await openCase(page, caseFile);

  await startScheduleEntry(page, 'Hearing');
  await page
    .getByRole('textbox', {name: 'Kind of hearing'})
    .fill('Audiencia de juicio');
  await pickStart(page, phone, 2, '10:00');
  await page.getByRole('button', {name: 'Save hearing'}).tap();

  await expect(page.getByText('It overlaps an appointment.')).toBeVisible();
  expect(await listSlotStarts(lawyer, getRelativeDate(2))).not.toContain(
    getStart(2, '11:00'),
  );

  await page.getByRole('button', {name: 'Propose reschedule'}).tap();
  await page.getByRole('radio', {name: '18:00'}).tap();
  await page.getByRole('button', {name: /^Propose .+18:00/}).tap();

  await expect(
    page.getByRole('button', {name: appointment.client.fullName}),
  ).toContainText('Awaiting client');
  expect((await getAppointment(appointment.id)).proposal).toMatchObject({
    status: 'awaiting',
  });
});

test('an adjournment frees the previous slot and closes the new one', async ({
  page,
  phone,
  lawyer,
}) => {
  await openHearing(page, phone, lawyer);

  await page.getByRole('button', {name: 'Adjourn'}).tap();
  await pickStart(page, phone, 8, '12:00');
  await page.getByRole('button', {name: 'Save new date'}).tap();

  await expect(page.getByText('Was: tomorrow, 10:00')).toBeVisible();
  expect(await listSlotStarts(lawyer)).toContain(getStart(1, '10:00'));
  expect(await listSlotStarts(lawyer, getRelativeDate(8))).not.toContain(
    getStart(8, '12:00'),
  );
});

test('removing a hearing frees its slot', async ({page, phone, lawyer}) => {
  await openHearing(page, phone, lawyer);

  await page.getByRole('button', {name: 'Remove'}).tap();
  await page.getByRole('button', {name: 'Yes, remove it'}).tap();

  await expect(
    page.getByText('No pending hearings or deadlines'),
  ).toBeVisible();
  expect(await listSlotStarts(lawyer)).toContain(getStart(1, '10:00'));
});
