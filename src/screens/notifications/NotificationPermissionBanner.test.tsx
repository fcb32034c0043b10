import {act, screen} from '@testing-library/react-native';
import {SETTINGS_URL} from '../../../dev/fake-adapters/links';
import {pressButton} from '../../../dev/jest/pressButton';
import {renderApp} from '../../../dev/jest/renderApp';

const BANNER_TEXT = /new appointments will show only on refresh/;

function renderWithDeniedPermission() {
  return renderApp({
    prepare: ({pushChannel}) => pushChannel.setPermissionState('denied'),
  });
}

describe('NotificationPermissionBanner', () => {
  it('appears on Home when the permission is denied', async () => {
    await renderWithDeniedPermission();

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it("opens the phone's settings", async () => {
    const {adapters} = await renderWithDeniedPermission();

    await pressButton('Open Settings');

    expect(adapters.links.openedUrls).toEqual([SETTINGS_URL]);
  });

  it('disappears when the lawyer returns with the permission granted', async () => {
    const {adapters, pushChannel} = await renderWithDeniedPermission();
    await screen.findByText(BANNER_TEXT);

    pushChannel.setPermissionState('granted');
    await act(() => adapters.appStateMonitor.setVisibility('active'));

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});
