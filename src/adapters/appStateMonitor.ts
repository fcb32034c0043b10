import {AppState} from 'react-native';
import type {AppStateMonitor, AppVisibility} from './types';

function toVisibility(state: string | null | undefined): AppVisibility {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appStateMonitor: AppStateMonitor = {
  getVisibility: () => toVisibility(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(toVisibility(state)),
    );
    return () => subscription.remove();
  },
};
