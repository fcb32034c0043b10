import {screen, userEvent} from '@testing-library/react-native';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';

const REPORT_ROUTE = 'POST /appointments/{id}/report';
const TWENTY_CHARACTERS = 'Missed three in June';

async function openReportForm() {
  const environment = await openAppointment();
  await pressButton('More options');
  await pressButton('Report client');
  return {
    ...environment,
    detailsInput: await screen.findByLabelText('What happened?'),
  };
}

async function fillReport(details: string) {
  await userEvent.press(screen.getByRole('radio', {name: 'No-show pattern'}));
  await userEvent.paste(screen.getByLabelText('What happened?'), details);
}

it('acceptance check 11: a report needs 10 characters of detail, then shows a confirmation', async () => {
  const {api} = await openReportForm();

  await fillReport('Faltó');
  await pressButton('Submit report');
  expect(
    await screen.findByText('Enter at least 10 characters'),
  ).toBeOnTheScreen();

  await fillReport(TWENTY_CHARACTERS);
  await pressButton('Submit report');
  expect(await screen.findByText('Report submitted')).toBeOnTheScreen();
  expect(api.getRequests(REPORT_ROUTE)).toMatchObject([
    {
      body: {
        reason: 'no_show_pattern',
        details: TWENTY_CHARACTERS,
        blocksClient: false,
      },
    },
  ]);
});

it('requires a reason', async () => {
  await openReportForm();

  await pressButton('Submit report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

it('refuses details over the limit without truncating them', async () => {
  await openReportForm();
  await fillReport('a'.repeat(1001));

  await pressButton('Submit report');

  expect(
    await screen.findByText('Enter at most 1000 characters'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1001/1000')).toBeOnTheScreen();
});

it("stops the client's future bookings on request", async () => {
  const {api} = await openReportForm();
  await fillReport(TWENTY_CHARACTERS);
  await userEvent.press(
    screen.getByRole('switch', {name: 'Stop their future bookings'}),
  );

  await pressButton('Submit report');

  await screen.findByText('Report submitted');
  expect(api.getRequests(REPORT_ROUTE)).toMatchObject([
    {body: {blocksClient: true}},
  ]);
});

it('repeats the same id and text after a server error', async () => {
  const {api} = await openReportForm();
  api.failNext(REPORT_ROUTE, 'server_error');
  await fillReport(TWENTY_CHARACTERS);
  await pressButton('Submit report');
  await screen.findByText(/The problem is on our side/);

  await pressButton('Submit report');

  await screen.findByText('Report submitted');
  const [firstRequest, secondRequest] = api.getRequests(REPORT_ROUTE);
  expect(firstRequest.body).toHaveProperty('id');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('asks before leaving with typed details', async () => {
  const {detailsInput} = await openReportForm();
  await fillReport(TWENTY_CHARACTERS);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(detailsInput).toHaveDisplayValue(TWENTY_CHARACTERS);
});

it('returns to the appointment after discarding', async () => {
  await openReportForm();
  await fillReport(TWENTY_CHARACTERS);
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('History')).toBeOnTheScreen();
});
