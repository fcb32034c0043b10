import type {Adapters, PermissionState} from '../adapters/types';
import type {
  NotificationItem,
  NotificationEvent,
  ResyncEvent,
} from '../api/generated/client';
import type {Session} from '../api/session';
import type {Unsubscribe} from '../utils/emitter';

export type PushMessage = NotificationEvent | ResyncEvent;

/** The record that a notification, a reminder or a deep link opens. */
export interface PushTarget extends Pick<
  NotificationItem,
  'targetType' | 'targetId'
> {
  /** The inbox entry to mark as read. Null for a reminder or a deep link. */
  notificationId: string | null;
}

export interface PushChannel {
  /** Registers the device and connects. The returned function disconnects. */
  register(session: Session): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** A tap that precedes the subscription, as on a cold start, is delivered once. */
  onOpen(handler: (target: PushTarget) => void): Unsubscribe;
  /** Shows the system prompt if the lawyer has not answered it yet. */
  permissionState(): Promise<PermissionState>;
}

export type PushChannelFactory = (adapters: Adapters) => PushChannel;
