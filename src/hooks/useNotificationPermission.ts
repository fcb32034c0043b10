import {useCallback, useEffect, useState} from 'react';
import type {PermissionState} from '../adapters/types';
import {useServices} from '../context/AdaptersContext';
import {useOnForeground} from './useOnForeground';

/** Prompts on first use, and reads the state again when the lawyer returns from Settings. */
export function useNotificationPermission(): PermissionState {
  const {pushChannel} = useServices();
  const [state, setState] = useState<PermissionState>('undetermined');
  const readState = useCallback(() => {
    void pushChannel.permissionState().then(setState);
  }, [pushChannel]);

  useEffect(readState, [readState]);
  useOnForeground(readState);
  return state;
}
