import notifyKit, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {createLocalNotifier} from './localNotifier';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifyKit);
const notification = {
  id: 'notification-1',
  title: 'Nueva cita',
  body: 'Toca para verla',
  data: {targetType: 'appointment'},
};

function emitEvent(
  handlerName: 'onForegroundEvent' | 'onBackgroundEvent',
  type: EventType,
) {
  return library[handlerName].mock.lastCall?.[0]({
    type,
    detail: {notification},
  });
}

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])(
  'maps the authorization status %d to %s',
  async (authorizationStatus, expected) => {
    library.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    } as NotificationSettings);

    expect(await createLocalNotifier().getPermissionState()).toBe(expected);
  },
);

it('displays a notification on a channel that it has created', async () => {
  await createLocalNotifier().displayNotification(notification);

  expect(library.createChannel.mock.lastCall).toMatchObject([
    {id: 'updates', name: 'Avisos'},
  ]);
  expect(library.displayNotification.mock.lastCall).toMatchObject([
    {...notification, android: {channelId: 'updates'}},
  ]);
});

it('lists a reminder as it was scheduled', async () => {
  const notifier = createLocalNotifier();
  const reminder = {...notification, firesAt: '2027-02-08T16:00:00.000Z'};
  library.createTriggerNotification.mockImplementation(
    async (scheduled, trigger) => {
      library.getTriggerNotifications.mockResolvedValue([
        {notification: scheduled, trigger},
      ]);
      return reminder.id;
    },
  );

  await notifier.scheduleNotification(reminder);

  expect(await notifier.listScheduledNotifications()).toEqual([reminder]);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async handlerName => {
    const listener = jest.fn();
    createLocalNotifier().onPress(listener);

    await emitEvent(handlerName, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  },
);

it('delivers the press that launched the app to the first subscription only', async () => {
  const notifier = createLocalNotifier();
  const listener = jest.fn();
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  const unsubscribe = notifier.onPress(listener);
  unsubscribe();
  notifier.onPress(listener);

  expect(listener.mock.calls).toEqual([[notification.data]]);
});

it('does not report a dismissal as a press', async () => {
  const listener = jest.fn();
  createLocalNotifier().onPress(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
