import {screen, userEvent} from '@testing-library/react-native';

/** Waits for the input labeled `label`, then replaces its text. */
export async function replaceText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
