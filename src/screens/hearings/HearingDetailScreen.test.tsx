import {act, screen, waitFor} from '@testing-library/react-native';
import {buildAppointmentClient} from '../../../dev/fake-api/records/appointments';
import {openCase, type CaseOptions} from '../../../dev/jest/openCase';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';
import {selectOption} from '../../../dev/jest/selectOption';

const HEARING = {startsAt: '2027-02-16T16:30:00Z', location: 'Sala 2'};

async function openHearing(options?: CaseOptions) {
  const environment = await openCase({hearings: [HEARING], ...options});
  await pressButton(/Audiencia preliminar/);
  return environment;
}

async function adjournHearing(date: string, time: string) {
  const {adapters} = await openHearing();
  await pressButton('Adjourn');
  await pickDateTime(adapters, /^Date/, date);
  await pickDateTime(adapters, /^Time/, time);
  await pressButton('Save new date');
}

it('shows the new and the previous time after an adjournment', async () => {
  await adjournHearing('2027-03-02', '09:00');

  expect(
    await screen.findByText('Tuesday, March 2 · 09:00 – 10:00'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Was: Tuesday, February 16, 10:30'),
  ).toBeOnTheScreen();
});

it('refuses an adjournment to the current time', async () => {
  await adjournHearing('2027-02-16', '10:30');

  expect(
    await screen.findByText(/other than the current one/),
  ).toBeOnTheScreen();
});

it('changes the length and keeps the start', async () => {
  await openHearing();
  await pressButton('Edit hearing');
  await selectOption(/^Expected length/, '3 hours');

  await pressButton('Save changes');

  expect(
    await screen.findByText('Tuesday, February 16 · 10:30 – 13:30'),
  ).toBeOnTheScreen();
});

it('drops a conflict once its appointment has moved', async () => {
  const {adapters} = await openHearing({
    appointments: [
      {
        startsAt: HEARING.startsAt,
        client: buildAppointmentClient({isFromDirectory: false}),
      },
    ],
  });
  await pressButton('Move');
  await pickDateTime(adapters, /^Time/, '17:00');

  await pressButton('Move appointment');

  await screen.findByText('Sala 2');
  await waitFor(() =>
    expect(
      screen.queryByText('It overlaps an appointment.'),
    ).not.toBeOnTheScreen(),
  );
});

it('removes the hearing from the case after a confirmation', async () => {
  await openHearing();

  await pressButton('Remove');
  await pressButton('Yes, remove it');

  expect(
    await screen.findByText('No pending appointments, hearings or deadlines.'),
  ).toBeOnTheScreen();
});

it('opens read-only from the cached case when offline', async () => {
  const {adapters, api} = await openCase({hearings: [HEARING]});
  api.failAlways('GET /hearings/{id}', 'network');
  await act(() => adapters.networkMonitor.setConnected(false));

  await pressButton(/Audiencia preliminar/);

  expect(await screen.findByText('Sala 2')).toBeOnTheScreen();
  for (const name of ['Edit hearing', 'Adjourn', 'Remove']) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
});
