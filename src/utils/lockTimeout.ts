import type {AppStateMonitor} from '../adapters/types';
import type {Unsubscribe} from './emitter';

/** Allows a short visit to another app, which on Android includes the photo picker. */
const LOCK_TIMEOUT_MS = 60_000;

/** Calls `onTimeout` when the app becomes active after `LOCK_TIMEOUT_MS` in the background. */
export function watchLockTimeout(
  appStateMonitor: AppStateMonitor,
  onTimeout: () => void,
): Unsubscribe {
  let backgroundedAt: number | null = null;

  return appStateMonitor.subscribe(visibility => {
    if (visibility === 'background') {
      backgroundedAt ??= Date.now();
    } else if (visibility === 'active' && backgroundedAt !== null) {
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      // A negative value means that the phone's clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
        onTimeout();
      }
    }
  });
}
