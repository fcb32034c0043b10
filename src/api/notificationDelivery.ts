import type {LocalNotifier} from '../adapters/types';
import {i18n} from '../i18n';
import {encodePushTarget} from '../utils/pushTarget';
import {
  acknowledgeNotification,
  listNotifications,
  type NotificationItem,
} from './generated/client';

/** The server mails a notification that no device acknowledges, so only a visible one is. */
export async function deliverNotification(
  localNotifier: LocalNotifier,
  {id, title, targetType, targetId, readAt}: NotificationItem,
): Promise<void> {
  if ((await localNotifier.getPermissionState()) !== 'granted') {
    return;
  }
  if (readAt === null) {
    await localNotifier.displayNotification({
      id,
      title,
      // The record's `body` names the client, and a lock screen is visible to anyone.
      body: i18n.t('notifications:systemBody'),
      data: encodePushTarget({notificationId: id, targetType, targetId}),
    });
  }
  await acknowledgeNotification(id);
}

/** Delivers, oldest first, the notifications created while this device was disconnected. */
export async function deliverMissedNotifications(
  localNotifier: LocalNotifier,
): Promise<void> {
  const {items} = await listNotifications({isDelivered: false});
  for (const notification of [...items].reverse()) {
    await deliverNotification(localNotifier, notification);
  }
}
