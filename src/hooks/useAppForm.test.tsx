import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pressButton} from '../../dev/jest/pressButton';
import {advanceTime, openScreen, renderApp} from '../../dev/jest/renderApp';

async function fillNewClient(fullName = 'Teresa Quiñones') {
  const environment = await renderApp();
  await openScreen('ClientList');
  await pressButton('New client');
  await userEvent.paste(await screen.findByLabelText('Full name'), fullName);
  return environment;
}

it('ignores the return key when offline', async () => {
  const {adapters} = await fillNewClient();
  await act(() => adapters.networkMonitor.setConnected(false));

  await fireEvent(screen.getByLabelText('City (optional)'), 'submitEditing');
  await advanceTime(1_000);

  expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen();
});

it('says that the record exists when an earlier attempt created it', async () => {
  const {api} = await fillNewClient();
  api.failNext('POST /clients', {
    code: 'validation_failed',
    fieldErrors: [{field: 'id', code: 'already_exists'}],
  });

  await pressButton('Add client');

  expect(await screen.findByText(/first attempt was saved/)).toBeOnTheScreen();
});

it('announces a failed submission to screen readers', async () => {
  const {api} = await fillNewClient();
  api.failNext('POST /clients', 'rate_limited');

  await pressButton('Add client');

  await screen.findByText(/Too many attempts/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Too many attempts. Wait a few minutes.',
  );
});

it('announces invalid fields to screen readers', async () => {
  await fillNewClient(' ');

  await pressButton('Add client');

  await screen.findByText('This field is required');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Review the marked fields',
  );
});
