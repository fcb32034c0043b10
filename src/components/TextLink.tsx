import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing, type ColorName} from '../theme';
import {AppPressable, type AppPressableProps} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface TextLinkProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  /** Set it where the link has the color of the text around it. */
  isUnderlined?: boolean;
}

/** An inline action without padding, so that its text aligns with the content around it. */
export function TextLink({
  label,
  icon,
  color = 'primaryText',
  isUnderlined,
  style,
  ...pressableProps
}: TextLinkProps): ReactNode {
  const foreground = pressableProps.disabled ? 'textMuted' : color;
  return (
    <AppPressable style={[styles.link, style]} {...pressableProps}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.iconMedium} />}
      <AppText
        weight="medium"
        color={foreground}
        style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  underlined: {textDecorationLine: 'underline'},
});
