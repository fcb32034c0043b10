import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {AndroidDateTimeDialog} from './AndroidDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const library = jest.mocked(DateTimePickerAndroid);

function buildDialog({isVisible = true, onConfirm = jest.fn()} = {}) {
  return (
    <AndroidDateTimeDialog
      isVisible={isVisible}
      mode="time"
      title="Start"
      value="09:00"
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it('confirms the selected time', async () => {
  const onConfirm = jest.fn();
  await render(buildDialog({onConfirm}));
  const instant = new Date('2000-01-01T17:30:00Z');

  library.open.mock.lastCall?.[0].onValueChange?.(
    {nativeEvent: {timestamp: instant.getTime(), utcOffset: 0}},
    instant,
  );

  expect(onConfirm).toHaveBeenCalledWith('17:30');
});

it('does not reopen the dialog when its parent renders', async () => {
  const {rerender} = await render(buildDialog());

  await rerender(buildDialog());

  expect(library.open).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog when isVisible becomes false', async () => {
  const {rerender} = await render(buildDialog());

  await rerender(buildDialog({isVisible: false}));

  expect(library.dismiss).toHaveBeenCalledWith('time');
});
