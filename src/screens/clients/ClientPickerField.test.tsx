import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function searchClients(searchText: string) {
  const client = buildClient({
    fullName: 'José Ángel Muñoz',
    phone: '+525655500142',
  });
  const environment = await renderApp({
    account: {
      clients: [client, buildClient({fullName: 'Pablo Zúñiga', phone: null})],
      cases: [buildCase({client, opposingParty: 'Irene Solís'})],
    },
  });
  await openScreen('NewAppointment');
  await screen.findByText('Pablo Zúñiga');
  await userEvent.paste(screen.getByRole('searchbox'), searchText);
  return environment;
}

async function startNewClient(fullName: string, phone: string) {
  const environment = await searchClients(fullName);
  await pressButton('New client');
  await userEvent.paste(await screen.findByLabelText('Phone'), phone);
  return environment;
}

it('filters the clients by the search text', async () => {
  await searchClients('munoz');

  await waitFor(() =>
    expect(screen.queryByText('Pablo Zúñiga')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('José Ángel Muñoz')).toBeOnTheScreen();
});

it.each([
  ['Teresa Quiñones', 'Full name'],
  ['(33) 5550-0199', 'Phone'],
])(
  'prefills the search for %j as the %s of a new client',
  async (searchText, label) => {
    await searchClients(searchText);

    await pressButton('New client');

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(searchText);
  },
);

it('selects the client that it creates', async () => {
  await startNewClient('Teresa Quiñones', '33 5550 0199');

  await pressButton('Add client');

  expect(
    await screen.findByRole('button', {name: 'Client: Teresa Quiñones'}),
  ).toBeOnTheScreen();
});

it('suggests the existing client who has the typed phone', async () => {
  await startNewClient('Pepe', '(56) 5550-0142');

  await pressButton('Choose this client');

  expect(
    await screen.findByRole('button', {name: 'Client: José Ángel Muñoz'}),
  ).toBeOnTheScreen();
});

it('creates a separate client when the suggestion is ignored', async () => {
  const {account} = await startNewClient('Lucía Muñoz', '(56) 5550-0142');
  await screen.findByText('José Ángel Muñoz already has this phone.');

  await pressButton('Add client');

  await screen.findByRole('button', {name: 'Client: Lucía Muñoz'});
  expect(account.clients).toHaveLength(3);
});

it("warns when the new client is a case's opposing party", async () => {
  await startNewClient('Irene Solís', '');

  expect(
    await screen.findByText(
      /Irene Solís is the party opposing José Ángel Muñoz/,
    ),
  ).toBeOnTheScreen();
});
