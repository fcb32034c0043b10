import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AvailabilityDay} from '../../api/generated/client';
import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {useAppTheme} from '../../context/AppThemeContext';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {makeStyles, maxFontScale, radius, spacing} from '../../theme';
import {countBookableSlots, getOccupancy} from './slots';

export interface DayButtonProps {
  day: AvailabilityDay;
  /** In the header it draws the day's occupancy; elsewhere, its count of free slots. */
  placement: 'header' | 'screen';
  isSelected: boolean;
  onPress: () => void;
}

const buttonColors = {
  header: {
    default: {foreground: 'onHeader', background: 'headerControl'},
    selected: {foreground: 'onHeaderSelected', background: 'headerSelected'},
  },
  screen: {
    default: {foreground: 'text', background: 'surface'},
    selected: {foreground: 'onPrimary', background: 'primary'},
  },
} as const;

export function DayButton({
  day,
  placement,
  isSelected,
  onPress,
}: DayButtonProps): ReactNode {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {t} = useTranslation('availability');
  const {today, formatPattern, formatCalendarDate} = useDateFormatter();
  const {foreground, background} =
    buttonColors[placement][isSelected ? 'selected' : 'default'];
  const weekday =
    day.date === today ? t('today') : formatPattern(day.date, 'ddd');
  const dayOfMonth = formatPattern(day.date, 'D');
  const freeCountLabel = t('freeCount', {count: countBookableSlots(day.slots)});
  const barStyle = [styles.bar, {backgroundColor: colors[foreground]}];
  const textProps = {
    color: foreground,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: maxFontScale.navigation,
  };

  return (
    <AppPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${weekday} ${dayOfMonth}, ${freeCountLabel}`}
      accessibilityHint={formatCalendarDate(day.date)}
      onPress={onPress}
      style={[
        styles.button,
        placement === 'screen' && styles.bordered,
        {backgroundColor: colors[background]},
      ]}>
      <AppText variant="caption" {...textProps}>
        {weekday}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {dayOfMonth}
      </AppText>
      {placement === 'header' ? (
        <View style={styles.occupancy}>
          <View style={[barStyle, styles.track]} />
          <View
            style={[barStyle, {width: `${getOccupancy(day.slots) * 100}%`}]}
          />
        </View>
      ) : (
        <AppText variant="tag" weight="regular" {...textProps}>
          {freeCountLabel}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  bordered: {borderWidth: 1, borderColor: colors.border},
  occupancy: {width: 28, height: 4, marginTop: spacing.xs, marginBottom: 2},
  bar: {position: 'absolute', height: '100%', borderRadius: radius.full},
  track: {width: '100%', opacity: 0.22},
}));
