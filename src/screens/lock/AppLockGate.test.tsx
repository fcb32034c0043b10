import {act, screen, userEvent} from '@testing-library/react-native';
import type {FakeEnvironment} from '../../../dev/fakeEnvironment';
import {pressButton} from '../../../dev/jest/pressButton';
import {
  closeApp,
  launchApp,
  openScreen,
  renderApp,
} from '../../../dev/jest/renderApp';

function findLockSwitch() {
  return screen.findByRole('switch', {name: 'Lock with your fingerprint'});
}

/** Turns the lock on, then makes further biometric prompts fail. */
async function enableLock() {
  const environment = await renderApp();
  await openScreen('Security');
  await userEvent.press(await findLockSwitch());
  environment.adapters.biometrics.setAuthenticationResult(false);
  return environment;
}

async function leaveApp({adapters}: FakeEnvironment, durationMs: number) {
  await act(() => adapters.appStateMonitor.setVisibility('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => adapters.appStateMonitor.setVisibility('active'));
}

describe('setting', () => {
  it('stays on when turning it off is not authenticated', async () => {
    await enableLock();

    await userEvent.press(await findLockSwitch());

    expect(await findLockSwitch()).toBeChecked();
  });

  it('is disabled on a phone without biometry', async () => {
    await renderApp({
      prepare: ({adapters}) => adapters.biometrics.setBiometryType(null),
    });

    await openScreen('Security');

    expect(
      await screen.findByText(/First set up a fingerprint/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it('never prompts while it is off', async () => {
    const environment = await renderApp();

    await leaveApp(environment, 3_600_000);

    expect(environment.adapters.biometrics.shownPrompts).toEqual([]);
  });
});

it('is locked after a restart', async () => {
  const environment = await enableLock();
  await closeApp();

  await launchApp(environment);

  expect(screen.getByText('Foja is locked')).toBeOnTheScreen();
});

it('is off for the next sign-in', async () => {
  const environment = await enableLock();
  const {password, profile} = environment.account;
  await leaveApp(environment, 60_000);
  await pressButton('Sign in with password');

  await userEvent.paste(await screen.findByLabelText('Email'), profile.email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');

  expect(await screen.findByRole('tab', {name: 'Profile'})).toBeOnTheScreen();
});

it('is locked when its preference cannot be read', async () => {
  await renderApp({
    prepare: ({adapters}) => {
      adapters.biometrics.setAuthenticationResult(false);
      adapters.preferenceStorage.getItem = key =>
        key === 'isAppLockEnabled'
          ? Promise.reject(new Error('SQLITE_IOERR'))
          : Promise.resolve(null);
    },
  });

  expect(screen.getByText('Foja is locked')).toBeOnTheScreen();
});

it.each([60_000, -3_600_000])(
  'hides the screen after %d ms in the background',
  async durationMs => {
    const environment = await enableLock();

    await leaveApp(environment, durationMs);

    expect(screen.getByText('Foja is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Security and privacy')).toBeNull();
  },
);

it('stays unlocked after less than a minute in the background', async () => {
  const environment = await enableLock();

  await leaveApp(environment, 59_000);

  expect(screen.getByText('Security and privacy')).toBeOnTheScreen();
});

it('hides the screen in the app switcher', async () => {
  const {adapters} = await enableLock();

  await act(() => adapters.appStateMonitor.setVisibility('inactive'));

  expect(screen.queryByText('Security and privacy')).toBeNull();
});

it('keeps typed text across a lock', async () => {
  const environment = await enableLock();
  await openScreen('EditProfile');
  await userEvent.paste(screen.getByLabelText('Bio'), 'Litigante');
  await leaveApp(environment, 60_000);
  environment.adapters.biometrics.setAuthenticationResult(true);

  await pressButton('Unlock');

  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Litigante');
});

it('signs out when the lawyer chooses the password', async () => {
  const environment = await enableLock();
  await leaveApp(environment, 60_000);

  await pressButton('Sign in with password');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
  expect(await environment.adapters.tokenStore.loadTokens()).toBeNull();
});
