import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const visibilityTimesMs: Record<ToastType, number> = {
  success: 3000,
  info: 5000,
  error: 6000,
};

/** Shows a translated `message` and announces it to screen readers. */
export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({type, text1: message, visibilityTime: visibilityTimesMs[type]});
  AccessibilityInfo.announceForAccessibility(message);
}
