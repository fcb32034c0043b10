import {screen, userEvent} from '@testing-library/react-native';
import {buildSchedule} from '../../../dev/fake-api/records/calendar';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {selectOption} from '../../../dev/jest/selectOption';
import type {Schedule} from '../../api/generated/client';
import {OFFICE_WEEK_RULES} from './weeklyRules';

async function openLimits(overrides?: Partial<Schedule>) {
  const environment = await renderApp({
    account: {schedule: buildSchedule(overrides)},
  });
  await openScreen('BookingLimits');
  await screen.findByText('Pause bookings');
  return environment;
}

async function saveLimits() {
  await pressButton('Save changes');
  await screen.findByText('Limits saved');
}

it.each([
  [/^Minimum notice/, '2 hours', {minimumNoticeMinutes: 120}],
  [/^Minimum notice/, '1 day', {minimumNoticeMinutes: 1440}],
  [/^Buffer/, '15 minutes', {bufferMinutes: 15}],
  [/^Booking window/, '30 days', {maxAdvanceDays: 30}],
])('saves %s of %s', async (field, option, expected) => {
  const {account} = await openLimits();
  await selectOption(field, option);

  await saveLimits();

  expect(account.schedule).toMatchObject(expected);
});

it('pauses bookings and keeps the rest of the schedule', async () => {
  const settings = {rules: OFFICE_WEEK_RULES, feeCentavos: 80_000};
  const {account} = await openLimits(settings);
  await userEvent.press(screen.getByRole('switch', {name: 'Pause bookings'}));

  await saveLimits();

  expect(account.schedule).toMatchObject({...settings, isBookingPaused: true});
});

it('shows a saved value that is not a preset', async () => {
  await openLimits({bufferMinutes: 25});

  expect(screen.getByText('25 minutes')).toBeVisible();
});
