import {useSyncExternalStore} from 'react';
import {useAdapters} from '../context/AdaptersContext';

/** False in the background, in the app switcher and under a system dialog. */
export function useIsAppActive(): boolean {
  const {subscribe, getVisibility} = useAdapters().appStateMonitor;
  return useSyncExternalStore(subscribe, () => getVisibility() === 'active');
}
