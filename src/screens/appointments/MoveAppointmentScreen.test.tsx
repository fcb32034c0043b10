import {screen, userEvent} from '@testing-library/react-native';
import {buildAppointmentClient} from '../../../dev/fake-api/records/appointments';
import {buildSlot} from '../../../dev/fake-api/records/calendar';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';

const MOVE_ROUTE = 'POST /appointments/{id}/move';

async function openMoveForm() {
  const environment = await openAppointment({
    client: buildAppointmentClient({isFromDirectory: false}),
  });
  environment.account.slots.push(buildSlot({startsAt: '2027-02-09T18:00:00Z'}));
  await pressButton('Move');
  return {
    ...environment,
    freeSlot: await screen.findByRole('radio', {name: '12:00'}),
  };
}

it('moves the appointment to a free slot and records it', async () => {
  const {freeSlot} = await openMoveForm();
  await userEvent.press(freeSlot);

  await pressButton('Move appointment');

  expect(await screen.findByText('Moved by agreement')).toBeOnTheScreen();
  expect(screen.getByText('12:00 – 13:00')).toBeOnTheScreen();
});

it("reads a picked date and time in the lawyer's zone", async () => {
  const {adapters, appointment} = await openMoveForm();
  adapters.dateTimePicker.enqueueValue('2027-07-12');
  await pressButton(/^Date/);
  adapters.dateTimePicker.enqueueValue('20:30');
  await pressButton(/^Time/);

  await pressButton('Move appointment');

  await screen.findByText('Appointment moved');
  expect(appointment.startsAt).toBe('2027-07-13T02:30:00Z');
});

it('requires a time', async () => {
  await openMoveForm();

  await pressButton('Move appointment');

  expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
});

it('keeps the selection when the time is taken', async () => {
  const {api, freeSlot} = await openMoveForm();
  api.failNext(MOVE_ROUTE, 'slot_unavailable');
  await userEvent.press(freeSlot);

  await pressButton('Move appointment');

  expect(
    await screen.findByText(/That time is no longer free/),
  ).toBeOnTheScreen();
  expect(freeSlot).toBeChecked();
});

it("shows the server's refusal of a past time on the field", async () => {
  const {api, freeSlot} = await openMoveForm();
  api.failNext(MOVE_ROUTE, {
    code: 'validation_failed',
    fieldErrors: [{field: 'startsAt', code: 'in_past'}],
  });
  await userEvent.press(freeSlot);

  await pressButton('Move appointment');

  expect(
    await screen.findByText('Choose a future date and time'),
  ).toBeOnTheScreen();
});

it("is in the menu of a directory client's appointment", async () => {
  await openAppointment();
  await pressButton('More options');

  await pressButton(/Move by agreement/);

  expect(
    await screen.findByText('Current time: tomorrow, 10:00 – 11:00'),
  ).toBeOnTheScreen();
});
