import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {buildSchedule} from '../../../dev/fake-api/records/calendar';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {selectOption} from '../../../dev/jest/selectOption';

const MONDAY_MORNING = {weekday: 1, start: '09:00', end: '13:00'};

async function openSettings(rules = [MONDAY_MORNING]) {
  const environment = await renderApp({
    account: {schedule: buildSchedule({rules})},
  });
  await openScreen('ScheduleSettings');
  await screen.findByText('Weekly hours');
  return environment;
}

async function saveSchedule() {
  await pressButton('Save changes');
  await screen.findByText('Schedule saved');
}

describe('weekly hours', () => {
  it('acceptance check 4: rejects overlapping hours and saves nothing', async () => {
    const {adapters, api} = await openSettings();
    await pressButton('Add hours');
    await pickDateTime(adapters, 'Monday start: 16:00', '12:00');
    await pickDateTime(adapters, 'Monday end: 19:00', '15:00');

    await pressButton('Save changes');

    await screen.findByText('Review the marked fields');
    expect(
      screen.getByText('Overlaps the hours from 09:00 to 13:00'),
    ).toBeVisible();
    expect(api.getRequests('PUT /schedule')).toEqual([]);
  });

  it('clears the overlap when the other range is removed', async () => {
    const {adapters} = await openSettings();
    await pressButton('Add hours');
    await pickDateTime(adapters, 'Monday start: 16:00', '12:00');
    await screen.findByText(/Overlaps/);

    await pressButton('Remove Monday 09:00 to 13:00');

    expect(screen.queryByText(/Overlaps/)).toBeNull();
  });

  it('reports an end that is not after its start', async () => {
    const {adapters} = await openSettings();

    await pickDateTime(adapters, 'Monday end: 13:00', '09:00');

    expect(
      await screen.findByText('The end must be after the start'),
    ).toBeVisible();
  });

  it('warns of a range that holds no slot', async () => {
    const {adapters} = await openSettings();

    await pickDateTime(adapters, 'Monday end: 13:00', '09:55');

    expect(
      await screen.findByText('Too short for an appointment of 60 min'),
    ).toBeVisible();
  });

  it('saves an end at midnight as 24:00', async () => {
    const {adapters, account} = await openSettings();
    await pickDateTime(adapters, 'Monday end: 13:00', '00:00');

    await saveSchedule();

    expect(account.schedule.rules).toEqual([{...MONDAY_MORNING, end: '24:00'}]);
  });

  it('copies a day to the other working days', async () => {
    const {account} = await openSettings();
    await pressButton('Copy to…');
    await pressButton('Copy to 4 days');

    await saveSchedule();

    expect(account.schedule.rules).toEqual(
      [1, 2, 3, 4, 5].map(weekday => ({...MONDAY_MORNING, weekday})),
    );
  });

  it('fills an empty week with office hours in one tap', async () => {
    const {account} = await openSettings([]);
    await pressButton('Use these hours');

    await saveSchedule();

    expect(account.schedule.rules).toHaveLength(10);
  });

  it('removes the hours of a day that is switched off', async () => {
    const {account} = await openSettings();
    await userEvent.press(screen.getByRole('switch', {name: 'Monday'}));

    await saveSchedule();

    expect(account.schedule.rules).toEqual([]);
  });

  it('expands the collapsed day that the server refuses', async () => {
    const {api} = await openSettings([
      MONDAY_MORNING,
      {...MONDAY_MORNING, weekday: 5},
    ]);
    api.failNext('PUT /schedule', {
      code: 'validation_failed',
      fieldErrors: [{field: 'rules.1.start', code: 'overlap'}],
    });

    await pressButton('Save changes');

    expect(
      await screen.findByText('These hours overlap another range'),
    ).toBeVisible();
  });
});

describe('other fields', () => {
  it.each([
    ['599.80', 59_980],
    ['1,500.00', 150_000],
    ['$ 800', 80_000],
    ['750,50', 75_050],
  ])('saves the fee typed as %s', async (text, expected) => {
    const {account} = await openSettings();
    await fireEvent.changeText(screen.getByLabelText('Fee'), text);

    await saveSchedule();

    expect(account.schedule.feeCentavos).toBe(expected);
  });

  it('refuses a fee above the maximum', async () => {
    await openSettings();
    await fireEvent.changeText(screen.getByLabelText('Fee'), '100000.01');

    await pressButton('Save changes');

    expect(await screen.findByText('The maximum is $100,000.00')).toBeVisible();
  });

  it('requires a mode', async () => {
    await openSettings();
    await userEvent.press(screen.getByRole('checkbox', {name: 'In person'}));

    await pressButton('Save changes');

    expect(await screen.findByText('Choose at least one option')).toBeVisible();
  });

  it.each([
    [/^Slot length/, '45 min', {slotMinutes: 45}],
    [/^Time zone/, /^Tijuana/, {timezone: 'America/Tijuana'}],
  ])('saves the choice of %s', async (field, option, expected) => {
    const {account} = await openSettings();
    await selectOption(field, option);

    await saveSchedule();

    expect(account.schedule).toMatchObject(expected);
  });
});

describe('when the schedule changes elsewhere', () => {
  async function changeFeeElsewhere({
    account,
    pushChannel,
  }: Awaited<ReturnType<typeof openSettings>>) {
    Object.assign(account.schedule, {version: 2, feeCentavos: 50_000});
    await act(() => pushChannel.emitMessage({type: 'resync'}));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
  }

  it('shows the new values in an untouched form', async () => {
    const environment = await openSettings();

    await changeFeeElsewhere(environment);

    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('$500.00');
  });

  it('reports the conflict and keeps what was typed', async () => {
    const environment = await openSettings();
    await fireEvent.changeText(screen.getByLabelText('Fee'), '900');
    await changeFeeElsewhere(environment);

    await pressButton('Save changes');

    expect(await screen.findByText(/changed elsewhere/)).toBeVisible();
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('900');
  });

  it('saves on the attempt after the conflict', async () => {
    const environment = await openSettings();
    await fireEvent.changeText(screen.getByLabelText('Fee'), '900');
    await changeFeeElsewhere(environment);
    await pressButton('Save changes');
    await screen.findByText(/changed elsewhere/);

    await saveSchedule();

    expect(environment.account.schedule.feeCentavos).toBe(90_000);
  });
});
