import {screen, userEvent} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import type {Profile} from '../../api/generated/client';

async function openEditor(overrides: Partial<Profile> = {}) {
  const environment = await renderApp({
    account: {profile: buildProfile(overrides)},
  });
  await openScreen('Home', {screen: 'Profile'});
  await pressButton('Edit profile');
  return environment;
}

function fillField(label: string, text: string) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

it('saves a trimmed name and shows it on the Profile tab', async () => {
  const {account} = await openEditor();
  await fillField('Full name', "  Inés D'Ávila <Norte> ");

  await pressButton('Save changes');

  expect(await screen.findByText("Inés D'Ávila <Norte>")).toBeOnTheScreen();
  expect(account.profile.fullName).toBe("Inés D'Ávila <Norte>");
});

it('does not let the licence number be edited', async () => {
  await openEditor();

  expect(screen.getByLabelText('Professional license number')).toHaveProp(
    'readOnly',
    true,
  );
});

it('adds and removes practice areas', async () => {
  const {account} = await openEditor({practiceAreas: ['family']});
  await pressButton(/^Practice areas/);
  await userEvent.press(await screen.findByRole('checkbox', {name: 'Amparo'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Family'}));
  await pressButton('Done');

  await pressButton('Save changes');

  await screen.findByText('Profile saved');
  expect(account.profile.practiceAreas).toEqual(['amparo']);
});

it('saves an emptied list of languages', async () => {
  const {account} = await openEditor({languages: ['es']});
  await pressButton(/^Languages/);
  await userEvent.press(await screen.findByRole('checkbox', {name: 'Spanish'}));
  await pressButton('Done');

  await pressButton('Save changes');

  await screen.findByText('Profile saved');
  expect(account.profile.languages).toEqual([]);
});

it('clears the office address when it is left blank', async () => {
  const {account} = await openEditor({officeAddress: 'Reforma 222'});
  await fillField('Office address', ' ');

  await pressButton('Save changes');

  await screen.findByText('Profile saved');
  expect(account.profile.officeAddress).toBeNull();
});

it.each([
  ['Full name', 'This field is required', ' '],
  ['Office city', 'Enter at least 2 characters', 'X'],
  ['Bio', 'Enter at most 1000 characters', 'a'.repeat(1001)],
])('refuses an invalid %s with "%s"', async (label, message, text) => {
  const {api} = await openEditor();
  await fillField(label, text);

  await pressButton('Save changes');

  expect(await screen.findByHintText(message)).toBe(
    screen.getByLabelText(label),
  );
  expect(api.getRequests('PATCH /me')).toEqual([]);
});

it("shows the server's error on its field", async () => {
  const {api} = await openEditor();
  api.failNext('PATCH /me', {
    code: 'validation_failed',
    fieldErrors: [{field: 'videoUrl', code: 'invalid_url'}],
  });
  await fillField('Video link', 'http://meet.example.com');

  await pressButton('Save changes');

  expect(await screen.findByHintText(/starts with https/)).toBe(
    screen.getByLabelText('Video link'),
  );
});

describe('after a change elsewhere', () => {
  async function saveOverStaleVersion() {
    const {account} = await openEditor();
    await fillField('Bio', 'Litigante');
    Object.assign(account.profile, {city: 'Puebla', version: 2});
    await pressButton('Save changes');
    await screen.findByText(/changed elsewhere/);
    return account;
  }

  it('keeps the typed text', async () => {
    await saveOverStaleVersion();

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Litigante');
  });

  it('keeps both changes on the second attempt', async () => {
    const account = await saveOverStaleVersion();

    await pressButton('Save changes');

    await screen.findByText('Profile saved');
    expect(account.profile).toMatchObject({bio: 'Litigante', city: 'Puebla'});
  });
});

it('asks before discarding changes', async () => {
  await openEditor();
  await fillField('Bio', 'Litigante');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
