import {screen, userEvent} from '@testing-library/react-native';
import {pressButton} from './pressButton';

/** Opens the select field named `fieldName` and presses one of its options. */
export async function selectOption(
  fieldName: string | RegExp,
  optionName: string | RegExp,
): Promise<void> {
  await pressButton(fieldName);
  await userEvent.press(await screen.findByRole('radio', {name: optionName}));
}
