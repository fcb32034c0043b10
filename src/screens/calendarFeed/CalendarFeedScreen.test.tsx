import {act, screen, userEvent} from '@testing-library/react-native';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

const NAMES_SWITCH = {name: 'Include client names'};

async function createFeedLink() {
  const environment = await renderApp({
    prepare: ({adapters}) => {
      adapters.device.platform = 'ios';
    },
  });
  await openScreen('CalendarFeed');
  await pressButton('Create my link');
  await screen.findByText('Your private link');
  return environment;
}

it('creates the link without client names', async () => {
  const {account} = await createFeedLink();

  expect(account.calendarFeed).toMatchObject({
    isEnabled: true,
    includesClientNames: false,
  });
});

it('shares the link', async () => {
  const {adapters, account} = await createFeedLink();

  await pressButton('Copy or share');

  expect(adapters.shareSheet.sharedTexts).toEqual([account.calendarFeed.url]);
});

it('subscribes an iPhone through a webcal link', async () => {
  const {adapters} = await createFeedLink();

  await pressButton(/^Apple Calendar/);

  expect(adapters.links.openedUrls).toEqual([
    expect.stringMatching(/^webcal:\/\/api\.example\.com\/.+\.ics$/),
  ]);
});

it('turns client names on', async () => {
  const {account} = await createFeedLink();

  await userEvent.press(screen.getByRole('switch', NAMES_SWITCH));

  expect(account.calendarFeed.includesClientNames).toBe(true);
});

it('revokes the link after a confirmation', async () => {
  const {account} = await createFeedLink();
  await pressButton('Turn off the link');

  await pressButton('Yes, turn it off');

  await screen.findByText('Create my link');
  expect(account.calendarFeed.url).toBeNull();
});

it('disables every change when offline', async () => {
  const {adapters} = await createFeedLink();

  await act(() => adapters.networkMonitor.setConnected(false));

  expect(screen.getByRole('switch', NAMES_SWITCH)).toBeDisabled();
  expect(
    screen.getByRole('button', {name: 'Turn off the link'}),
  ).toBeDisabled();
});
