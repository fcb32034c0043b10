import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {pressButton} from '../../../dev/jest/pressButton';
import {renderApp} from '../../../dev/jest/renderApp';
import {swipeRow} from '../../../dev/jest/swipeRow';

const CANCEL_ROUTE = 'POST /appointments/{id}/cancel';
const REASON = 'The court moved my hearing';

async function openCancelSheet() {
  const appointment = buildAppointment();
  const environment = await renderApp({account: {appointments: [appointment]}});
  await screen.findByText(appointment.client.fullName);
  await swipeRow(`appointment-${appointment.id}`, 'left');
  await userEvent.press(await screen.findByRole('button', {name: 'Cancel'}));
  return {
    ...environment,
    appointment,
    reasonInput: await screen.findByLabelText('Reason'),
  };
}

it('acceptance check 6: a swipe and a reason move the appointment to Canceled', async () => {
  const {appointment, reasonInput} = await openCancelSheet();
  await userEvent.paste(reasonInput, REASON);

  await pressButton('Cancel appointment');

  expect(await screen.findByText('No pending appointments')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('tab', {name: 'Canceled'}));
  expect(
    await screen.findByText(appointment.client.fullName),
  ).toBeOnTheScreen();
});

it('refuses a reason of fewer than 5 characters after trimming', async () => {
  const {api, reasonInput} = await openCancelSheet();
  await userEvent.paste(reasonInput, '  Sick  ');

  await pressButton('Cancel appointment');

  expect(
    await screen.findByText('Enter at least 5 characters'),
  ).toBeOnTheScreen();
  expect(api.getRequests(CANCEL_ROUTE)).toHaveLength(0);
});

it('fills the reason from a preset', async () => {
  const {reasonInput} = await openCancelSheet();

  await userEvent.press(screen.getByRole('radio', {name: 'I have a hearing'}));

  expect(reasonInput).toHaveDisplayValue('I have a hearing at that time.');
});

it('sends one request for a double tap', async () => {
  const {api, reasonInput} = await openCancelSheet();
  api.delayResponses(CANCEL_ROUTE);
  await userEvent.paste(reasonInput, REASON);

  await pressButton('Cancel appointment');
  await pressButton('Cancel appointment');

  expect(api.getRequests(CANCEL_ROUTE)).toHaveLength(1);
});

it('reports a version conflict and keeps the typed reason', async () => {
  const {appointment, reasonInput} = await openCancelSheet();
  await userEvent.paste(reasonInput, REASON);
  appointment.version += 1;

  await pressButton('Cancel appointment');

  expect(await screen.findByText(/changed elsewhere/)).toBeOnTheScreen();
  expect(reasonInput).toHaveDisplayValue(REASON);
});

it('sends the refetched version on the attempt after a conflict', async () => {
  const {appointment, reasonInput} = await openCancelSheet();
  await userEvent.paste(reasonInput, REASON);
  appointment.version += 1;
  await pressButton('Cancel appointment');
  await screen.findByText(/changed elsewhere/);

  await pressButton('Cancel appointment');

  expect(await screen.findByText('Appointment canceled')).toBeOnTheScreen();
});

it('keeps a typed reason when the lawyer declines to discard it', async () => {
  const {reasonInput} = await openCancelSheet();
  await userEvent.paste(reasonInput, REASON);
  await pressButton('Close');

  await pressButton('Keep editing');

  await waitFor(() =>
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen(),
  );
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
});

it('closes when the lawyer discards the typed reason', async () => {
  const {reasonInput} = await openCancelSheet();
  await userEvent.paste(reasonInput, REASON);
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen(),
  );
});
