import {screen, userEvent} from '@testing-library/react-native';
import type {FakeAccount} from '../../../dev/fake-api/account';
import {buildSchedule, buildSlot} from '../../../dev/fake-api/records/calendar';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

const CREATE_ROUTE = 'POST /appointments';
const TOMORROW_AT_17 = '2027-02-09T23:00:00Z';

const client = buildClient();
const schedule = buildSchedule({
  slotMinutes: 45,
  feeCentavos: 80_000,
  rules: [{weekday: 2, start: '17:00', end: '18:00'}],
});

function renderPractice(overrides: Partial<FakeAccount> = {}) {
  return renderApp({
    account: {
      schedule,
      clients: [client],
      slots: [buildSlot({startsAt: TOMORROW_AT_17})],
      ...overrides,
    },
  });
}

async function openFilledForm(caseId?: string) {
  await openScreen('NewAppointment', {
    clientId: client.id,
    caseId,
    startsAt: TOMORROW_AT_17,
  });
  await screen.findByText(client.fullName);
}

async function submitAndWait() {
  await pressButton('Book appointment');
  await screen.findByText(/^Appointment booked/);
}

it('books a known client from a free slot in four taps', async () => {
  const {account} = await renderPractice();
  await openScreen('Home', {screen: 'Availability'});

  await pressButton(/17:00, Free/);
  await pressButton('Book an appointment');
  await pressButton(/Rosa Elena Castañeda/);
  await submitAndWait();

  expect(account.appointments).toMatchObject([
    {
      client: {id: client.id},
      startsAt: TOMORROW_AT_17,
      durationMinutes: 45,
      feeCentavos: 80_000,
    },
  ]);
});

it('books with its own length, fee and mode', async () => {
  const {account} = await renderPractice();
  await openFilledForm();
  await pressButton(/^Length/);
  await userEvent.press(await screen.findByRole('radio', {name: '120 min'}));
  await userEvent.paste(await screen.findByLabelText('Fee'), '$ 1,500');
  await userEvent.press(screen.getByRole('radio', {name: 'Video'}));

  await submitAndWait();

  expect(account.appointments).toMatchObject([
    {durationMinutes: 120, feeCentavos: 150_000, mode: 'video'},
  ]);
});

it('requires a client and a time when opened from the header', async () => {
  await renderPractice();
  await pressButton('New appointment');
  await pressButton('Close');

  await pressButton('Book appointment');

  expect(await screen.findByText('A client is required')).toBeOnTheScreen();
  expect(screen.getByText('Choose a time')).toBeOnTheScreen();
});

it('points from the footer to an invalid field', async () => {
  await renderPractice();
  await openFilledForm();
  await userEvent.paste(screen.getByLabelText('Fee'), '100000.01');

  await pressButton('Book appointment');

  expect(await screen.findByText('Review the marked fields')).toBeOnTheScreen();
});

it('keeps the form when the time overlaps another appointment', async () => {
  const {api} = await renderPractice();
  await openFilledForm();
  api.failNext(CREATE_ROUTE, 'slot_unavailable');

  await pressButton('Book appointment');

  expect(
    await screen.findByText(/That time is no longer free/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Time: 17:00'})).toBeOnTheScreen();
});

it("drops the previous client's case when the client changes", async () => {
  const caseFile = buildCase({client});
  const {api} = await renderPractice({
    cases: [caseFile],
    clients: [client, buildClient({fullName: 'Pablo Zúñiga'})],
  });
  await openFilledForm(caseFile.id);
  await pressButton(/^Client/);
  await pressButton(/Pablo Zúñiga/);

  await submitAndWait();

  expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{body: {caseId: null}}]);
});

it('books a follow-up three weeks out in the same case', async () => {
  const caseFile = buildCase({client});
  const {account, adapters} = await openAppointment(
    {status: 'completed', startsAt: '2027-02-05T16:00:00Z', client, caseFile},
    {cases: [caseFile]},
  );
  await pressButton('Book a follow-up');
  await userEvent.press(await screen.findByRole('radio', {name: 'In 3 weeks'}));
  adapters.dateTimePicker.enqueueValue('20:00');
  await pressButton(/^Time/);

  await submitAndWait();

  expect(account.appointments[1]).toMatchObject({
    caseId: caseFile.id,
    startsAt: '2027-03-02T02:00:00Z',
  });
});
