import {screen, userEvent} from '@testing-library/react-native';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';

const client = buildClient();
const cases = [
  buildCase({client, title: 'Despido'}),
  buildCase({client, title: 'Sucesión'}),
];

async function openSheetOfLinkedAppointment() {
  const environment = await openAppointment(
    {client, caseFile: cases[0]},
    {cases},
  );
  await pressButton('More options');
  await pressButton('Link to another case');
  return environment;
}

async function selectOption(name: RegExp) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

it('links an appointment that has no case', async () => {
  await openAppointment({client}, {cases});
  await pressButton(/No case/);

  await selectOption(/Despido/);

  expect(
    await screen.findByRole('button', {name: /Despido/}),
  ).toBeOnTheScreen();
});

it.each([/Sucesión/, /No case/])(
  'changes the linked case to %p',
  async name => {
    await openSheetOfLinkedAppointment();

    await selectOption(name);

    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  },
);

it('keeps the current case and shows the error when linking fails', async () => {
  const {api} = await openSheetOfLinkedAppointment();
  api.failNext('PATCH /appointments/{id}', 'server_error');

  await selectOption(/Sucesión/);

  expect(
    await screen.findByText(/The problem is on our side/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /Despido/})).toBeChecked();
});
