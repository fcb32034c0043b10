import {act, screen} from '@testing-library/react-native';
import {buildSession} from '../../../dev/fake-api/records/sessions';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openSessions() {
  const environment = await renderApp({
    account: {otherSessions: [buildSession({deviceName: 'Pixel 9'})]},
  });
  await openScreen('SessionList');
  await screen.findByText('Pixel 9');
  return environment;
}

async function revokeOtherSession() {
  await pressButton('Sign out Pixel 9');
  await pressButton('Yes, sign it out');
}

it('offers to sign out only the other devices', async () => {
  await openSessions();

  expect(screen.getByRole('button', {name: /Sign out/})).toHaveAccessibleName(
    'Sign out Pixel 9',
  );
});

it('removes a revoked session from the list', async () => {
  await openSessions();

  await revokeOtherSession();

  expect(await screen.findByText(/only on this phone/)).toBeOnTheScreen();
});

it('shows the error of a failed revocation', async () => {
  const {api} = await openSessions();
  api.failNext('DELETE /me/sessions/{id}', 'server_error');

  await revokeOtherSession();

  expect(await screen.findByText(/problem is on our side/)).toBeOnTheScreen();
});

it('disables revocation when offline', async () => {
  const {adapters} = await openSessions();

  await act(() => adapters.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', {name: 'Sign out Pixel 9'})).toBeDisabled();
});
