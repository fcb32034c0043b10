import type {FakeEnvironment} from '../fakeEnvironment';
import {pressButton} from './pressButton';

/** Presses the date or time field named `fieldName` and confirms `value` in the system picker. */
export async function pickDateTime(
  {dateTimePicker}: FakeEnvironment['adapters'],
  fieldName: string | RegExp,
  value: string,
): Promise<void> {
  dateTimePicker.enqueueValue(value);
  await pressButton(fieldName);
}
