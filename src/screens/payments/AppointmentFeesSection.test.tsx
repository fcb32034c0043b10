import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';

async function openPaymentForm() {
  const environment = await openAppointment({status: 'completed'});
  await pressButton('Record payment');
  await screen.findByLabelText('Amount');
  return environment;
}

describe('recording a payment', () => {
  it('defaults to the whole fee, today', async () => {
    const {account} = await openPaymentForm();

    await pressButton('Save payment');

    await screen.findByText('Paid in full');
    expect(account.payments).toMatchObject([
      {amountCentavos: 80_000, paidOn: '2027-02-08'},
    ]);
  });

  it('saves the entered amount, date, method and reference', async () => {
    const {adapters, account, appointment} = await openPaymentForm();
    await fireEvent.changeText(screen.getByLabelText('Amount'), '$ 350,50');
    await pickDateTime(adapters, /^Payment date/, '2027-01-29');
    await userEvent.press(screen.getByRole('radio', {name: 'Transfer'}));
    await fireEvent.changeText(screen.getByLabelText(/^Reference/), ' 00123 ');

    await pressButton('Save payment');

    await screen.findByText('Payment recorded');
    expect(account.payments).toMatchObject([
      {
        appointmentId: appointment.id,
        amountCentavos: 35_050,
        paidOn: '2027-01-29',
        method: 'transfer',
        reference: '00123',
      },
    ]);
  });

  it.each([
    ['', 'Enter an amount, such as 800.00'],
    ['-50', 'Enter an amount, such as 800.00'],
    ['0', 'The minimum is $0.01'],
  ])('refuses the amount %j', async (amount, expected) => {
    await openPaymentForm();
    await fireEvent.changeText(screen.getByLabelText('Amount'), amount);

    await pressButton('Save payment');

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('repeats the id when a failed request is retried', async () => {
    const {api} = await openPaymentForm();
    api.failNext('POST /payments', 'service_unavailable');
    await pressButton('Save payment');
    await screen.findByRole('alert');

    await pressButton('Save payment');

    const [first, second] = api.getRequests('POST /payments');
    expect(first.body).toMatchObject({id: expect.any(String)});
    expect(second.body).toEqual(first.body);
  });

  it('is disabled when offline', async () => {
    const {adapters} = await openAppointment();

    await act(() => adapters.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', {name: 'Record payment'})).toBeDisabled();
  });
});

describe('the unpaid mark', () => {
  it('makes the fee of a completed appointment a debt', async () => {
    await openAppointment({status: 'completed'});

    await userEvent.press(
      await screen.findByRole('switch', {name: 'Left unpaid'}),
    );

    expect(await screen.findByText('$800.00 owed')).toBeVisible();
  });

  it('is not offered on a pending appointment', async () => {
    await openAppointment();

    await screen.findByText('No payments recorded');

    expect(screen.queryByRole('switch', {name: 'Left unpaid'})).toBeNull();
  });
});
