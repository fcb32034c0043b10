import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, spacing} from '../theme';
import {OfflineBar} from './OfflineBar';

interface ScreenProps {
  header: ReactNode;
  /** The screen's main actions. They stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, content, offline bar, footer and bottom inset. */
export function Screen({header, footer, children}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, !footer && {paddingBottom: bottomInset}]}>
      {header}
      <View style={styles.content}>{children}</View>
      <OfflineBar />
      {footer && (
        <KeyboardStickyView
          offset={{opened: bottomInset}}
          style={[styles.footer, {paddingBottom: bottomInset + spacing.md}]}>
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
