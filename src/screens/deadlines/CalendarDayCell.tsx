import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalculatedDay, DayRole} from '../../api/generated/client';
import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {useAppTheme} from '../../context/AppThemeContext';
import {
  maxFontScale,
  radius,
  sizes,
  toneColors,
  type ColorName,
} from '../../theme';
import type {DateFormatter} from '../../utils/dateFormatter';

interface CalendarDayCellProps {
  day: CalculatedDay;
  isDueDate: boolean;
  /** A prop, because a long count has hundreds of cells and the hook starts a timer for each caller. */
  formatter: DateFormatter;
  onToggle?: (date: string) => void;
}

const roleColors: Record<
  DayRole | 'due',
  {foreground: ColorName; background: ColorName}
> = {
  notice: toneColors.warning,
  waiting: toneColors.warning,
  effective: toneColors.warning,
  counted: toneColors.primary,
  skipped: toneColors.neutral,
  due: {foreground: 'onPrimary', background: 'danger'},
};

/** Only the lawyer's own non-business dates can be added or removed. */
function canToggleDay({role, skipReason}: CalculatedDay): boolean {
  return role === 'skipped'
    ? skipReason === 'added_by_lawyer'
    : role !== 'notice';
}

export function CalendarDayCell({
  day,
  isDueDate,
  formatter,
  onToggle,
}: CalendarDayCellProps): ReactNode {
  const {t} = useTranslation('deadlines');
  const {colors} = useAppTheme();
  const {date, dayNumber, skipReason} = day;
  const role = isDueDate ? 'due' : day.role;
  const {foreground, background} = roleColors[role];
  const style = [styles.cell, {backgroundColor: colors[background]}];
  const dayOfMonth = formatter.formatPattern(date, 'D');
  const caption = t(`calendar.roles.${role}`, {dayNumber});
  const label = [
    `${dayOfMonth} ${caption}`,
    formatter.formatCalendarDate(date),
    skipReason && t(`skipReasons.${skipReason}`),
  ]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <AppText
        weight="bold"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale.navigation}
        style={role === 'skipped' && styles.skipped}>
        {dayOfMonth}
      </AppText>
      <AppText
        variant="tab"
        color={foreground}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale.navigation}>
        {caption}
      </AppText>
    </>
  );

  if (!onToggle || !canToggleDay(day)) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={t(
        skipReason ? 'calendar.restoreHint' : 'calendar.skipHint',
      )}
      hitSlop={2}
      onPress={() => onToggle(date)}
      style={style}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.slot,
  },
  skipped: {fontWeight: '400', textDecorationLine: 'line-through'},
});
