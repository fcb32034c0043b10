import {screen, userEvent} from '@testing-library/react-native';

/** Fills in and submits the English Sign in screen. */
export async function submitSignIn(
  email: string,
  password: string,
): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

/** Signs out from the Profile tab, and resolves when Sign in shows. */
export async function submitSignOut(): Promise<void> {
  await userEvent.press(screen.getByRole('tab', {name: 'Profile'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  const [confirmButton] = screen
    .getAllByRole('button', {name: 'Sign out'})
    .slice(-1);
  await userEvent.press(confirmButton);
  await screen.findByRole('button', {name: 'Sign in'});
}
