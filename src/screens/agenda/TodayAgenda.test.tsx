import {act, screen} from '@testing-library/react-native';
import {renderAppWithCase} from '../../../dev/jest/openCase';
import {advanceTime} from '../../../dev/jest/renderApp';
import {MINUTE_MS} from '../../utils/dates';

async function renderAgenda() {
  const environment = await renderAppWithCase({
    hearings: [
      {title: 'Audiencia de juicio', startsAt: '2027-02-08T18:00:00Z'},
    ],
    deadlines: [
      {title: 'Aclarar la demanda', dueDate: '2027-02-04'},
      {title: 'Ofrecer pruebas', dueDate: '2027-02-09'},
    ],
  });
  await screen.findByText('Hearings and deadlines');
  return environment;
}

it("shows only today's and overdue items on Appointments", async () => {
  await renderAgenda();

  expect(screen.getByText('Audiencia de juicio')).toBeOnTheScreen();
  expect(screen.getByText('Aclarar la demanda')).toBeOnTheScreen();
  expect(screen.queryByText('Ofrecer pruebas')).not.toBeOnTheScreen();
});

it('rolls over at midnight while offline', async () => {
  const {adapters} = await renderAgenda();
  await act(() => adapters.networkMonitor.setConnected(false));

  jest.setSystemTime(new Date('2027-02-09T06:00:00Z'));
  await advanceTime(MINUTE_MS);

  expect(
    screen.getByRole('button', {name: /Ofrecer pruebas/}),
  ).toHaveTextContent(/Due today/);
  expect(screen.queryByText('Audiencia de juicio')).not.toBeOnTheScreen();
});

it('collapses older overdue deadlines into a count', async () => {
  await renderAppWithCase({
    deadlines: [1, 2, 3, 4, 5].map(day => ({dueDate: `2027-02-0${day}`})),
  });

  expect(
    await screen.findByRole('button', {name: '3 more overdue deadlines'}),
  ).toBeOnTheScreen();
});
