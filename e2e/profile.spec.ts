import {getDirectoryLawyer, getProfile} from '../src/api/generated/client';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({page, phone, lawyer}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Profile'}).tap();
});

test('acceptance check 12: explains a denied photo permission and links to Settings', async ({
  page,
  phone,
}) => {
  await phone.setSetting('isPhotoPermissionDenied', true);

  await page.getByRole('button', {name: 'Change photo'}).tap();
  await page.getByRole('button', {name: 'Choose from library'}).tap();

  await expect(page.getByText('allow Foja to use your photos')).toBeVisible();
  await page.getByRole('button', {name: 'Open Settings'}).tap();
  await expect.poll(() => phone.getOpenedUrls()).toEqual(['app-settings:']);
});

test('an uploaded photo comes back as a 512 px square', async ({
  page,
  phone,
}) => {
  await page.getByRole('button', {name: 'Change photo'}).tap();

  await phone.pickPhoto(
    page.getByRole('button', {name: 'Choose from library'}),
  );

  const image = page.locator('img[src*="/photos/"]');
  await expect(image).toHaveJSProperty('naturalWidth', 512);
  await expect(image).toHaveJSProperty('naturalHeight', 512);
});

test('an edited profile reaches the directory', async ({page, lawyer}) => {
  await page.getByRole('button', {name: 'Edit profile'}).tap();
  await page.getByLabel('Bio').fill('Doce años de litigio laboral.');
  await page.getByLabel('Office address').fill('Reforma 222, piso 4');
  await page.getByLabel('Video link').fill('meet.example.com/ana');
  await page.getByRole('button', {name: 'Practice areas'}).tap();
  await page.getByRole('checkbox', {name: 'Labor'}).tap();
  await page.getByRole('button', {name: 'Done'}).tap();

  await page.getByRole('button', {name: 'Save changes'}).tap();

  await expect(page.getByText('https://meet.example.com/ana')).toBeVisible();
  expect(await getDirectoryLawyer(lawyer.id)).toMatchObject({
    bio: 'Doce años de litigio laboral.',
    officeAddress: 'Reforma 222, piso 4',
    practiceAreas: ['labor'],
  });
});

test('the chosen language reaches the account', async ({page}) => {
  await page.getByRole('button', {name: 'Language'}).tap();

  await page.getByRole('radio', {name: 'Español'}).tap();

  await expect(page.getByRole('tab', {name: 'Perfil'})).toBeVisible();
  await expect.poll(() => getProfile()).toMatchObject({locale: 'es'});
});
