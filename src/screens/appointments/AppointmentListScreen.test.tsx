import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import type {TestInstance} from 'test-renderer';
import {
  buildAppointment,
  buildAppointmentClient,
  buildProposal,
} from '../../../dev/fake-api/records/appointments';
import {renderApp} from '../../../dev/jest/renderApp';
import type {AppointmentDetail} from '../../api/generated/client';
import * as appointmentCardModule from '../../components/AppointmentCard';
import {addMinutes} from '../../utils/dates';

const ROSA_ROW = {name: /Rosa Elena Castañeda/};

function buildHourlyAppointments(count: number): AppointmentDetail[] {
  return Array.from({length: count}, (_, index) =>
    buildAppointment({
      startsAt: addMinutes('2027-02-09T16:00:00Z', index * 60),
      client: buildAppointmentClient({fullName: `Client ${index}`}),
    }),
  );
}

async function loadAllPages(list: TestInstance, lastClientName: string) {
  while (
    list.props.data.at(-1).appointment.client.fullName !== lastClientName
  ) {
    await fireEvent(list, 'endReached');
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

/** Reports the layout of an 800 pt viewport over 100 pt rows, which Jest does not compute. */
async function scrollToOffset(list: TestInstance, y: number) {
  const viewport = {width: 390, height: 800};
  const contentSize = {width: 390, height: list.props.data.length * 100};
  await fireEvent(screen.getByText('Tomorrow'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 100}},
  });
  await userEvent.scrollTo(list, {y, contentSize, layoutMeasurement: viewport});
  for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

afterEach(() => jest.restoreAllMocks());

it('shows the time, length, client, mode and fee of an appointment', async () => {
  await renderApp({
    account: {
      appointments: [buildAppointment({mode: 'video', feeCentavos: 125_050})],
    },
  });

  expect(await screen.findByRole('button', ROSA_ROW)).toHaveTextContent(
    /10:00.*60 min.*Video.*\$1,250\.50/,
  );
});

it('groups pending appointments by day, after the overdue ones', async () => {
  const starts = [
    '2027-02-11T16:00:00Z',
    '2027-02-09T05:00:00Z',
    '2027-02-09T16:00:00Z',
    '2027-02-07T16:00:00Z',
  ];
  await renderApp({
    account: {
      appointments: starts.map(startsAt => buildAppointment({startsAt})),
    },
  });
  await screen.findAllByRole('button', ROSA_ROW);

  const headings = screen
    .getAllByRole('heading')
    .flatMap(heading => heading.children);

  expect(headings).toEqual([
    'Appointments',
    'Overdue',
    'Today',
    'Tomorrow',
    'Thursday',
  ]);
});

it("summarizes today's appointments in the header", async () => {
  const starts = ['2027-02-08T16:00:00Z', '2027-02-08T18:00:00Z'];
  await renderApp({
    account: {
      appointments: starts.map(startsAt => buildAppointment({startsAt})),
    },
  });

  expect(await screen.findByText('2 today · next at 10:00')).toBeOnTheScreen();
});

it('counts down to an imminent appointment as time passes', async () => {
  await renderApp({
    account: {
      appointments: [buildAppointment({startsAt: '2027-02-08T14:20:00Z'})],
    },
  });
  await screen.findByText('In 20 min');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('In 19 min')).toBeOnTheScreen();
});

it('tags an appointment whose proposal awaits the client', async () => {
  await renderApp({
    account: {appointments: [buildAppointment({proposal: buildProposal()})]},
  });

  expect(await screen.findByRole('button', ROSA_ROW)).toHaveTextContent(
    /Awaiting client/,
  );
});

it.each([
  ['Pending', 'No pending appointments'],
  ['Completed', 'No completed appointments'],
  ['Canceled', 'No canceled appointments'],
])('has an empty state in %s', async (segment, expected) => {
  await renderApp();

  await userEvent.press(await screen.findByRole('tab', {name: segment}));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('leads a lawyer without hours to the schedule settings', async () => {
  await renderApp();

  await userEvent.press(
    await screen.findByRole('button', {name: 'Set my hours'}),
  );

  expect(await screen.findByRole('switch', {name: /Monday/})).toBeOnTheScreen();
});

it('shows a skeleton while the first page loads', async () => {
  await renderApp({
    prepare: ({api}) => api.delayResponses('GET /appointments'),
  });
  await screen.findByRole('tab', {name: 'Pending'});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('loads the list on retry after a server error', async () => {
  await renderApp({
    account: {appointments: [buildAppointment()]},
    prepare: ({api}) => api.failNext('GET /appointments', 'server_error'),
  });

  await userEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('button', ROSA_ROW)).toBeOnTheScreen();
});

it('shows a new appointment after a pull to refresh', async () => {
  const {account} = await renderApp();
  const list = await screen.findByTestId('appointment-list');
  account.appointments.push(buildAppointment());

  await act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('button', ROSA_ROW)).toBeOnTheScreen();
});

it('requests the next page at the end of the list', async () => {
  const {api} = await renderApp({
    account: {appointments: buildHourlyAppointments(51)},
  });

  await fireEvent(await screen.findByTestId('appointment-list'), 'endReached');

  expect(api.getRequests('GET /appointments').at(-1)?.query).toMatchObject({
    cursor: '50',
  });
});

it('mounts a bounded number of rows when scrolled into a list of 2,000', async () => {
  await renderApp({account: {appointments: buildHourlyAppointments(2000)}});
  const list = await screen.findByTestId('appointment-list');
  await loadAllPages(list, 'Client 1999');

  await scrollToOffset(list, 100_000);

  const rowNumbers = screen
    .getAllByText(/^Client \d+$/)
    .map(text => Number(String(text.children[0]).split(' ')[1]));
  expect(Math.max(...rowNumbers)).toBeGreaterThan(500);
  expect(rowNumbers.length).toBeLessThan(100);
});

it('renders only the new row when a booking arrives ahead of the others', async () => {
  const renderCard = jest.spyOn(appointmentCardModule, 'AppointmentCard');
  const {account, pushChannel} = await renderApp({
    account: {appointments: buildHourlyAppointments(5)},
  });
  await screen.findByText('Client 4');
  const booking = buildAppointment({startsAt: '2027-02-09T15:00:00Z'});
  account.appointments.push(booking);
  renderCard.mockClear();

  await act(() => pushChannel.emitMessage({type: 'resync'}));
  await screen.findByRole('button', ROSA_ROW);

  expect(
    renderCard.mock.calls.map(([{appointment}]) => appointment.id),
  ).toEqual([booking.id]);
});
