import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowSize} from '../hooks/useWindowSize';
import {spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** A centered message that fills its parent. Put it in a list or `ScreenScrollView`. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const {isShort} = useWindowSize();

  return (
    <View style={[styles.container, isShort && styles.compact]}>
      <IconTile
        icon={icon}
        tone={tone}
        shape="circle"
        size={isShort ? 64 : 104}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  // Keeps the action in view below a tall header.
  compact: {gap: spacing.md, paddingVertical: 0, paddingHorizontal: 0},
  texts: {gap: spacing.sm, width: '100%', maxWidth: 320},
  action: {minWidth: 160},
});
