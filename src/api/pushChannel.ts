import {noop} from '@tanstack/react-query';
import type {Adapters} from '../adapters/types';
import type {PushChannel, PushMessage} from '../types/push';
import {createEmitter, type Unsubscribe} from '../utils/emitter';
import {decodePushTarget} from '../utils/pushTarget';
import {createEventSocket} from './eventSocket';
import {registerDevice} from './generated/client';
import {createNotificationDelivery} from './notificationDelivery';
import type {Session} from './session';

const INSTALLATION_TOKEN_KEY = 'installationToken';

async function registerInstallation({
  preferenceStorage,
  device,
  generateUuid,
}: Adapters): Promise<void> {
  const token =
    (await preferenceStorage.getItem(INSTALLATION_TOKEN_KEY)) ?? generateUuid();
  await preferenceStorage.setItem(INSTALLATION_TOKEN_KEY, token);
  await registerDevice({token, platform: device.platform});
}

/** Push without a vendor: the server's event socket drives local notifications. */
export function createSocketPushChannel(adapters: Adapters): PushChannel {
  const {apiBaseUrl, localNotifier, networkMonitor, appStateMonitor} = adapters;
  const messages = createEmitter<PushMessage>();

  function register(session: Session): Unsubscribe {
    const delivery = createNotificationDelivery(localNotifier);
    let isDeviceRegistered = false;

    async function deliverMessage(message: PushMessage): Promise<void> {
      if (message.type === 'notification') {
        await delivery.deliverNotification(message.notificationId);
        return;
      }
      if (!isDeviceRegistered) {
        await registerInstallation(adapters);
        isDeviceRegistered = true;
      }
      await delivery.deliverMissedNotifications();
    }

    const socket = createEventSocket({
      url: `${apiBaseUrl.replace(/^http/, 'ws')}/events`,
      session,
      onMessage: message => {
        messages.emit(message);
        // Every connection starts with `resync`, which retries whatever fails here.
        deliverMessage(message).catch(noop);
      },
    });

    // A socket can die without a close event while the app is suspended or the network changes.
    const unsubscribeNetwork = networkMonitor.subscribe(isConnected =>
      isConnected ? socket.connect() : socket.disconnect(),
    );
    const unsubscribeAppState = appStateMonitor.subscribe(visibility => {
      if (visibility === 'active') {
        socket.connect();
      }
    });

    return () => {
      unsubscribeNetwork();
      unsubscribeAppState();
      socket.disconnect();
    };
  }

  return {
    register,
    onMessage: messages.subscribe,
    onOpen: handler =>
      localNotifier.onPress(data => {
        const target = decodePushTarget(data);
        if (target !== null) {
          handler(target);
        }
      }),
    permissionState: async () => {
      const state = await localNotifier.getPermissionState();
      return state === 'undetermined'
        ? localNotifier.requestPermission()
        : state;
    },
  };
}
