import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, spacing} from '../theme';

interface HeaderProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The teal surface that extends under the status bar. */
export function Header({style, children}: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.sm}, style]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
}));
