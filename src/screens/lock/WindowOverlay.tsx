import type {ReactNode} from 'react';
import {BackHandler, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

interface WindowOverlayProps {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** Covers the whole window, including any open sheet. */
export function WindowOverlay({
  label,
  children,
}: WindowOverlayProps): ReactNode {
  // iOS refuses to present a second modal while a sheet is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
