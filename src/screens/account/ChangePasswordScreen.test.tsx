import {screen, userEvent} from '@testing-library/react-native';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

const CURRENT_PASSWORD = 'old password';

async function submitPasswords({
  currentPassword = CURRENT_PASSWORD,
  newPassword = 'new password',
  confirmation = newPassword,
}: Partial<Record<string, string>>) {
  const environment = await renderApp({account: {password: CURRENT_PASSWORD}});
  await openScreen('ChangePassword');
  await userEvent.paste(
    screen.getByLabelText('Current password'),
    currentPassword,
  );
  await userEvent.paste(screen.getByLabelText('New password'), newPassword);
  await userEvent.paste(
    screen.getByLabelText('Repeat the new password'),
    confirmation,
  );
  await pressButton('Save password');
  return environment;
}

it('saves the new password without trimming it', async () => {
  const {account} = await submitPasswords({
    newPassword: ' tres tristes tigres ',
  });

  expect(await screen.findByText('Password updated')).toBeOnTheScreen();
  expect(account.password).toBe(' tres tristes tigres ');
});

it('marks an incorrect current password', async () => {
  await submitPasswords({currentPassword: 'not the password'});

  expect(await screen.findByHintText(/incorrect/)).toBe(
    screen.getByLabelText('Current password'),
  );
});

it.each([
  [{newPassword: 'too short'}, 'Enter at least 10 characters'],
  [{confirmation: 'new pasword'}, "The passwords don't match"],
])('refuses %j without a request', async (passwords, message) => {
  const {api} = await submitPasswords(passwords);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(api.getRequests('POST /me/password')).toEqual([]);
});
