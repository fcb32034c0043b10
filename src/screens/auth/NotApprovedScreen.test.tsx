import {act, screen, userEvent} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import {pressButton} from '../../../dev/jest/pressButton';
import {closeApp, launchApp, renderApp} from '../../../dev/jest/renderApp';
import {submitSignIn} from '../../../dev/jest/signIn';

function renderPendingLawyer({isSignedIn = true} = {}) {
  return renderApp({
    isSignedIn,
    account: {profile: buildProfile({approvalStatus: 'pending'})},
  });
}

describe('NotApprovedScreen', () => {
  it('acceptance check 1: a pending lawyer sees "pending review" and no tabs', async () => {
    const {account} = await renderPendingLawyer({isSignedIn: false});

    await submitSignIn(account.profile.email, account.password);

    expect(await screen.findByText(/pending review/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  it("shows a rejected lawyer the moderator's reason", async () => {
    const rejectionReason = 'The licence belongs to <another> person & name.';
    await renderApp({
      account: {
        profile: buildProfile({approvalStatus: 'rejected', rejectionReason}),
      },
    });

    expect(
      await screen.findByText('Your registration was rejected'),
    ).toBeOnTheScreen();
    expect(screen.getByText(rejectionReason)).toBeOnTheScreen();
  });

  it('opens Home when an approval event arrives', async () => {
    const {account, pushChannel} = await renderPendingLawyer();
    await screen.findByText(/pending review/);

    account.profile.approvalStatus = 'approved';
    await act(() =>
      pushChannel.emitMessage({
        type: 'notification',
        notificationId: 'approval',
      }),
    );

    expect(
      await screen.findByText('No pending appointments'),
    ).toBeOnTheScreen();
  });

  it('opens Home when "Check again" finds the lawyer approved', async () => {
    const {account} = await renderPendingLawyer();
    const button = await screen.findByRole('button', {name: 'Check again'});

    account.profile.approvalStatus = 'approved';
    await userEvent.press(button);

    expect(
      await screen.findByText('No pending appointments'),
    ).toBeOnTheScreen();
  });

  it('says so when "Check again" finds no change', async () => {
    await renderPendingLawyer();

    await pressButton('Check again');

    expect(
      await screen.findByText('Nothing has changed yet'),
    ).toBeOnTheScreen();
  });

  it('uses the last known status on an offline launch', async () => {
    const environment = await renderPendingLawyer();
    await screen.findByText(/pending review/);
    await closeApp();

    environment.adapters.networkMonitor.setConnected(false);
    await launchApp(environment);

    expect(screen.getByText(/pending review/)).toBeOnTheScreen();
  });

  it('returns to Sign in on sign-out', async () => {
    await renderPendingLawyer();

    await pressButton('Sign out');

    expect(
      await screen.findByRole('button', {name: 'Sign in'}),
    ).toBeOnTheScreen();
  });
});
