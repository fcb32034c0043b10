import {act, screen} from '@testing-library/react-native';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {renderAppWithCase, type CaseOptions} from '../../../dev/jest/openCase';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen} from '../../../dev/jest/renderApp';
import {replaceText} from '../../../dev/jest/replaceText';

async function openClient(options?: CaseOptions) {
  const environment = await renderAppWithCase(options);
  const {client} = environment.caseFile;
  await openScreen('ClientDetail', {clientId: client.id});
  await screen.findByText('Attendance');
  return {...environment, client};
}

it("lists the client's cases and appointments", async () => {
  await openClient({appointments: [{startsAt: '2027-02-09T16:00:00Z'}]});

  expect(screen.getByText('Despido injustificado')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
});

it('shows cases beyond the first ten on request', async () => {
  const client = buildClient();
  const otherCases = Array.from({length: 10}, (_, index) =>
    buildCase({client, title: `Cobro ${index + 1}`}),
  );
  await openClient({caseFile: {client}, otherCases});
  expect(screen.queryByText('Cobro 10')).not.toBeOnTheScreen();

  await pressButton('Show more (1)');

  expect(screen.getByText('Cobro 10')).toBeOnTheScreen();
});

it('counts no-shows and not ordinary cancellations', async () => {
  await openClient({
    appointments: [
      {status: 'canceled', cancellationType: 'no_show'},
      {status: 'canceled'},
    ],
  });

  expect(screen.getByText('1 no-show')).toBeOnTheScreen();
});

it('returns to the client after creating a case for them', async () => {
  await openClient();
  await pressButton('New case');
  await replaceText('Title', 'Testamento');

  await pressButton('Create case');

  expect(
    await screen.findByRole('button', {name: /Testamento/}),
  ).toBeOnTheScreen();
});

it("allows a stopped client's bookings again", async () => {
  const {client} = await openClient({
    caseFile: {client: buildClient({isBlocked: true})},
  });

  await pressButton('Allow their bookings');

  await screen.findByText('They can book again');
  expect(client.isBlocked).toBe(false);
  expect(
    screen.queryByText(/You stopped their bookings/),
  ).not.toBeOnTheScreen();
});

it('shows the edited phone', async () => {
  await openClient();
  await pressButton('Edit client');
  await replaceText('Phone', '(33) 5550-0199');

  await pressButton('Save changes');

  expect(await screen.findByText('33 5550 0199')).toBeOnTheScreen();
});

it("shows the server's refusal of a phone on its field", async () => {
  const {api} = await openClient();
  api.failNext('PATCH /clients/{id}', {
    code: 'validation_failed',
    fieldErrors: [{field: 'phone', code: 'invalid_phone'}],
  });
  await pressButton('Edit client');
  await replaceText('Phone', '5550');

  await pressButton('Save changes');

  expect(await screen.findByText(/Enter a 10-digit number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('5550');
});

it('disables every write when offline', async () => {
  const {adapters} = await openClient({
    caseFile: {client: buildClient({isBlocked: true})},
  });

  await act(() => adapters.networkMonitor.setConnected(false));

  for (const name of [
    'Edit client',
    'Allow their bookings',
    'New case',
    'New appointment',
  ]) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
});
