import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {renderApp} from '../../../dev/jest/renderApp';
import {swipeRow} from '../../../dev/jest/swipeRow';

const ROSA_ROW = {name: /Rosa Elena Castañeda/};

it('closes the open row when another row is swiped', async () => {
  const appointments = [
    buildAppointment(),
    buildAppointment({startsAt: '2027-02-09T18:00:00Z'}),
  ];
  await renderApp({account: {appointments}});
  await screen.findAllByRole('button', ROSA_ROW);
  await swipeRow(`appointment-${appointments[0].id}`, 'left');
  await screen.findByRole('button', {name: 'Cancel'});

  await swipeRow(`appointment-${appointments[1].id}`, 'right');

  expect(
    await screen.findByRole('button', {name: 'Mark completed'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel'})).not.toBeOnTheScreen();
});

it('opens the cancel sheet from an accessibility action', async () => {
  await renderApp({account: {appointments: [buildAppointment()]}});

  await fireEvent(
    await screen.findByRole('button', ROSA_ROW),
    'accessibilityAction',
    {nativeEvent: {actionName: 'trailing'}},
  );

  expect(await screen.findByText('Cancel this appointment?')).toBeOnTheScreen();
});

it('closes an open row when the phone goes offline', async () => {
  const appointment = buildAppointment();
  const {adapters} = await renderApp({account: {appointments: [appointment]}});
  await screen.findByRole('button', ROSA_ROW);
  await swipeRow(`appointment-${appointment.id}`, 'left');
  await screen.findByRole('button', {name: 'Cancel'});

  await act(() => adapters.networkMonitor.setConnected(false));

  expect(screen.queryByRole('button', {name: 'Cancel'})).not.toBeOnTheScreen();
});

it('gives a completed row no swipe action', async () => {
  await renderApp({
    account: {
      appointments: [
        buildAppointment({
          status: 'completed',
          startsAt: '2027-02-05T16:00:00Z',
        }),
      ],
    },
  });

  await userEvent.press(await screen.findByRole('tab', {name: 'Completed'}));

  expect(await screen.findByRole('button', ROSA_ROW)).not.toHaveProp(
    'accessibilityActions',
  );
});
