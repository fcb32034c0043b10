import {screen} from '@testing-library/react-native';
import {buildAppointmentClient} from '../../../dev/fake-api/records/appointments';
import {openCase, type CaseOptions} from '../../../dev/jest/openCase';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';
import {replaceText} from '../../../dev/jest/replaceText';

async function startHearing(options?: CaseOptions) {
  const environment = await openCase(options);
  await pressButton('Add');
  await pressButton(/^Hearing/);
  await replaceText('Kind of hearing', 'Audiencia de juicio');
  return environment;
}

async function saveHearingTomorrow(options?: CaseOptions) {
  const environment = await startHearing(options);
  await pickDateTime(environment.adapters, /^Date/, '2027-02-09');
  await pickDateTime(environment.adapters, /^Time/, '10:30');
  await pressButton('Save hearing');
  await screen.findByText('Hearing saved');
  return environment;
}

it("saves the hearing in the lawyer's zone, at the case's court", async () => {
  const {account} = await saveHearingTomorrow({
    caseFile: {court: 'Tribunal Laboral 4'},
  });

  expect(account.hearings).toMatchObject([
    {
      startsAt: '2027-02-09T16:30:00Z',
      endsAt: '2027-02-09T18:30:00Z',
      location: 'Tribunal Laboral 4',
    },
  ]);
});

it('lists the saved hearing in the case', async () => {
  await saveHearingTomorrow();

  expect(
    await screen.findByRole('button', {name: /Audiencia de juicio/}),
  ).toHaveTextContent(/Tomorrow, 10:30/);
});

it('requires a date', async () => {
  await startHearing();

  await pressButton('Save hearing');

  expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
});

it('offers to reschedule each appointment that the hearing overlaps', async () => {
  await saveHearingTomorrow({
    appointments: [
      {startsAt: '2027-02-09T16:00:00Z'},
      {
        startsAt: '2027-02-09T17:00:00Z',
        client: buildAppointmentClient({isFromDirectory: false}),
      },
    ],
  });

  expect(
    await screen.findByText('It overlaps 2 appointments.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Propose reschedule'}),
  ).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Move'})).toBeEnabled();
});
