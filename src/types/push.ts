import type {LocalNotifier, PermissionState} from '../adapters/types';
import type {Unsubscribe} from '../utils/emitter';

export type PushMessage =
  {type: 'notification'; notificationId: string} | {type: 'resync'};

export interface PushTarget {
  notificationId: string | null;
  targetType: 'appointment' | 'case' | 'profile';
  targetId: string | null;
}

export interface PushChannel {
  /** Registers the device and connects. The returned function disconnects. */
  register(): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  onOpen(handler: (target: PushTarget) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
}

export type PushChannelFactory = (dependencies: {
  apiBaseUrl: string;
  localNotifier: LocalNotifier;
}) => PushChannel;
