import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1400, height: 900}, isMobile: false});

test('a booking made in the console reaches the phone without a refresh', async ({
  page,
  phone,
  lawyer,
}) => {
  const app = page.getByTitle('Phone').contentFrame();
  await phone.launchApp({tokens: lawyer.tokens});
  await expect(app.getByText('No pending appointments')).toBeVisible();

  await page.getByRole('combobox', {name: 'Lawyer'}).selectOption(lawyer.id);
  await page
    .getByRole('group', {name: 'Day'})
    .getByRole('button')
    .nth(1)
    .click();
  await page.getByRole('radio', {name: '10:00'}).check();
  await page.getByLabel('Client name').fill('Irene Solís Prado');
  await page.getByRole('button', {name: 'Book appointment'}).click();

  await expect(app.getByText('Irene Solís Prado')).toBeVisible();
});
