import {screen, userEvent} from '@testing-library/react-native';
import {buildSlot} from '../../../dev/fake-api/records/calendar';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';

const THURSDAY_SLOT = buildSlot({startsAt: '2027-02-11T17:00:00Z'});
const SUBMIT_NAME = 'Propose Thu 11, 11:00';

async function openProposal(slots = [THURSDAY_SLOT]) {
  const environment = await openAppointment();
  environment.account.slots = slots;
  await pressButton('Propose reschedule');
  return environment;
}

async function selectSlot() {
  await userEvent.press(await screen.findByRole('radio', {name: '11:00'}));
}

async function enterMessage(message: string) {
  await userEvent.paste(screen.getByLabelText('Message (optional)'), message);
}

it('acceptance check 8: a proposal awaits the client and disables a second one', async () => {
  await openProposal();
  await selectSlot();

  await pressButton(SUBMIT_NAME);

  expect(await screen.findByText(/^Awaiting client.+11:00/)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Propose reschedule'}),
  ).toBeDisabled();
});

it('sends the selected time with the trimmed message', async () => {
  const {appointment} = await openProposal();
  await selectSlot();
  await enterMessage(' ¿Le queda bien el jueves? ');

  await pressButton(SUBMIT_NAME);

  await screen.findByText('Proposal sent');
  expect(appointment.proposal).toMatchObject({
    proposedStartsAt: THURSDAY_SLOT.startsAt,
    message: '¿Le queda bien el jueves?',
  });
});

it('asks the server where this appointment fits', async () => {
  const {api, appointment} = await openProposal();

  await screen.findByText('Choose a day');

  expect(api.getRequests('GET /availability')[0].query).toMatchObject({
    appointmentId: appointment.id,
  });
});

it('offers only the days and slots that are bookable', async () => {
  await openProposal([
    buildSlot({startsAt: '2027-02-10T17:00:00Z', closedReason: 'does_not_fit'}),
    THURSDAY_SLOT,
    buildSlot({startsAt: '2027-02-11T18:00:00Z', state: 'blocked'}),
  ]);

  expect(await screen.findByRole('tab')).toHaveAccessibleName('Thu 11, 1 free');
  expect(screen.getByRole('radio')).toHaveAccessibleName('11:00');
});

it('finds a slot in a later month', async () => {
  await openProposal([buildSlot({startsAt: '2027-03-25T17:00:00Z'})]);

  await pressButton('Search one more month');

  expect(await screen.findByRole('tab', {name: /^Thu 25/})).toBeVisible();
});

it('cannot be sent without a time', async () => {
  await openProposal();

  expect(
    await screen.findByRole('button', {name: 'Choose a time'}),
  ).toBeDisabled();
});

it('refuses a message of more than 300 characters', async () => {
  await openProposal();
  await selectSlot();
  await enterMessage('a'.repeat(301));

  await pressButton(SUBMIT_NAME);

  expect(await screen.findByText('Enter at most 300 characters')).toBeVisible();
});

it('drops a slot that was just taken and keeps the message', async () => {
  const {api, account} = await openProposal();
  await selectSlot();
  await enterMessage('Le propongo el jueves');
  account.slots = [buildSlot({startsAt: '2027-02-11T18:00:00Z'})];
  api.failNext('POST /appointments/{id}/reschedule', 'slot_unavailable');

  await pressButton(SUBMIT_NAME);

  await screen.findByRole('alert');
  expect(screen.getByRole('button', {name: 'Choose a time'})).toBeDisabled();
  expect(screen.getByDisplayValue('Le propongo el jueves')).toBeVisible();
});
