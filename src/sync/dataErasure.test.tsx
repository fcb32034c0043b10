import {act, screen, userEvent} from '@testing-library/react-native';
import {buildAccount} from '../../dev/fake-api/account';
import {
  buildAppointment,
  buildAppointmentClient,
} from '../../dev/fake-api/records/appointments';
import {buildProfile} from '../../dev/fake-api/records/profile';
import type {FakeEnvironment} from '../../dev/fakeEnvironment';
import {
  advanceTime,
  closeApp,
  launchApp,
  renderApp,
} from '../../dev/jest/renderApp';
import {submitSignIn, submitSignOut} from '../../dev/jest/signIn';
import {SYNC_DELAY_MS} from './usePracticeSync';

const CLIENT_NAME = 'Rosa Elena Castañeda';

function getPhoneData({adapters}: FakeEnvironment) {
  return {
    isClientShown:
      screen.queryByText(CLIENT_NAME, {includeHiddenElements: true}) !== null,
    isClientStored: [...adapters.cacheStorage.entries.values()]
      .join()
      .includes(CLIENT_NAME),
    reminderCount: adapters.localNotifier.scheduledNotifications.size,
  };
}

async function renderSyncedPhone() {
  const client = buildAppointmentClient({fullName: CLIENT_NAME});
  const environment = await renderApp({
    account: {appointments: [buildAppointment({client})]},
  });
  await advanceTime(SYNC_DELAY_MS);
  expect(getPhoneData(environment)).toEqual({
    isClientShown: true,
    isClientStored: true,
    reminderCount: 1,
  });
  return environment;
}

async function expectNoPracticeData(environment: FakeEnvironment) {
  await advanceTime(SYNC_DELAY_MS);
  expect(getPhoneData(environment)).toEqual({
    isClientShown: false,
    isClientStored: false,
    reminderCount: 0,
  });
}

describe('a session revoked from another phone', () => {
  it('erases the data at the next request', async () => {
    const environment = await renderSyncedPhone();
    environment.api.sessions.revokeSessions();

    await act(() =>
      environment.adapters.appStateMonitor.setVisibility('active'),
    );

    await screen.findByText(/your data was removed from this phone/);
    await expectNoPracticeData(environment);
  });

  it('erases the data at the next launch', async () => {
    const environment = await renderSyncedPhone();
    await closeApp();
    environment.api.sessions.revokeSessions();

    await launchApp(environment);

    await screen.findByRole('button', {name: 'Sign in'});
    await expectNoPracticeData(environment);
  });
});

describe('losing approval', () => {
  it('erases the data when the event arrives', async () => {
    const environment = await renderSyncedPhone();
    environment.account.profile.approvalStatus = 'rejected';

    await act(() => environment.pushChannel.emitMessage({type: 'resync'}));

    await screen.findByText('Your registration was rejected');
    await expectNoPracticeData(environment);
  });

  it('erases the data when a request is refused before any event arrives', async () => {
    const environment = await renderSyncedPhone();
    environment.account.profile.approvalStatus = 'pending';

    await userEvent.press(screen.getByRole('tab', {name: 'Completed'}));

    await screen.findByText(/pending review/);
    await expectNoPracticeData(environment);
  });
});

describe('signing out', () => {
  it('disconnects the push channel', async () => {
    const {pushChannel} = await renderSyncedPhone();
    expect(pushChannel.isRegistered()).toBe(true);

    await submitSignOut();

    expect(pushChannel.isRegistered()).toBe(false);
  });

  it('with a request in flight leaves nothing for the next lawyer, even after an offline restart', async () => {
    const environment = await renderSyncedPhone();
    const {api, adapters, pushChannel} = environment;
    const nextAccount = buildAccount({
      profile: buildProfile({email: 'bruno@example.com'}),
    });
    api.accounts.push(nextAccount);
    const releaseList = api.delayResponses('GET /appointments');
    await act(() => pushChannel.emitMessage({type: 'resync'}));

    await submitSignOut();
    await submitSignIn(nextAccount.profile.email, nextAccount.password);
    await act(releaseList);
    await screen.findByText('No pending appointments');
    await closeApp();
    adapters.networkMonitor.setConnected(false);
    await launchApp(environment);

    expect(screen.getByText('No pending appointments')).toBeOnTheScreen();
    await expectNoPracticeData(environment);
  });
});
