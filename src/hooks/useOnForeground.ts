import {useEffect, useEffectEvent} from 'react';
import {useAdapters} from '../context/AdaptersContext';

/** Calls `listener` each time the app returns to the foreground. */
export function useOnForeground(listener: () => void): void {
  const {appStateMonitor} = useAdapters();
  const onForeground = useEffectEvent(listener);

  useEffect(
    () =>
      appStateMonitor.subscribe(visibility => {
        if (visibility === 'active') {
          onForeground();
        }
      }),
    [appStateMonitor],
  );
}
