import type {PermissionState} from '../src/adapters/types';
import type {PushChannel, PushMessage, PushTarget} from '../src/types/push';
import {createBufferedEmitter, createEmitter} from '../src/utils/emitter';

export interface FakePushChannel extends PushChannel {
  isRegistered(): boolean;
  /** Like the server, delivers nothing to a device that is not registered. */
  emitMessage(message: PushMessage): void;
  /** Simulates a tap on an OS notification, or a cold start when called before the app renders. */
  emitOpen(target: PushTarget): void;
  setPermissionState(state: PermissionState): void;
}

export function createFakePushChannel(): FakePushChannel {
  const messages = createEmitter<PushMessage>();
  const opens = createBufferedEmitter<PushTarget>();
  let isRegistered = false;
  let permissionState: PermissionState = 'granted';

  return {
    register: () => {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,
    permissionState: async () => permissionState,
    isRegistered: () => isRegistered,
    emitMessage: message => {
      if (isRegistered) {
        messages.emit(message);
      }
    },
    emitOpen: opens.emit,
    setPermissionState: state => {
      permissionState = state;
    },
  };
}
