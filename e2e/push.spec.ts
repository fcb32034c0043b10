import {listNotifications} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';
import {getSlot} from './support/slots';

test.beforeEach(async ({page, phone, lawyer}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await expect(page.getByText('No pending appointments')).toBeVisible();
});

test('acceptance check 5: a booking sends a push that opens it, and its slot shows as booked', async ({
  page,
  phone,
  lawyer,
}) => {
  const clientNote = 'I was dismissed without severance.';

  const {startsAt} = await bookAppointment(lawyer, {clientNote});

  await phone.notification.tap();
  await expect(page.getByText(clientNote)).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).tap();
  await page.getByRole('tab', {name: 'Availability'}).tap();
  await expect(getSlot(page, startsAt)).toHaveAccessibleName(/Booked/);
});

test('a displayed notification is acknowledged to the server', async ({
  lawyer,
}) => {
  await bookAppointment(lawyer);

  await expect
    .poll(async () => (await listNotifications()).items[0])
    .toMatchObject({type: 'new_appointment', deliveredAt: expect.any(String)});
});
