import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {makeStyles, radius, sizes, spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import type {ToastType} from './showToast';

interface ToastMessageProps {
  icon: LucideIcon;
  tone: Tone;
  message?: string;
}

/** A toast covers neither the header's buttons nor a footer of two rows. */
const TALLEST_FOOTER_HEIGHT = 2 * (sizes.control + spacing.lg);

const toastRenderers: Record<ToastType, ToastConfig[string]> = {
  success: ({text1}) => (
    <ToastMessage icon={Check} tone="success" message={text1} />
  ),
  error: ({text1}) => (
    <ToastMessage icon={CircleAlert} tone="danger" message={text1} />
  ),
  info: ({text1}) => (
    <ToastMessage icon={Info} tone="primary" message={text1} />
  ),
};

/** Renders the messages of `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastRenderers}
      position="bottom"
      bottomOffset={insets.bottom + TALLEST_FOOTER_HEIGHT + spacing.md}
    />
  );
}

function ToastMessage({icon, tone, message}: ToastMessageProps): ReactNode {
  const styles = useStyles();
  // The library renders an empty toast off screen before the first message.
  if (!message) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <IconTile icon={icon} tone={tone} shape="circle" size={32} />
      <AppText weight="medium" color="onInverseSurface">
        {message}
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
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
