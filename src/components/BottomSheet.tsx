import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useAppTheme} from '../context/AppThemeContext';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {durations, makeStyles, maxFontScale, radius, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SheetScrollView} from './SheetScrollView';
import {SheetQueue, SheetQueueContext, useSheetQueue} from './useSheetQueue';

export interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
}

export interface BottomSheetProps extends SheetProps {
  title: string;
  subtitle?: string;
  /** Called once the sheet is closed and gone, when a system picker can be presented. */
  onHidden?: () => void;
  /** `list` is full height, unpadded and not scrollable, for content that has its own list. */
  layout?: 'content' | 'list';
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

// On iOS `onModalHide` precedes the native dismissal, which would also dismiss a picker or a sheet
// presented meanwhile. Android has no `onDismiss`.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export function BottomSheet({
  isVisible,
  onClose,
  onHidden,
  title,
  subtitle,
  layout = 'content',
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  // A modal would otherwise stay above the screen that a notification opens.
  const isScreenFocused = useIsScreenFocused();
  const {isPresented, leaveQueue} = useSheetQueue(isVisible && isScreenFocused);
  const [nestedSheetQueue] = useState(() => new SheetQueue());

  function handleHidden(): void {
    leaveQueue();
    if (!isVisible) {
      onHidden?.();
    }
  }

  return (
    <Modal
      aria-label={title}
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...{[HIDDEN_EVENT]: handleHidden}}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.medium}
      animationOutTiming={durations.medium}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + spacing.lg}]}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            layout === 'list' && styles.fullHeight,
            !isVisible && styles.closing,
            {paddingBottom: insets.bottom},
          ]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={maxFontScale.navigation}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  color="textMuted"
                  maxFontSizeMultiplier={maxFontScale.navigation}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </View>
          <SheetQueueContext value={nestedSheetQueue}>
            {layout === 'list' ? (
              <View style={styles.fullHeight}>{children}</View>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
          </SheetQueueContext>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  modal: {margin: 0},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: {flex: 1},
  // A second tap during the closing animation must not repeat the action.
  closing: {pointerEvents: 'none'},
  header: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: {flex: 1, paddingTop: spacing.sm},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
