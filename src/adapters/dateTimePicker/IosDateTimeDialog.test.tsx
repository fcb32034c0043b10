import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppThemeProvider} from '../../context/AppThemeContext';
import {IosDateTimeDialog} from './IosDateTimeDialog';
import '../../i18n';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function selectTime(instant: Date) {
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();
  await render(
    <IosDateTimeDialog
      isVisible
      mode="time"
      title="Inicio"
      value="09:00"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />,
    {wrapper: AppThemeProvider},
  );
  await act(() =>
    jest
      .mocked(NativeDateTimePicker)
      .mock.lastCall?.[0].onValueChange?.(
        {nativeEvent: {timestamp: instant.getTime(), utcOffset: 0}},
        instant,
      ),
  );
  return {onConfirm, onDismiss};
}

it('confirms the selected time on Done', async () => {
  const {onConfirm} = await selectTime(new Date('2000-01-01T17:30:00Z'));

  await userEvent.press(screen.getByRole('button', {name: 'Listo'}));

  expect(onConfirm.mock.calls).toEqual([['17:30']]);
});

it('discards the selected time on Close', async () => {
  const {onConfirm, onDismiss} = await selectTime(
    new Date('2000-01-01T17:30:00Z'),
  );

  await userEvent.press(screen.getByRole('button', {name: 'Cerrar'}));

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
