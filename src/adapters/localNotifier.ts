import notifyKit, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type TimestampTrigger,
  type TriggerNotification,
} from 'react-native-notify-kit';
import {i18n} from '../i18n';
import {lightPalette} from '../theme';
import {createBufferedEmitter} from '../utils/emitter';
import type {
  LocalNotification,
  LocalNotifier,
  NotificationData,
  PermissionState,
  ScheduledNotification,
} from './types';

type ChannelId = 'updates' | 'reminders';

const PERMISSION_STATES: Record<AuthorizationStatus, PermissionState> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** Creates the Android channel, or renames it in the current language. Does nothing on iOS. */
async function upsertChannel(channelId: ChannelId): Promise<void> {
  await notifyKit.createChannel({
    id: channelId,
    name: i18n.t(`notificationChannels.${channelId}`, {ns: 'account'}),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function toNativeNotification(
  {id, title, body, data}: LocalNotification,
  channelId: ChannelId,
): Notification {
  return {
    id,
    title,
    body,
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
    },
    ios: {sound: 'default'},
  };
}

function toScheduledNotification({
  notification,
  trigger,
}: TriggerNotification): ScheduledNotification {
  // `scheduleNotification` is the only writer, and it sets all of these.
  const {id, title, body, data} = notification as LocalNotification;
  const {timestamp} = trigger as TimestampTrigger;
  return {id, title, body, data, firesAt: new Date(timestamp).toISOString()};
}

/** Call at module scope of the entry file: a press can start the app without rendering it. */
export function createLocalNotifier(): LocalNotifier {
  const presses = createBufferedEmitter<NotificationData>();

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      presses.emit(detail.notification?.data as NotificationData);
    }
  }
  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(handleEvent);

  return {
    getPermissionState: async () => {
      const settings = await notifyKit.getNotificationSettings();
      return PERMISSION_STATES[settings.authorizationStatus];
    },
    requestPermission: async () => {
      const settings = await notifyKit.requestPermission();
      return PERMISSION_STATES[settings.authorizationStatus];
    },
    displayNotification: async notification => {
      await upsertChannel('updates');
      await notifyKit.displayNotification(
        toNativeNotification(notification, 'updates'),
      );
    },
    scheduleNotification: async notification => {
      await upsertChannel('reminders');
      await notifyKit.createTriggerNotification(
        toNativeNotification(notification, 'reminders'),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(notification.firesAt),
        },
      );
    },
    listScheduledNotifications: async () => {
      const triggerNotifications = await notifyKit.getTriggerNotifications();
      return triggerNotifications.map(toScheduledNotification);
    },
    cancelScheduledNotification: id => notifyKit.cancelTriggerNotification(id),
    cancelAllNotifications: () => notifyKit.cancelAllNotifications(),
    onPress: listener => presses.subscribe(listener),
  };
}
