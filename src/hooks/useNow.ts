import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS} from '../utils/dates';

function subscribeToMinutes(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }

  scheduleTick();
  // Timers are suspended in the background, so the foreground event is a tick too.
  const appStateSubscription = AppState.addEventListener('change', onTick);

  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Derives a primitive from the clock each minute, and re-renders only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToMinutes, () =>
    selectValue(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS),
  );
}

/** Returns the start of the current minute in epoch milliseconds. */
export function useNow(): number {
  return useClockValue(now => now);
}
