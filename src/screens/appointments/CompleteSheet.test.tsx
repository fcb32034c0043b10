import {act, screen} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildPayment} from '../../../dev/fake-api/records/payments';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';
import {renderApp} from '../../../dev/jest/renderApp';
import {swipeRow} from '../../../dev/jest/swipeRow';

const COMPLETE_ROUTE = 'POST /appointments/{id}/complete';
const YESTERDAY_START = '2027-02-07T16:00:00Z';

it("acceptance check 7: completing tomorrow's appointment is refused with a reason", async () => {
  const {appointment} = await openAppointment();

  await pressButton('Mark completed');

  expect(
    await screen.findByText(
      "This appointment hasn't started yet. You can mark it completed tomorrow at 10:00.",
    ),
  ).toBeOnTheScreen();
  expect(appointment.status).toBe('pending');
});

it('completes an appointment from a swipe to the right', async () => {
  const appointment = buildAppointment({
    startsAt: YESTERDAY_START,
    feeCentavos: 0,
  });
  await renderApp({account: {appointments: [appointment]}});
  await screen.findByText(appointment.client.fullName);
  await swipeRow(`appointment-${appointment.id}`, 'right');
  await pressButton('Mark completed');

  await pressButton('Confirm');

  expect(await screen.findByText('No pending appointments')).toBeOnTheScreen();
  expect(appointment.status).toBe('completed');
});

it("shows the server's refusal when the phone's clock is ahead", async () => {
  const {api} = await openAppointment({
    startsAt: YESTERDAY_START,
    feeCentavos: 0,
  });
  api.failNext(COMPLETE_ROUTE, 'appointment_not_started');
  await pressButton('Mark completed');

  await pressButton('Confirm');

  expect(await screen.findByRole('alert')).toHaveTextContent(/start/);
});

it.each([
  ['Completed and paid', 'Paid in full'],
  ['Completed, unpaid', '$800.00 owed'],
])('settles the fee with one tap on %j', async (name, expected) => {
  await openAppointment({startsAt: YESTERDAY_START});
  await pressButton('Mark completed');

  await pressButton(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('does not ask about a fee that was paid in advance', async () => {
  const {account, appointment, pushChannel} = await openAppointment({
    startsAt: YESTERDAY_START,
  });
  account.payments.push(
    buildPayment({
      appointmentId: appointment.id,
      amountCentavos: appointment.feeCentavos,
    }),
  );
  await act(() => pushChannel.emitMessage({type: 'resync'}));

  await pressButton('Mark completed');

  expect(
    await screen.findByRole('button', {name: 'Confirm'}),
  ).toBeOnTheScreen();
});
