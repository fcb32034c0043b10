import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {renderAppWithCase} from '../../../dev/jest/openCase';
import {pressButton} from '../../../dev/jest/pressButton';
import {renderApp} from '../../../dev/jest/renderApp';

async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', {name}));
}

async function openCaseList() {
  const environment = await renderAppWithCase({
    caseFile: {
      title: 'Pensión alimenticia',
      docketNumber: '318/2026',
      client: buildClient({fullName: 'José Ángel Muñoz'}),
    },
    appointments: [{startsAt: '2027-02-09T16:00:00Z'}],
    otherCases: [
      buildCase({title: 'Cobro de pagaré'}),
      buildCase({title: 'Renta de local', status: 'closed'}),
    ],
  });
  await openTab('Cases');
  await screen.findByText('Cobro de pagaré');
  return environment;
}

/** `searchText` must not match "Cobro de pagaré", whose removal signals the result. */
async function searchCases(searchText: string) {
  await userEvent.paste(screen.getByRole('searchbox'), searchText);
  await waitFor(() =>
    expect(screen.queryByText('Cobro de pagaré')).not.toBeOnTheScreen(),
  );
}

it('acceptance check 3: a new lawyer sees each empty state and $0.00', async () => {
  await renderApp();
  expect(await screen.findByText('No pending appointments')).toBeOnTheScreen();

  await openTab('Cases');
  expect(
    await screen.findByText('Cases appear after your first appointment'),
  ).toBeOnTheScreen();

  await openTab('Income');
  expect(
    await screen.findByText('No completed appointments'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: '$0.00'})).toBeOnTheScreen();
});

it("shows a case's status, client and next appointment", async () => {
  await openCaseList();

  expect(
    screen.getByRole('button', {name: /Pensión alimenticia/}),
  ).toHaveTextContent(
    /Open.*José Ángel Muñoz.*Next appointment: tomorrow, 10:00/,
  );
});

it('points to the closed cases when none is open', async () => {
  await renderAppWithCase({caseFile: {status: 'closed'}});

  await openTab('Cases');

  expect(
    await screen.findByText('Your earlier cases are under Closed.'),
  ).toBeOnTheScreen();
});

it('counts the open cases in the header', async () => {
  await openCaseList();

  expect(screen.getByText('2 open')).toBeOnTheScreen();
});

it('filters by status', async () => {
  await openCaseList();

  await userEvent.press(screen.getByRole('radio', {name: 'Closed'}));

  expect(await screen.findByText('Renta de local')).toBeOnTheScreen();
  expect(screen.queryByText('Cobro de pagaré')).not.toBeOnTheScreen();
});

it('sends the trimmed search text to the server', async () => {
  const {api} = await openCaseList();

  await searchCases(' munoz pension ');

  expect(api.getRequests('GET /cases').at(-1)?.query).toMatchObject({
    query: 'munoz pension',
    status: 'open',
  });
  expect(screen.getByText('Pensión alimenticia')).toBeOnTheScreen();
});

it('offers to search the closed cases when no open case matches', async () => {
  await openCaseList();
  await searchCases('renta');

  await pressButton('Search all cases');

  expect(await screen.findByText('Renta de local')).toBeOnTheScreen();
});

it('keeps the status filter when a list fails to load', async () => {
  const {api} = await openCaseList();
  api.failAlways('GET /cases', 'server_error');

  await userEvent.press(screen.getByRole('radio', {name: 'Closed'}));

  expect(
    await screen.findByText("We couldn't load your cases"),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Open'})).toBeEnabled();
});

describe('offline', () => {
  beforeEach(async () => {
    const {adapters} = await openCaseList();
    await act(() => adapters.networkMonitor.setConnected(false));
  });

  it.each(['munoz PENSION', '318/2026'])(
    'finds a cached case by %j',
    async searchText => {
      await searchCases(searchText);

      expect(screen.getByText('Pensión alimenticia')).toBeOnTheScreen();
    },
  );

  it('disables New case', () => {
    expect(screen.getByRole('button', {name: 'New case'})).toBeDisabled();
  });
});
