import {act, screen} from '@testing-library/react-native';
import {buildBlock} from '../../../dev/fake-api/records/calendar';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openBlocks(blocks = [buildBlock()]) {
  const environment = await renderApp({account: {blocks}});
  await openScreen('BlockList');
  return environment;
}

async function openBlockSheet() {
  const environment = await openBlocks();
  await pressButton(/February 9/);
  await screen.findByRole('button', {name: 'Remove block', disabled: false});
  return environment;
}

it('shows the empty state', async () => {
  await openBlocks([]);

  expect(await screen.findByText('No upcoming blocks')).toBeVisible();
});

it.each([
  ['09T16:00', '09T18:00', 'Tuesday, February 9', '10:00 – 12:00'],
  ['09T06:00', '10T06:00', 'Tuesday, February 9', 'All day'],
  ['09T16:00', '10T06:00', 'Tuesday, February 9', 'From 10:00 on'],
  ['09T06:00', '12T06:00', 'Tue, Feb 9 – Thu, Feb 11', 'All day'],
  [
    '09T22:00',
    '10T18:00',
    'Tue, Feb 9 – Wed, Feb 10',
    'Starts 16:00, ends 12:00',
  ],
])('describes a block from %sZ to %sZ', async (start, end, dates, times) => {
  await openBlocks([
    buildBlock({
      startsAt: `2027-02-${start}:00Z`,
      endsAt: `2027-02-${end}:00Z`,
    }),
  ]);

  expect(await screen.findByText(dates)).toBeVisible();
  expect(screen.getByText(times)).toBeVisible();
});

it('opens a listed block before its own request is answered', async () => {
  const {api} = await openBlocks();
  api.delayResponses('GET /blocks/{id}');

  await pressButton(/February 9/);

  expect(
    await screen.findByRole('button', {name: 'Remove block'}),
  ).toBeEnabled();
});

it('removes a block', async () => {
  await openBlockSheet();

  await pressButton('Remove block');

  expect(await screen.findByText('No upcoming blocks')).toBeVisible();
});

it('shows a failed removal inside the sheet', async () => {
  const {api} = await openBlockSheet();
  api.failNext('DELETE /blocks/{id}', 'server_error');

  await pressButton('Remove block');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

it('disables the removal when offline', async () => {
  const {adapters} = await openBlockSheet();

  await act(() => adapters.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', {name: 'Remove block'})).toBeDisabled();
});
