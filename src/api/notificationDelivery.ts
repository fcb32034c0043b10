import type {LocalNotifier} from '../adapters/types';
import {i18n} from '../i18n';
import {encodePushTarget} from '../utils/pushTarget';
import {createTaskQueue} from '../utils/taskQueue';
import {
  acknowledgeNotification,
  getNotification,
  listNotifications,
  type NotificationItem,
} from './generated/client';

export interface NotificationDelivery {
  deliverNotification(notificationId: string): Promise<void>;
  /** Delivers, oldest first, the notifications created while this device was disconnected. */
  deliverMissedNotifications(): Promise<void>;
}

export function createNotificationDelivery(
  localNotifier: LocalNotifier,
): NotificationDelivery {
  // A notification created during a reconnection is both announced and listed as missed.
  const displayedIds = new Set<string>();
  const enqueueTask = createTaskQueue();

  async function displayAndAcknowledge({
    id,
    title,
    targetType,
    targetId,
    readAt,
  }: NotificationItem): Promise<void> {
    // The server mails a notification that no device acknowledges.
    if ((await localNotifier.getPermissionState()) !== 'granted') {
      return;
    }
    if (readAt === null && !displayedIds.has(id)) {
      await localNotifier.displayNotification({
        id,
        title,
        // The record's `body` names the client, and a lock screen is visible to anyone.
        body: i18n.t('notifications:systemBody'),
        data: encodePushTarget({notificationId: id, targetType, targetId}),
      });
      displayedIds.add(id);
    }
    await acknowledgeNotification(id);
  }

  return {
    deliverNotification: notificationId =>
      enqueueTask(async () =>
        displayAndAcknowledge(await getNotification(notificationId)),
      ),
    deliverMissedNotifications: () =>
      enqueueTask(async () => {
        const {items} = await listNotifications({isDelivered: false});
        for (const notification of [...items].reverse()) {
          await displayAndAcknowledge(notification);
        }
      }),
  };
}
