import type {Page} from '@playwright/test';
import {TIME_ZONE} from '../dev/playwright/config';
import {acceptProposal, getAppointment} from '../src/api/generated/client';
import {toInstant} from '../src/utils/dates';
import {moment} from '../src/utils/moment';
import {bookAppointment, getRelativeDate} from './support/appointments';
import {expect, test} from './support/fixtures';

async function proposeTime(page: Page, date: string, time: string) {
  await page.getByRole('button', {name: 'Propose reschedule'}).tap();
  await page
    .getByRole('tab', {name: moment(date).locale('en').format('ddd D,')})
    .first()
    .tap();
  await page.getByRole('radio', {name: time}).tap();
  await page
    .getByRole('button', {name: new RegExp(`^Propose .+${time}`)})
    .tap();
  await expect(page.getByText('Proposal sent')).toBeVisible();
}

test('acceptance check 8: a proposal awaits the client and disables a second one', async ({
  page,
  phone,
  lawyer,
}) => {
  const {id, client} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('AppointmentDetail', {appointmentId: id});

  await proposeTime(page, getRelativeDate(2), '11:00');

  await expect(
    page.getByRole('button', {name: 'Propose reschedule'}),
  ).toBeDisabled();
  await page.getByRole('button', {name: 'Back'}).tap();
  await expect(page.getByRole('button', {name: client.fullName})).toContainText(
    'Awaiting client',
  );
});

test('an accepted proposal moves the appointment beyond the 15-day grid', async ({
  page,
  phone,
  lawyer,
}) => {
  const {id} = await bookAppointment(lawyer);
  const date = getRelativeDate(20);
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('AppointmentDetail', {appointmentId: id});
  await proposeTime(page, date, '17:00');

  await acceptProposal((await getAppointment(id)).proposal!.id);

  await expect(page.getByText('17:00 – 18:00')).toBeVisible();
  expect((await getAppointment(id)).startsAt).toBe(
    toInstant(date, '17:00', TIME_ZONE),
  );
});
