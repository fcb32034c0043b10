import type {
  LocalNotification,
  LocalNotifier,
  NotificationData,
  PermissionState,
  ScheduledNotification,
} from '../../src/adapters/types';
import {
  createBufferedEmitter,
  createEmitter,
  type Unsubscribe,
} from '../../src/utils/emitter';

export interface FakeLocalNotifier extends LocalNotifier {
  displayedNotifications: Map<string, LocalNotification>;
  scheduledNotifications: Map<string, ScheduledNotification>;
  setPermissionState(state: PermissionState): void;
  /** Simulates a cold start when called before the app subscribes. */
  pressNotification(data: NotificationData): void;
  onDisplay(listener: (notification: LocalNotification) => void): Unsubscribe;
}

export function createFakeLocalNotifier(): FakeLocalNotifier {
  const displayedNotifications = new Map<string, LocalNotification>();
  const scheduledNotifications = new Map<string, ScheduledNotification>();
  const displays = createEmitter<LocalNotification>();
  const presses = createBufferedEmitter<NotificationData>();
  let permissionState: PermissionState = 'granted';
  return {
    displayedNotifications,
    scheduledNotifications,
    getPermissionState: async () => permissionState,
    requestPermission: async () => {
      if (permissionState === 'undetermined') {
        permissionState = 'granted';
      }
      return permissionState;
    },
    displayNotification: async notification => {
      // The OS drops a notification without an error when permission is missing.
      if (permissionState === 'granted') {
        displayedNotifications.set(notification.id, notification);
        displays.emit(notification);
      }
    },
    scheduleNotification: async notification => {
      scheduledNotifications.set(notification.id, notification);
    },
    listScheduledNotifications: async () => [
      ...scheduledNotifications.values(),
    ],
    cancelScheduledNotification: async id => {
      scheduledNotifications.delete(id);
    },
    cancelAllNotifications: async () => {
      displayedNotifications.clear();
      scheduledNotifications.clear();
    },
    onPress: listener => presses.subscribe(listener),
    setPermissionState: state => {
      permissionState = state;
    },
    pressNotification: data => presses.emit(data),
    onDisplay: listener => displays.subscribe(listener),
  };
}
