import {bookAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';

test('acceptance check 11: a report needs 10 characters of detail, then shows a confirmation', async ({
  page,
  phone,
  lawyer,
}) => {
  const {client} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('button', {name: client.fullName}).tap();
  await page.getByRole('button', {name: 'More options'}).tap();
  await page.getByRole('button', {name: 'Report client'}).tap();
  await page.getByRole('radio', {name: 'No-show pattern'}).tap();
  const detailsInput = page.getByRole('textbox', {name: 'What happened?'});
  const submitButton = page.getByRole('button', {name: 'Submit report'});

  await detailsInput.fill('Faltó');
  await submitButton.tap();
  await expect(page.getByText('Enter at least 10 characters')).toBeVisible();

  await detailsInput.fill('Missed three in June');
  await submitButton.tap();
  await expect(page.getByText('Report submitted')).toBeVisible();
});
