import type {NetworkMonitor} from '../../src/adapters/types';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe: listener => {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected: value => {
      isConnected = value;
      changes.emit(value);
    },
  };
}
