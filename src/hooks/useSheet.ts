import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';

export interface SheetState {
  open: () => void;
  close: () => void;
  /** Spread these onto the sheet. */
  props: {isVisible: boolean; onClose: () => void};
}

export function useSheet(isInitiallyVisible = false): SheetState {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const close = useCallback(() => setIsVisible(false), []);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsVisible(true);
  }, []);

  return {open, close, props: {isVisible, onClose: close}};
}
