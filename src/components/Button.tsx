import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {maxFontScale, radius, sizes, spacing, type ColorName} from '../theme';
import {AppPressable, type AppPressableProps} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSoft' | 'text';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

export interface ButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is 44 pt tall, for buttons inside a card. */
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
}

const variantColors: Record<ButtonVariant, ButtonColors> = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primaryText', background: 'primarySoft'},
  danger: {foreground: 'onPrimary', background: 'danger'},
  dangerSoft: {foreground: 'danger', background: 'dangerSoft'},
  text: {foreground: 'primaryText'},
};

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  return {
    foreground: 'textMuted',
    background: variant === 'text' ? undefined : 'neutralSoft',
  };
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = disabled
    ? getDisabledColors(variant)
    : variantColors[variant];

  return (
    <AppPressable
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[
        styles.button,
        styles[size],
        background && {backgroundColor: colors[background]},
        style,
      ]}
      {...pressableProps}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && icon && (
        <Icon icon={icon} color={foreground} size={sizes.iconMedium} />
      )}
      <AppText
        variant={size === 'regular' ? 'strong' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale.button}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: {
    minHeight: sizes.control,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
