import {fireEvent, screen} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildPayment} from '../../../dev/fake-api/records/payments';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openPayment() {
  const appointment = buildAppointment({status: 'completed'});
  const environment = await renderApp({
    account: {
      appointments: [appointment],
      payments: [buildPayment({appointmentId: appointment.id})],
    },
  });
  await openScreen('AppointmentDetail', {appointmentId: appointment.id});
  await pressButton(/^Transfer/);
  await screen.findByLabelText('Amount');
  return environment;
}

async function removePayment() {
  await pressButton('Remove payment');
  await pressButton('Yes, remove it');
}

it('corrects the amount and updates the balance', async () => {
  await openPayment();
  await fireEvent.changeText(screen.getByLabelText('Amount'), '450');

  await pressButton('Save changes');

  expect(await screen.findByText('Collected $450.00 of $800.00')).toBeVisible();
});

it('removes the payment and returns to its appointment', async () => {
  await openPayment();

  await removePayment();

  await screen.findByText('Payment removed');
  expect(screen.getByText('No payments recorded')).toBeVisible();
});

it('removes an edited payment without the discard prompt', async () => {
  await openPayment();
  await fireEvent.changeText(screen.getByLabelText('Amount'), '450');

  await removePayment();

  expect(await screen.findByText('No payments recorded')).toBeVisible();
});

it('shows a failed removal inside the sheet', async () => {
  const {api} = await openPayment();
  api.failNext('DELETE /payments/{id}', 'server_error');

  await removePayment();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

it('leaves a payment that was removed elsewhere', async () => {
  await renderApp();

  await openScreen('EditPayment', {paymentId: buildPayment().id});

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
