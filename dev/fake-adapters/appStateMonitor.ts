import type {AppStateMonitor, AppVisibility} from '../../src/adapters/types';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeAppStateMonitor extends AppStateMonitor {
  setVisibility(visibility: AppVisibility): void;
}

export function createFakeAppStateMonitor(): FakeAppStateMonitor {
  const changes = createEmitter<AppVisibility>();
  let visibility: AppVisibility = 'active';
  return {
    getVisibility: () => visibility,
    subscribe: listener => changes.subscribe(listener),
    setVisibility: value => {
      visibility = value;
      changes.emit(value);
    },
  };
}
