import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  durations,
  makeStyles,
  radius,
  sizes,
  spacing,
  type Tone,
} from '../theme';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import type {ToastType} from './showToast';

interface ToastMessageProps extends ToastConfigParams<unknown> {
  icon: LucideIcon;
  tone: Tone;
}

/** A toast covers neither the header's buttons nor a footer of two rows. */
const TALLEST_FOOTER_HEIGHT = 2 * (sizes.control + spacing.lg);

const toastRenderers: Record<ToastType, ToastConfig[string]> = {
  success: toast => <ToastMessage {...toast} icon={Check} tone="success" />,
  error: toast => <ToastMessage {...toast} icon={CircleAlert} tone="danger" />,
  info: toast => <ToastMessage {...toast} icon={Info} tone="primary" />,
};

/** Renders the messages of `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durations.medium;
  return (
    <Toast
      config={toastRenderers}
      animationConfig={{type: 'timing', duration}}
      position="bottom"
      swipeable={false}
      bottomOffset={insets.bottom + TALLEST_FOOTER_HEIGHT + spacing.md}
    />
  );
}

function ToastMessage({
  icon,
  tone,
  text1,
  isVisible,
}: ToastMessageProps): ReactNode {
  const styles = useStyles();
  // The library keeps a hidden toast mounted off screen.
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <IconTile icon={icon} tone={tone} shape="circle" size={32} />
      <AppText weight="medium" color="onInverseSurface">
        {text1}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    // A toast slides across the tab bar and the footer, and must not take their taps.
    pointerEvents: 'none',
  },
}));
