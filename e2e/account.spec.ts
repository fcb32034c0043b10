import {readFile} from 'node:fs/promises';
import {
  getDirectoryLawyer,
  login,
  refreshTokens,
} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';
import {findLink, waitForMail} from './support/mail';

const NEW_PASSWORD = 'tres tristes tigres';

test('a recovered password signs the lawyer in', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp();
  await page.getByLabel('Email').fill(`${lawyer.email.toUpperCase()} `);
  await page.getByRole('button', {name: 'Forgot your password?'}).tap();
  await page.getByRole('button', {name: 'Send link'}).tap();
  await expect(page.getByText('If the account exists')).toBeVisible();

  const mail = await waitForMail(lawyer.email, /Reset/);
  await page.goto(findLink(mail, '/auth/reset'));
  for (const input of await page.locator('input[type=password]').all()) {
    await input.fill(NEW_PASSWORD);
  }
  await page.getByRole('button').tap();
  await expect(page.getByText('Password saved')).toBeVisible();

  await phone.launchApp();
  await page.getByLabel('Email').fill(lawyer.email);
  await page.getByLabel('Password', {exact: true}).fill(NEW_PASSWORD);
  await page.getByRole('button', {name: 'Sign in'}).tap();
  await expect(page.getByRole('tab', {name: 'Profile'})).toBeVisible();
});

test('changing the password requires the current one and keeps this phone signed in', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('ChangePassword');
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password', {exact: true}).fill(NEW_PASSWORD);
  await page.getByLabel('Repeat the new password').fill(NEW_PASSWORD);
  await page.getByRole('button', {name: 'Save password'}).tap();
  await expect(page.getByText('The password is incorrect')).toBeVisible();

  await page.getByLabel('Current password').fill(lawyer.password);
  await page.getByRole('button', {name: 'Save password'}).tap();

  await expect(page.getByRole('tab', {name: 'Profile'})).toBeVisible();
  expect(
    await login({email: lawyer.email, password: NEW_PASSWORD}),
  ).toMatchObject({approvalStatus: 'approved'});
});

test('signing out a lost phone revokes its tokens', async ({
  page,
  phone,
  lawyer,
}) => {
  const {email, password, tokens} = lawyer;
  const {refreshToken} = await login({email, password, deviceName: 'Moto G'});
  await phone.launchApp({tokens});
  await phone.openScreen('SessionList');

  await page.getByRole('button', {name: 'Sign out Moto G'}).tap();
  await page.getByRole('button', {name: 'Yes, sign it out'}).tap();

  await expect(page.getByText('only on this phone')).toBeVisible();
  await expect(refreshTokens({refreshToken})).rejects.toMatchObject({
    code: 'invalid_token',
  });
});

test("the downloaded data holds the lawyer's clients", async ({
  page,
  phone,
  lawyer,
}) => {
  const {client} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('Security');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Download my data'}).tap(),
  ]);

  const json = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({
    clients: [{fullName: client.fullName}],
  });
});

test('a future appointment prevents the deletion request', async ({
  page,
  phone,
  lawyer,
}) => {
  const {client} = await bookAppointment(lawyer);
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('DeleteAccount');

  await page.getByRole('button', {name: 'Request deletion'}).tap();
  await page.getByRole('button', {name: 'Yes, delete my account'}).tap();

  await expect(page.getByText('You have 1 upcoming appointment')).toBeVisible();
  await expect(page.getByRole('button', {name: client.fullName})).toBeVisible();
});

test('a deletion request signs the lawyer out and unlists them', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('DeleteAccount');

  await page.getByRole('button', {name: 'Request deletion'}).tap();
  await page.getByRole('button', {name: 'Yes, delete my account'}).tap();

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await expect(getDirectoryLawyer(lawyer.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});
