import {act, screen, userEvent} from '@testing-library/react-native';
import {generateId} from '../../../dev/fake-api/ids';
import {
  buildAppointment,
  buildHistoryEntry,
  buildProposal,
} from '../../../dev/fake-api/records/appointments';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

const YESTERDAY_START = '2027-02-07T16:00:00Z';

it.each([
  'Rosa Elena Castañeda',
  '56 5550 0142 · Ciudad de México',
  '10:00 – 11:00',
  'Tomorrow, Tuesday, February 9',
  '60 min · In person · $800.00',
  '“Despido <sin> liquidación\ny finiquito”',
  'Despido injustificado',
  'Booked through the directory',
])('shows %j', async expected => {
  await openAppointment({
    clientNote: 'Despido <sin> liquidación\ny finiquito',
    caseFile: {
      id: generateId(),
      title: 'Despido injustificado',
      status: 'open',
    },
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the linked case', async () => {
  const caseFile = buildCase({notes: 'Faltan los recibos de nómina.'});
  await openAppointment(
    {client: caseFile.client, caseFile},
    {cases: [caseFile]},
  );

  await pressButton(/Despido injustificado/);

  expect(await screen.findByText(caseFile.notes)).toBeOnTheScreen();
});

it('opens from list data before the detail request is answered', async () => {
  await renderApp({
    account: {appointments: [buildAppointment()]},
    prepare: ({api}) => api.delayResponses('GET /appointments/{id}'),
  });

  await userEvent.press(await screen.findByRole('button', {name: /Rosa/}));

  expect(screen.getByText('10:00 – 11:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Mark completed'})).toBeEnabled();
});

it('returns to the list when the appointment does not exist', async () => {
  await renderApp();
  await screen.findByText('No pending appointments');

  await openScreen('AppointmentDetail', {appointmentId: generateId()});

  expect(
    await screen.findByText(/This item is no longer available/),
  ).toBeOnTheScreen();
  expect(screen.getByText('No pending appointments')).toBeOnTheScreen();
});

it.each(['Mark completed', 'Cancel', 'Propose reschedule'])(
  'disables %s when offline',
  async name => {
    const {adapters} = await openAppointment();

    await act(() => adapters.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);

it("shows a client's cancellation as it happens", async () => {
  const {appointment, pushChannel} = await openAppointment();
  Object.assign(appointment, {
    version: 2,
    status: 'canceled',
    canceledBy: 'client',
    cancelReason: 'Salgo de viaje',
  });

  await act(() => pushChannel.emitMessage({type: 'resync'}));

  expect(
    await screen.findByText(
      'The client canceled this appointment. “Salgo de viaje”',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Mark completed'}),
  ).not.toBeOnTheScreen();
});

describe('proposals', () => {
  it('shows the proposed time and when the proposal expires', async () => {
    await openAppointment({proposal: buildProposal()});

    expect(
      screen.getByText(
        /on Thursday, February 11 at 11:00.*expires tomorrow at 10:00/,
      ),
    ).toBeOnTheScreen();
  });

  it('allows a new proposal after a withdrawal', async () => {
    await openAppointment({proposal: buildProposal()});
    await pressButton('Withdraw proposal');

    await pressButton('Withdraw');

    expect(
      await screen.findByText('The proposal was withdrawn'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Propose reschedule'}),
    ).toBeEnabled();
  });

  it('shows both times of an accepted proposal in the history', async () => {
    await openAppointment({
      history: [
        buildHistoryEntry({
          type: 'proposal_accepted',
          startsAt: '2027-02-09T16:00:00Z',
          previousStartsAt: '2027-02-08T18:00:00Z',
        }),
      ],
    });

    expect(
      screen.getByText('Time: tomorrow, 10:00 Was: today, 12:00'),
    ).toBeOnTheScreen();
  });
});

describe('no-show', () => {
  it('is not offered before the start time', async () => {
    await openAppointment();

    expect(
      screen.queryByRole('button', {name: 'No-show'}),
    ).not.toBeOnTheScreen();
  });

  it('cancels an appointment that has started', async () => {
    await openAppointment({startsAt: YESTERDAY_START});
    await pressButton('No-show');

    await pressButton('Record no-show');

    expect(
      await screen.findByText("The client didn't come."),
    ).toBeOnTheScreen();
  });
});
