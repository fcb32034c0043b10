import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {disabledStyle, makeStyles, radius, sizes, spacing} from '../theme';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` when several chips can be selected; it adds a check mark. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.touchTarget, disabled && disabledStyle]}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && role === 'checkbox' && (
          <Icon icon={Check} color="primaryText" size={sizes.iconSmall} />
        )}
        <AppText variant="label" color={isSelected ? 'primaryText' : 'text'}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = makeStyles(colors => ({
  touchTarget: {maxWidth: '100%', paddingVertical: spacing.xs},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primarySoft},
}));
