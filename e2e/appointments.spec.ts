import type {Page} from '@playwright/test';
import type {Phone} from '../dev/playwright/Phone';
import {completeAppointment, getAppointment} from '../src/api/generated/client';
import {bookAppointment, listSlotStarts} from './support/appointments';
import {expect, test} from './support/fixtures';

async function cancelBySwipe(
  page: Page,
  phone: Phone,
  clientName: string,
): Promise<void> {
  await phone.swipeRow(page.getByRole('button', {name: clientName}), 'left');
  await page.getByRole('button', {name: 'Cancel', exact: true}).tap();
  await page.getByRole('textbox', {name: 'Reason'}).fill('I have a hearing');
  await page.getByRole('button', {name: 'Cancel appointment'}).tap();
  await expect(page.getByText('No pending appointments')).toBeVisible();
}

test('a booking arrives live, opens, and frees its slot when canceled', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await expect(page.getByText('No pending appointments')).toBeVisible();

  const {client, startsAt} = await bookAppointment(lawyer, {
    clientNote: 'Llevo mi contrato.',
  });
  expect(await listSlotStarts(lawyer)).not.toContain(startsAt);
  await page.getByRole('button', {name: client.fullName}).tap();
  await expect(page.getByText('Llevo mi contrato.')).toBeVisible();
  await expect(page.getByText('Booked through the directory')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).tap();
  await cancelBySwipe(page, phone, client.fullName);

  expect(await listSlotStarts(lawyer)).toContain(startsAt);
});

test('acceptance check 6: a swipe cancels the appointment and frees its slot', async ({
  page,
  phone,
  lawyer,
}) => {
  const {client, startsAt} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});

  await cancelBySwipe(page, phone, client.fullName);

  await page.getByRole('tab', {name: 'Canceled'}).tap();
  await expect(page.getByRole('button', {name: client.fullName})).toContainText(
    'Canceled by you',
  );
  expect(await listSlotStarts(lawyer)).toContain(startsAt);
});

test("acceptance check 7: completing tomorrow's appointment is refused with a reason", async ({
  page,
  phone,
  lawyer,
}) => {
  const {id, client} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('button', {name: client.fullName}).tap();

  await page.getByRole('button', {name: 'Mark completed'}).tap();

  await expect(
    page.getByText("This appointment hasn't started yet"),
  ).toBeVisible();
  const {version} = await getAppointment(id);
  await expect(completeAppointment(id, {version})).rejects.toMatchObject({
    code: 'appointment_not_started',
  });
});
