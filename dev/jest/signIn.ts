import {screen, userEvent} from '@testing-library/react-native';
import {pressButton} from './pressButton';

/** Fills in and submits the English Sign in screen. */
export async function submitSignIn(
  email: string,
  password: string,
): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

/** Signs out from the Profile tab, and resolves when Sign in shows. */
export async function submitSignOut(): Promise<void> {
  await userEvent.press(screen.getByRole('tab', {name: 'Profile'}));
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', {name: 'Sign in'});
}
