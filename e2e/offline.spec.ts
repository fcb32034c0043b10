import {logout} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';

const CLIENT_NAME = 'Rosa Elena Castañeda';

test.beforeEach(async ({page, phone, lawyer}) => {
  await bookAppointment(lawyer, {client: {fullName: CLIENT_NAME}});
  await phone.launchApp({tokens: lawyer.tokens});
  await expect(page.getByText(CLIENT_NAME)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(CLIENT_NAME);
});

test('acceptance check 10: offline, the bar shows, the list stays and actions are disabled', async ({
  page,
  phone,
}) => {
  await phone.setSetting('isOffline', true);

  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByText(CLIENT_NAME).tap();
  for (const name of ['Mark completed', 'Cancel', 'Propose reschedule']) {
    await expect(page.getByRole('button', {name, exact: true})).toBeDisabled();
  }
});

test('an offline restart shows the list, and reconnecting adds what was booked meanwhile', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.setSetting('isOffline', true);
  await phone.launchApp();
  await expect(page.getByText(CLIENT_NAME)).toBeVisible();
  const {client} = await bookAppointment(lawyer);

  await phone.setSetting('isOffline', false);

  await expect(page.getByText(client.fullName)).toBeVisible();
  await expect(page.getByText("You're offline")).toBeHidden();
});

test('revoking the session signs the phone out and erases its data', async ({
  page,
  lawyer,
}) => {
  await logout({refreshToken: lawyer.tokens.refreshToken});

  await expect(
    page.getByText('your data was removed from this phone'),
  ).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(CLIENT_NAME);
});
