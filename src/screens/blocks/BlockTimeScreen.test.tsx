import {screen, userEvent} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openBlockTime() {
  const environment = await renderApp({
    account: {appointments: [buildAppointment()]},
  });
  await openScreen('BlockTime');
  return environment;
}

async function openTimedBlock() {
  const environment = await openBlockTime();
  await userEvent.press(screen.getByRole('switch', {name: 'All day'}));
  return environment;
}

async function saveBlock() {
  await pressButton('Block this time');
  await screen.findByText('Time blocked');
}

it('blocks whole days, the last one included', async () => {
  const {adapters, account} = await openBlockTime();
  await pickDateTime(adapters, /^Start date/, '2027-02-10');
  await pickDateTime(adapters, /^End date/, '2027-02-12');
  await userEvent.paste(screen.getByLabelText(/^Reason/), ' Vacation ');

  await saveBlock();

  expect(account.blocks).toMatchObject([
    {
      startsAt: '2027-02-10T06:00:00Z',
      endsAt: '2027-02-13T06:00:00Z',
      reason: 'Vacation',
    },
  ]);
});

it("stores summer times in the lawyer's zone, which has no daylight saving", async () => {
  const {adapters, account} = await openTimedBlock();
  await pickDateTime(adapters, /^Start date/, '2027-07-12');
  await pickDateTime(adapters, /^Start time/, '11:00');
  await pickDateTime(adapters, /^End time/, '12:00');

  await saveBlock();

  expect(account.blocks).toMatchObject([
    {startsAt: '2027-07-12T17:00:00Z', endsAt: '2027-07-12T18:00:00Z'},
  ]);
});

it.each([
  ['08:00', '10:00'],
  ['16:00', '17:00'],
  ['23:30', '00:30'],
])('keeps the end after a start of %s', async (start, expectedEnd) => {
  const {adapters} = await openTimedBlock();

  await pickDateTime(adapters, /^Start time/, start);

  expect(
    screen.getByRole('button', {name: `End time: ${expectedEnd}`}),
  ).toBeVisible();
});

it.each([
  ['startsAt', 'in_past', 'Choose a future date and time'],
  ['endsAt', 'not_after_start', 'Must be after the start'],
] as const)("shows the server's error on %s", async (field, code, expected) => {
  const {api} = await openBlockTime();
  api.failNext('POST /blocks', {
    code: 'validation_failed',
    fieldErrors: [{field, code}],
  });

  await pressButton('Block this time');

  expect(await screen.findByText(expected)).toBeVisible();
});

it('repeats the id when a failed request is retried', async () => {
  const {api} = await openBlockTime();
  api.failNext('POST /blocks', 'service_unavailable');
  await pressButton('Block this time');
  await screen.findByRole('alert');

  await saveBlock();

  const [first, second] = api.getRequests('POST /blocks');
  expect(first.body).toMatchObject({id: expect.any(String)});
  expect(second.body).toEqual(first.body);
});

describe('over a pending appointment', () => {
  async function submitConflictingBlock() {
    const environment = await openBlockTime();
    const {api, account} = environment;
    api.failNext('POST /blocks', {
      code: 'block_conflict',
      conflicts: account.appointments,
    });
    await pressButton('Block this time');
    return environment;
  }

  it('says how many appointments conflict', async () => {
    await submitConflictingBlock();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^You have 1 appointment at that time/,
    );
  });

  it('hides the conflicts when the dates change', async () => {
    const {adapters} = await submitConflictingBlock();
    await screen.findByRole('alert');

    await pickDateTime(adapters, /^Start date/, '2027-02-12');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens the appointment from the list of conflicts', async () => {
    await submitConflictingBlock();

    await pressButton(/Rosa Elena Castañeda/);

    expect(await screen.findByText('History')).toBeVisible();
  });

  it('says that the time is clear once the appointment is canceled', async () => {
    await submitConflictingBlock();
    await pressButton(/Rosa Elena Castañeda/);
    await pressButton('Cancel');
    await userEvent.press(await screen.findByText('I have a hearing'));
    await pressButton('Cancel appointment');
    await screen.findAllByText('Canceled');

    await pressButton('Back');

    expect(await screen.findByText(/You can block it now/)).toBeVisible();
  });
});
