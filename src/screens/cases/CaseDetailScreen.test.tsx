import {act, screen} from '@testing-library/react-native';
import {generateId} from '../../../dev/fake-api/ids';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {openCase} from '../../../dev/jest/openCase';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {replaceText} from '../../../dev/jest/replaceText';

it("shows the client's contact details", async () => {
  await openCase();

  expect(screen.getByText('56 5550 0142 · rosa@example.com')).toBeOnTheScreen();
});

it('lists upcoming and past appointments', async () => {
  await openCase({
    appointments: [
      {startsAt: '2027-02-09T16:00:00Z'},
      {startsAt: '2027-02-03T18:00:00Z', status: 'completed'},
    ],
  });

  const [upcomingRow, pastRow] = screen.getAllByRole('button', {
    name: /In-person appointment/,
  });
  expect(upcomingRow).toHaveTextContent(/Tomorrow, 10:00/);
  expect(pastRow).toHaveTextContent(/Feb 3, 12:00.*Completed/);
});

it('opens the whole history when the preview omits entries', async () => {
  await openCase({
    appointments: [1, 2, 3].map(day => ({
      startsAt: `2027-02-0${day}T18:00:00Z`,
      status: 'completed',
    })),
    hearings: [{title: 'Audiencia inicial', startsAt: '2027-01-20T16:00:00Z'}],
  });
  expect(screen.queryByText('Audiencia inicial')).not.toBeOnTheScreen();

  await pressButton('See all');

  expect(await screen.findByText('Audiencia inicial')).toBeOnTheScreen();
});

it('starts an appointment with the client and the case chosen', async () => {
  await openCase();

  await pressButton('Add');
  await pressButton(/^Appointment/);

  expect(
    await screen.findByRole('button', {name: 'Case: Despido injustificado'}),
  ).toBeOnTheScreen();
});

it('warns when the opposing party is a client', async () => {
  await openCase({
    caseFile: {opposingParty: 'Irene Solís'},
    otherCases: [buildCase({client: buildClient({fullName: 'Irene Solís'})})],
  });

  expect(
    screen.getByText(/The opposing party matches your client Irene Solís/),
  ).toBeOnTheScreen();
});

it("warns when the client is another case's opposing party", async () => {
  await openCase({
    otherCases: [
      buildCase({
        client: buildClient({fullName: 'Irene Solís'}),
        opposingParty: 'Rosa Elena Castañeda',
      }),
    ],
  });

  expect(
    screen.getByText(/Rosa Elena Castañeda is the party opposing Irene Solís/),
  ).toBeOnTheScreen();
});

it('says that a missing case is no longer available', async () => {
  await renderApp();

  await openScreen('CaseDetail', {caseId: generateId()});

  expect(
    await screen.findByText('This item is no longer available'),
  ).toBeOnTheScreen();
});

it('disables every write when offline', async () => {
  const {adapters} = await openCase();

  await act(() => adapters.networkMonitor.setConnected(false));

  for (const name of ['Edit case', 'Add', 'Edit notes', 'Close case']) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
});

describe('status', () => {
  it('closes the case after a confirmation', async () => {
    await openCase();

    await pressButton('Close case');
    await pressButton('Yes, close it');

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  it('warns of pending deadlines before closing', async () => {
    await openCase({deadlines: [{}]});

    await pressButton('Close case');

    expect(await screen.findByText(/It still has pending/)).toBeOnTheScreen();
  });

  it('reopens a closed case', async () => {
    await openCase({caseFile: {status: 'closed'}});

    await pressButton('Reopen case');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shows the saved docket number and court', async () => {
    await openCase();
    await pressButton('Edit case');
    await replaceText('Docket number', ' 1482/2026 ');
    await replaceText('Court', 'Tribunal Laboral 4');

    await pressButton('Save changes');

    expect(
      await screen.findByText('No. 1482/2026 · Tribunal Laboral 4'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed title after a version conflict', async () => {
    const {caseFile} = await openCase();
    await pressButton('Edit case');
    await replaceText('Title', 'Reinstalación');
    caseFile.version += 1;

    await pressButton('Save changes');

    expect(await screen.findByText(/This changed elsewhere/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Reinstalación');
  });
});
