import {act, screen, userEvent} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {pressButton} from '../../../dev/jest/pressButton';
import {
  advanceTime,
  closeApp,
  launchApp,
  openScreen,
  renderApp,
} from '../../../dev/jest/renderApp';
import {SYNC_DELAY_MS} from '../../sync/usePracticeSync';

async function renderSettings() {
  const appointment = buildAppointment({startsAt: '2027-02-10T16:00:00Z'});
  const environment = await renderApp({account: {appointments: [appointment]}});
  await advanceTime(SYNC_DELAY_MS);
  await openScreen('Home', {screen: 'Profile'});
  await pressButton('Reminders');
  const {scheduledNotifications} = environment.adapters.localNotifier;
  const getFireTimes = () =>
    [...scheduledNotifications.values()].map(({firesAt}) => firesAt).sort();
  return {...environment, getFireTimes};
}

describe('ReminderSettingsScreen', () => {
  it('schedules a reminder for each chosen time, even offline', async () => {
    const {adapters, getFireTimes} = await renderSettings();
    await act(() => adapters.networkMonitor.setConnected(false));

    await userEvent.press(screen.getByRole('checkbox', {name: '1 day before'}));

    expect(getFireTimes()).toEqual([
      '2027-02-09T16:00:00.000Z',
      '2027-02-10T15:00:00.000Z',
    ]);
  });

  it('cancels the reminders when they are turned off', async () => {
    const {getFireTimes} = await renderSettings();

    await userEvent.press(screen.getByRole('switch'));

    expect(getFireTimes()).toEqual([]);
  });

  it('keeps the settings after a restart', async () => {
    const environment = await renderSettings();
    await userEvent.press(
      screen.getByRole('checkbox', {name: '15 minutes before'}),
    );
    await closeApp();

    await launchApp(environment);
    await openScreen('ReminderSettings');

    expect(
      await screen.findByRole('checkbox', {name: '15 minutes before'}),
    ).toBeChecked();
  });

  it('warns when no time is chosen', async () => {
    await renderSettings();

    await userEvent.press(
      screen.getByRole('checkbox', {name: '1 hour before'}),
    );

    expect(screen.getByText(/Choose at least one option/)).toBeOnTheScreen();
  });

  it('reverts the change and explains when it cannot be stored', async () => {
    const {adapters} = await renderSettings();
    jest
      .spyOn(adapters.preferenceStorage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await userEvent.press(screen.getByRole('switch'));

    expect(
      await screen.findByText(/couldn't update your reminders/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });
});
