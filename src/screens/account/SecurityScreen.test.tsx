import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openSecurity() {
  const environment = await renderApp();
  await openScreen('Security');
  return environment;
}

it('shares the data export as a dated JSON file', async () => {
  const {adapters} = await openSecurity();

  await pressButton(/Download my data/);

  await waitFor(() =>
    expect(adapters.shareSheet.sharedFiles).toMatchObject([
      {fileName: 'foja-2027-02-08.json', mimeType: 'application/json'},
    ]),
  );
});

it('shares nothing when the export fails', async () => {
  const {adapters, api} = await openSecurity();
  api.failNext('GET /me/export', 'server_error');

  await pressButton(/Download my data/);

  expect(await screen.findByText(/problem is on our side/)).toBeOnTheScreen();
  expect(adapters.shareSheet.sharedFiles).toEqual([]);
});

it("opens the privacy notice in the app's language", async () => {
  const {adapters} = await openSecurity();

  await userEvent.press(screen.getByRole('link', {name: /Privacy notice/}));

  expect(adapters.links.openedUrls).toEqual([
    `${adapters.apiBaseUrl}/privacy?locale=en`,
  ]);
});
