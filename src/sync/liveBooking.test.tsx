import {act, screen, userEvent} from '@testing-library/react-native';
import {buildAppointment} from '../../dev/fake-api/records/appointments';
import {buildSchedule, buildSlot} from '../../dev/fake-api/records/calendar';
import {buildNotification} from '../../dev/fake-api/records/notifications';
import {pressButton} from '../../dev/jest/pressButton';
import {renderApp} from '../../dev/jest/renderApp';

it('acceptance check 5: a booking sends a push that opens it, and its slot shows as booked', async () => {
  const startsAt = '2027-02-09T16:00:00Z';
  const {account, pushChannel} = await renderApp({
    account: {
      schedule: buildSchedule({
        rules: [{weekday: 2, start: '10:00', end: '11:00'}],
      }),
      slots: [buildSlot({startsAt})],
    },
  });
  await userEvent.press(screen.getByRole('tab', {name: 'Availability'}));
  await screen.findByRole('button', {name: /10:00, Free/});
  const appointment = buildAppointment({
    startsAt,
    clientNote: 'I was dismissed.',
  });
  const notification = buildNotification({targetId: appointment.id});
  account.appointments.push(appointment);
  account.notifications.push(notification);

  await act(() =>
    pushChannel.emitMessage({
      type: 'notification',
      notificationId: notification.id,
    }),
  );
  await act(() =>
    pushChannel.emitOpen({...notification, notificationId: notification.id}),
  );

  expect(await screen.findByText(/I was dismissed/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    await screen.findByRole('button', {name: /10:00, .+, Booked/}),
  ).toBeOnTheScreen();
});
