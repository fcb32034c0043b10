import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {disabledStyle, sizes, spacing, type ColorName} from '../theme';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  maxTitleLines?: number;
  /** An `IconTile`, `Avatar` or `Icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  maxTitleLines,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="strong"
          color={titleColor}
          numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && disabledStyle]}
      {...accessibilityProps}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
