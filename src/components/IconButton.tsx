import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {
  disabledStyle,
  makeStyles,
  radius,
  sizes,
  spacing,
  type ColorName,
} from '../theme';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

type IconButtonVariant = 'plain' | 'header' | 'headerControl' | 'headerPrimary';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  disabled?: boolean;
}

const MAX_BADGE_COUNT = 99;

const variantColors: Record<
  IconButtonVariant,
  {foreground: ColorName; background?: ColorName}
> = {
  plain: {foreground: 'textMuted'},
  header: {foreground: 'onHeader'},
  headerControl: {foreground: 'onHeader', background: 'headerControl'},
  headerPrimary: {foreground: 'onHeaderSelected', background: 'headerSelected'},
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {foreground, background} = variantColors[variant];

  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        disabled && disabledStyle,
      ]}>
      <Icon icon={icon} color={foreground} size={sizes.iconLarge} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="tag"
            weight="bold"
            color="onBadge"
            maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.badge,
  },
}));
