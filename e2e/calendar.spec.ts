import {TIME_ZONE} from '../dev/playwright/config';
import {
  getSchedule,
  listBlocks,
  listHolidays,
} from '../src/api/generated/client';
import {toInstant} from '../src/utils/dates';
import {
  bookAppointment,
  getRelativeDate,
  listSlotStarts,
} from './support/appointments';
import {expect, test} from './support/fixtures';
import {changeSchedule, createLawyer} from './support/lawyers';
import {getSlot} from './support/slots';

test('acceptance check 4: overlapping hours are rejected and nothing is saved', async ({
  page,
  phone,
  lawyer,
}) => {
  const rules = [{weekday: 1, start: '09:00', end: '13:00'}];
  await changeSchedule({rules});
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Availability'}).tap();
  await page.getByRole('button', {name: 'Schedule settings'}).tap();

  await page.getByRole('button', {name: 'Add hours'}).tap();
  await page.getByRole('button', {name: 'Monday start'}).last().tap();
  await phone.pickDateTime('12:00');
  await page.getByRole('button', {name: 'Monday end'}).last().tap();
  await phone.pickDateTime('15:00');
  await page.getByRole('button', {name: 'Save changes'}).tap();

  await expect(page.getByText('Review the marked fields')).toBeVisible();
  await expect(
    page.getByText('Overlaps the hours from 09:00 to 13:00'),
  ).toBeVisible();
  expect((await getSchedule()).rules).toEqual(rules);
});

test('a new lawyer publishes a working week', async ({page, phone}) => {
  const lawyer = await createLawyer({hasSchedule: false});
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('button', {name: 'Set my hours'}).tap();

  await page.getByRole('textbox', {name: 'Fee'}).fill('1,500');
  await page.getByRole('button', {name: 'Use these hours'}).tap();
  await page.getByRole('button', {name: 'Save changes'}).tap();
  await page.getByRole('tab', {name: 'Availability'}).tap();

  await expect(
    page.getByRole('button', {name: /^Friday \d+, 18:00, Free/}).first(),
  ).toBeVisible();
  expect((await getSchedule()).feeCentavos).toBe(150_000);
});

test('a directory booking appears in the open grid', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Availability'}).tap();
  const [startsAt] = await listSlotStarts(lawyer);
  await expect(getSlot(page, startsAt)).toHaveAccessibleName(/Free/);

  await bookAppointment(lawyer, {startsAt});

  await expect(getSlot(page, startsAt)).toHaveAccessibleName(
    /Jorge I., Booked/,
  );
});

test('a blocked slot leaves the directory until its block is removed', async ({
  page,
  phone,
  lawyer,
}) => {
  const date = getRelativeDate(1);
  const [startsAt] = await listSlotStarts(lawyer, date);
  const slot = getSlot(page, startsAt);
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Availability'}).tap();

  await slot.tap();
  await page.getByRole('button', {name: 'Block this slot'}).tap();
  await page.getByRole('textbox', {name: 'Reason'}).fill('Notaría');
  await page.getByRole('button', {name: 'Block this time'}).tap();
  await expect(slot).toHaveAccessibleName(/Notaría, Blocked/);
  expect(await listSlotStarts(lawyer, date)).not.toContain(startsAt);

  await slot.tap();
  await page.getByRole('button', {name: 'Remove block'}).tap();
  await expect(slot).toHaveAccessibleName(/Free/);
  expect(await listSlotStarts(lawyer, date)).toContain(startsAt);
});

test('a block over an appointment is refused and leads to it', async ({
  page,
  phone,
  lawyer,
}) => {
  const date = getRelativeDate(1);
  const {client} = await bookAppointment(lawyer, {
    startsAt: toInstant(date, '10:00', TIME_ZONE),
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('BlockTime');
  await page.getByRole('button', {name: 'Start date'}).tap();
  await phone.pickDateTime(date);

  await page.getByRole('button', {name: 'Block this time'}).tap();
  await expect(
    page.getByText('You have 1 appointment at that time'),
  ).toBeVisible();
  await page.getByRole('button', {name: client.fullName}).tap();

  await expect(page.getByRole('heading', {name: 'History'})).toBeVisible();
  expect((await listBlocks()).items).toEqual([]);
});

test('a statutory holiday is blocked with one tap', async ({
  page,
  phone,
  lawyer,
}) => {
  // The first holiday may be today, whose block starts now.
  const {startsAt, endsAt, name} = (await listHolidays()).items[1];
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('HolidayList');

  await page
    .getByRole('button', {name: /^Block /})
    .nth(1)
    .tap();

  await expect(page.getByText('Blocked', {exact: true})).toBeVisible();
  expect((await listBlocks()).items).toMatchObject([
    {startsAt, endsAt, reason: name},
  ]);
});

test('a buffer closes the slot after an appointment and the grid says why', async ({
  page,
  phone,
  lawyer,
}) => {
  const date = getRelativeDate(1);
  const [bookedStart, nextStart] = await listSlotStarts(lawyer, date);
  await bookAppointment(lawyer, {startsAt: bookedStart});
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Availability'}).tap();
  await page.getByRole('button', {name: 'Calendar options'}).tap();
  await page.getByRole('button', {name: 'Booking limits'}).tap();

  await page.getByRole('button', {name: 'Buffer between appointments'}).tap();
  await page.getByRole('radio', {name: '15 minutes'}).tap();
  await page.getByRole('button', {name: 'Save changes'}).tap();

  await expect(getSlot(page, nextStart)).toHaveAccessibleName(/Buffer/);
  expect(await listSlotStarts(lawyer, date)).not.toContain(nextStart);
});
