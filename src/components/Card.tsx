import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius, spacing} from '../theme';
import {AppPressable} from './AppPressable';

interface CardProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({onPress, style, ...viewProps}: CardProps): ReactNode {
  const styles = useStyles();
  if (onPress) {
    return (
      <AppPressable
        onPress={onPress}
        style={[styles.card, style]}
        {...viewProps}
      />
    );
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = makeStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
