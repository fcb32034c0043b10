import {screen, userEvent} from '@testing-library/react-native';
import {renderAppWithCase, type CaseOptions} from '../../../dev/jest/openCase';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen} from '../../../dev/jest/renderApp';

const RECORDS: CaseOptions = {
  hearings: [{title: 'Audiencia de juicio', startsAt: '2027-02-09T16:30:00Z'}],
  deadlines: [
    {title: 'Ofrecer pruebas', dueDate: '2027-02-15'},
    {title: 'Aclarar la demanda', dueDate: '2027-02-04'},
  ],
};

async function openAgenda(options: CaseOptions) {
  await renderAppWithCase(options);
  await openScreen('Home', {screen: 'Cases'});
  await pressButton('Hearings and deadlines');
}

it('lists overdue deadlines first, then the rest by date', async () => {
  await openAgenda(RECORDS);

  const rows = await screen.findAllByRole('button', {
    name: /Despido injustificado/,
  });
  expect(rows[0]).toHaveTextContent(/Aclarar la demanda.*Overdue/);
  expect(rows[1]).toHaveTextContent(/Audiencia de juicio/);
  expect(rows[2]).toHaveTextContent(/Ofrecer pruebas/);
});

it('filters by kind', async () => {
  await openAgenda(RECORDS);

  await userEvent.press(screen.getByRole('tab', {name: 'Hearings'}));

  expect(await screen.findByText('Audiencia de juicio')).toBeOnTheScreen();
  expect(screen.queryByText('Ofrecer pruebas')).not.toBeOnTheScreen();
});

it('leads back to the cases when it is empty', async () => {
  await openAgenda({});

  await pressButton('Go to cases');

  expect(await screen.findByText('1 open')).toBeOnTheScreen();
});
