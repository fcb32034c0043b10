import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import type {Profile} from '../../api/generated/client';

async function openProfile(overrides: Partial<Profile> = {}) {
  const environment = await renderApp({
    account: {profile: buildProfile(overrides)},
  });
  await openScreen('Home', {screen: 'Profile'});
  return environment;
}

async function chooseSpanish() {
  await pressButton(/Language/);
  await userEvent.press(await screen.findByRole('radio', {name: 'Español'}));
}

it('shows the profile with translated practice areas and languages', async () => {
  await openProfile({
    licenceNumber: '7654321',
    practiceAreas: ['real_estate'],
    languages: ['es', 'nah'],
  });

  expect(screen.getByText('License 7654321')).toBeOnTheScreen();
  expect(screen.getByText('Real estate')).toBeOnTheScreen();
  expect(screen.getByText('Spanish, Nahuatl')).toBeOnTheScreen();
});

it('suggests completing a profile that has no bio', async () => {
  await openProfile({bio: ''});

  expect(screen.getByText(/Add your bio/)).toBeOnTheScreen();
});

it('changes the language of the app and of the account', async () => {
  const {account} = await openProfile({locale: 'en'});

  await chooseSpanish();

  expect(
    await screen.findByText('Tu perfil en el directorio'),
  ).toBeOnTheScreen();
  expect(account.profile.locale).toBe('es');
});

it("names the account's language when the phone's differs", async () => {
  await openProfile({locale: 'es'});

  expect(
    screen.getByText('Notifications and email are in Spanish'),
  ).toBeOnTheScreen();
});

it('restores the language when the account cannot be updated', async () => {
  const {api} = await openProfile({locale: 'en'});
  api.failNext('PATCH /me', 'server_error');

  await chooseSpanish();

  await waitFor(() => expect(api.getRequests('PATCH /me')).toHaveLength(1));
  expect(await screen.findByText('Your directory profile')).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  const {adapters} = await openProfile();
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
  expect(await adapters.tokenStore.loadTokens()).toBeNull();
});

it.each(['Change photo', 'Edit profile', /Language/])(
  'disables %s when offline',
  async name => {
    const {adapters} = await openProfile();

    await act(() => adapters.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);
