import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildAppointment} from '../../dev/fake-api/records/appointments';
import {lawyerRoutes, type RouteName} from '../../dev/fake-api/routes';
import type {FakeEnvironment} from '../../dev/fakeEnvironment';
import {
  advanceTime,
  closeApp,
  launchApp,
  renderApp,
} from '../../dev/jest/renderApp';
import {submitSignIn} from '../../dev/jest/signIn';

/** Holds every response. The returned function answers the held ones: one round trip. */
function delayAllResponses({api}: FakeEnvironment): () => Promise<void> {
  const delayRoutes = () =>
    (Object.keys(lawyerRoutes) as RouteName[]).map(api.delayResponses);
  let releaseFunctions = delayRoutes();

  return async () => {
    await act(() => {
      releaseFunctions.forEach(release => release());
      releaseFunctions = delayRoutes();
    });
    await advanceTime(0);
  };
}

it('shows the cached list on a warm start before any response arrives', async () => {
  const appointment = buildAppointment();
  const environment = await renderApp({account: {appointments: [appointment]}});
  await closeApp();
  delayAllResponses(environment);

  await launchApp(environment);

  expect(screen.getByText(appointment.client.fullName)).toBeOnTheScreen();
});

it('shows the list two sequential round trips after the login', async () => {
  const appointment = buildAppointment();
  const environment = await renderApp({
    account: {appointments: [appointment]},
    isSignedIn: false,
  });
  const completeRoundTrip = delayAllResponses(environment);
  await submitSignIn(
    environment.account.profile.email,
    environment.account.password,
  );

  await completeRoundTrip();
  await completeRoundTrip();

  expect(screen.getByText(appointment.client.fullName)).toBeOnTheScreen();
});

it('mounts a bounded number of rows when 2,000 appointments are loaded', async () => {
  const appointments = Array.from({length: 2000}, () => buildAppointment());
  const {api} = await renderApp({account: {appointments}});
  const list = await screen.findByTestId('appointment-list');

  for (
    let loadedCount = 50;
    loadedCount < appointments.length;
    loadedCount += 50
  ) {
    await fireEvent(list, 'endReached');
    await advanceTime(0);
  }

  expect(api.getRequests('GET /appointments').at(-1)?.query).toMatchObject({
    cursor: '1950',
  });
  expect(
    screen.getAllByText(appointments[0].client.fullName).length,
  ).toBeLessThan(100);
});
