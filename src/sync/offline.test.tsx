import {act, screen, waitFor} from '@testing-library/react-native';
import {
  buildAppointment,
  buildAppointmentClient,
} from '../../dev/fake-api/records/appointments';
import {buildSlot} from '../../dev/fake-api/records/calendar';
import {pressButton} from '../../dev/jest/pressButton';
import {
  advanceTime,
  closeApp,
  launchApp,
  openScreen,
  renderApp,
} from '../../dev/jest/renderApp';
import {submitSignOut} from '../../dev/jest/signIn';
import {swipeRow} from '../../dev/jest/swipeRow';
import {SYNC_DELAY_MS} from './usePracticeSync';

const OFFLINE_TITLE = "You're offline";
const CLIENT_NAME = 'Rosa Elena Castañeda';
const NEW_CLIENT_NAME = 'Ximena Olvera Paz';

function buildClientAppointment(fullName: string) {
  return buildAppointment({client: buildAppointmentClient({fullName})});
}

async function renderLoadedList() {
  const appointment = buildClientAppointment(CLIENT_NAME);
  const environment = await renderApp({account: {appointments: [appointment]}});
  await screen.findByText(CLIENT_NAME);
  return {...environment, appointment};
}

describe('going offline', () => {
  it('acceptance check 10: the bar shows, the list stays and its actions are disabled', async () => {
    const {adapters, appointment} = await renderLoadedList();

    await act(() => adapters.networkMonitor.setConnected(false));

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(CLIENT_NAME)).toBeOnTheScreen();
    await swipeRow(`appointment-${appointment.id}`, 'left');
    expect(
      screen.queryByRole('button', {name: 'Cancel'}),
    ).not.toBeOnTheScreen();
    await openScreen('AppointmentDetail', {appointmentId: appointment.id});
    for (const name of ['Mark completed', 'Cancel', 'Propose reschedule']) {
      expect(await screen.findByRole('button', {name})).toBeDisabled();
    }
  });

  it('treats a timeout as offline', async () => {
    const {api, pushChannel} = await renderLoadedList();
    api.failAlways('GET /appointments', 'timeout');

    await act(() => pushChannel.emitMessage({type: 'resync'}));

    expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(CLIENT_NAME)).toBeOnTheScreen();
  });

  it('shows the list and its age after a timeout and an offline restart 72 hours later', async () => {
    const environment = await renderLoadedList();
    environment.api.failAlways('GET /appointments', 'timeout');
    await act(() => environment.pushChannel.emitMessage({type: 'resync'}));
    await closeApp();

    jest.setSystemTime(new Date('2027-02-11T14:00:00Z'));
    environment.adapters.networkMonitor.setConnected(false);
    await launchApp(environment);

    expect(screen.getByText(CLIENT_NAME)).toBeOnTheScreen();
    expect(
      screen.getByText(/Updated Monday, February 8, 08:00/),
    ).toBeOnTheScreen();
  });

  it("opens an upcoming appointment's history that was never viewed", async () => {
    const {adapters, appointment} = await renderLoadedList();
    await advanceTime(SYNC_DELAY_MS);
    await act(() => adapters.networkMonitor.setConnected(false));

    await openScreen('AppointmentDetail', {appointmentId: appointment.id});

    expect(
      await screen.findByText('Booked through the directory'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Availability', '12:00'],
    ['Income', 'February 2027'],
  ] as const)('opens the %s tab that was never viewed', async (tab, text) => {
    const {adapters} = await renderApp({
      account: {slots: [buildSlot({startsAt: '2027-02-09T18:00:00Z'})]},
    });
    await advanceTime(SYNC_DELAY_MS);
    await act(() => adapters.networkMonitor.setConnected(false));

    await openScreen('Home', {screen: tab});

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('does not prefetch an unchanged appointment again', async () => {
    const {api, pushChannel} = await renderLoadedList();
    await advanceTime(SYNC_DELAY_MS);

    await act(() => pushChannel.emitMessage({type: 'resync'}));
    await advanceTime(SYNC_DELAY_MS);

    expect(api.getRequests('GET /appointments/{id}')).toHaveLength(1);
  });
});

describe('recovery', () => {
  async function renderAfterTimeout() {
    const environment = await renderLoadedList();
    environment.api.failNext('GET /appointments', 'timeout');
    environment.account.appointments.push(
      buildClientAppointment(NEW_CLIENT_NAME),
    );
    await act(() => environment.pushChannel.emitMessage({type: 'resync'}));
    await screen.findByText(OFFLINE_TITLE);
    return environment;
  }

  async function expectRefreshedListWithoutBar() {
    expect(await screen.findByText(NEW_CLIENT_NAME)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByText(OFFLINE_TITLE)).not.toBeOnTheScreen(),
    );
  }

  it('refetches when the network returns', async () => {
    const {account, adapters} = await renderLoadedList();
    await act(() => adapters.networkMonitor.setConnected(false));
    account.appointments.push(buildClientAppointment(NEW_CLIENT_NAME));

    await act(() => adapters.networkMonitor.setConnected(true));

    await expectRefreshedListWithoutBar();
  });

  it('refetches by itself once the server answers again', async () => {
    await renderAfterTimeout();

    await advanceTime(5_000);

    await expectRefreshedListWithoutBar();
  });

  it('refetches at once on "Reconnect"', async () => {
    await renderAfterTimeout();

    await pressButton('Reconnect');

    await expectRefreshedListWithoutBar();
  });

  it('reconnects the push channel, whose socket may have died unnoticed', async () => {
    const {pushChannel} = await renderAfterTimeout();
    const register = jest.spyOn(pushChannel, 'register');

    await advanceTime(5_000);

    expect(register).toHaveBeenCalledTimes(1);
  });

  it('ends a session on the server that was signed out offline', async () => {
    const {api, adapters} = await renderApp();
    const tokens = await adapters.tokenStore.loadTokens();
    await act(() => adapters.networkMonitor.setConnected(false));
    await submitSignOut();

    await act(() => adapters.networkMonitor.setConnected(true));
    await advanceTime(0);

    expect(() =>
      api.sessions.findSession(
        ({refreshToken}) => refreshToken === tokens?.refreshToken,
      ),
    ).toThrow();
  });

  it('refetches when the app returns to the foreground', async () => {
    const {account, adapters} = await renderLoadedList();
    await act(() => adapters.appStateMonitor.setVisibility('background'));
    account.appointments.push(buildClientAppointment(NEW_CLIENT_NAME));

    await act(() => adapters.appStateMonitor.setVisibility('active'));

    await expectRefreshedListWithoutBar();
  });

  it("shows a booking made while the list's first response was in transit", async () => {
    let releaseList = () => {};
    const {account, pushChannel} = await renderApp({
      prepare: ({api}) => {
        releaseList = api.delayResponses('GET /appointments');
      },
    });
    account.appointments.push(buildClientAppointment(NEW_CLIENT_NAME));
    await act(() => pushChannel.emitMessage({type: 'resync'}));

    await act(releaseList);

    await expectRefreshedListWithoutBar();
  });
});
