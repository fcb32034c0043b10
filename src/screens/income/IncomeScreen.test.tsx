import {act, screen, userEvent} from '@testing-library/react-native';
import type {FakeAccount} from '../../../dev/fake-api/account';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildPayment} from '../../../dev/fake-api/records/payments';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {en} from '../../assets/locales/en';

function buildCompleted(date: string, feeCentavos = 80_000) {
  return buildAppointment({
    status: 'completed',
    startsAt: `${date}T16:00:00Z`,
    feeCentavos,
  });
}

async function openIncome(
  account: Partial<FakeAccount> = {
    appointments: [buildCompleted('2027-02-03')],
  },
) {
  const environment = await renderApp({account});
  await openScreen('Home', {screen: 'Income'});
  await screen.findByText('February 2027');
  return environment;
}

async function expectTotal(amount: string) {
  expect(await screen.findByRole('heading', {name: amount})).toBeVisible();
}

describe('figures', () => {
  it('acceptance check 9: shows the total, count and average of this month', async () => {
    await openIncome({
      appointments: [50_000, 75_050, 0].map(fee =>
        buildCompleted('2027-02-03', fee),
      ),
    });

    await expectTotal('$1,250.50');
    expect(screen.getByLabelText('3 completed appointments')).toBeVisible();
    expect(screen.getByLabelText('$416.83 average fee')).toBeVisible();
  });

  it('shows $0.00 without completed appointments', async () => {
    await openIncome({});

    await expectTotal('$0.00');
    expect(screen.getByText('No completed appointments')).toBeVisible();
  });

  it.each([
    ['Last month', 'January 2027', '$500.00'],
    ['Year to date', '2027 so far', '$1,300.00'],
  ])('switches to %s', async (name, rangeLabel, total) => {
    await openIncome({
      appointments: [
        buildCompleted('2027-02-03'),
        buildCompleted('2027-01-20', 50_000),
      ],
    });

    await userEvent.press(screen.getByRole('tab', {name}));

    await expectTotal(total);
    expect(screen.getByText(rangeLabel)).toBeVisible();
  });

  it('opens a listed appointment', async () => {
    await openIncome();

    await pressButton(/Rosa Elena Castañeda/);

    expect(await screen.findByText('History')).toBeVisible();
  });
});

describe('other months', () => {
  it("opens a bar's month", async () => {
    await openIncome({appointments: [buildCompleted('2026-11-10')]});

    await pressButton('800 Nov, pesos');

    await expectTotal('$800.00');
  });

  it('opens a month of an earlier year', async () => {
    await openIncome({appointments: [buildCompleted('2026-03-10')]});
    await pressButton('Open another month');
    await pressButton('Previous year');

    await pressButton('March 2026');

    await expectTotal('$800.00');
  });

  it('steps back across the new year', async () => {
    await openIncome({appointments: [buildCompleted('2026-12-10')]});
    await openScreen('IncomeMonth', {month: '2027-01'});

    await pressButton('Previous month');

    await expectTotal('$800.00');
  });

  it('offers no month after the current one', async () => {
    await openIncome();

    await openScreen('IncomeMonth', {month: '2027-02'});

    expect(
      await screen.findByRole('button', {name: 'Next month'}),
    ).toBeDisabled();
  });
});

describe('collected and owed', () => {
  it("lists the period's payments behind the collected amount", async () => {
    await openIncome({
      payments: [
        buildPayment({paidOn: '2027-02-05'}),
        buildPayment({paidOn: '2027-01-29'}),
      ],
    });

    await pressButton(/^Collected.+\$300\.00/);

    expect(
      await screen.findByRole('button', {name: /Rosa Elena/}),
    ).toHaveTextContent(/Feb 5 · Transfer/);
  });

  it('lists who owes', async () => {
    const appointment = buildCompleted('2027-01-20');
    await openIncome({
      appointments: [appointment],
      unpaidAppointmentIds: [appointment.id],
    });

    await pressButton(/^Owed.+\$800\.00/);

    expect(
      await screen.findByRole('button', {name: /Rosa Elena/}),
    ).toHaveTextContent(/Appointment on January 20/);
  });
});

describe('export', () => {
  it("shares the period's CSV under a name with its dates", async () => {
    const {adapters} = await openIncome();

    await pressButton('Export');

    expect(adapters.shareSheet.sharedFiles).toMatchObject([
      {fileName: 'income_2027-02-01_2027-02-28.csv', mimeType: 'text/csv'},
    ]);
  });

  it('keeps the byte order mark', async () => {
    const {adapters} = await openIncome();

    await pressButton('Export');

    const [{content}] = adapters.shareSheet.sharedFiles;
    expect([...new Uint8Array(content, 0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('reports a failed download', async () => {
    const {api} = await openIncome();
    api.failNext('GET /income/export', 'server_error');

    await pressButton('Export');

    expect(await screen.findByText(en.errors.server_error)).toBeOnTheScreen();
  });

  it('is disabled when offline', async () => {
    const {adapters} = await openIncome();

    await act(() => adapters.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
  });
});
