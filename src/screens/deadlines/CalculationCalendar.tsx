import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CalculatedDeadline} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {maxFontScale, spacing} from '../../theme';
import {addDays, DAYS_PER_WEEK} from '../../utils/dates';
import {capitalize} from '../../utils/text';
import {CalendarDayCell} from './CalendarDayCell';
import {buildCalendarMonths} from './calendarMonths';

interface CalculationCalendarProps {
  result: CalculatedDeadline;
  /** Adds or removes one of the court's non-business dates. Without it the calendar is read-only. */
  onToggleDate?: (date: string) => void;
}

const REFERENCE_MONDAY = '2027-01-04';
const CELL_GAP = 3;

export function CalculationCalendar({
  result,
  onToggleDate,
}: CalculationCalendarProps): ReactNode {
  const formatter = useDateFormatter();
  const weekdayNames = Array.from({length: DAYS_PER_WEEK}, (_, index) =>
    formatter.formatPattern(addDays(REFERENCE_MONDAY, index), 'ddd'),
  );

  return buildCalendarMonths(result.days).map(({month, weeks}) => (
    <View key={month} style={styles.month}>
      <AppText role="heading" variant="label">
        {capitalize(formatter.formatMonthAndYear(month))}
      </AppText>
      <View aria-hidden style={styles.week}>
        {weekdayNames.map(name => (
          <AppText
            key={name}
            variant="tag"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={maxFontScale.navigation}
            style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) =>
            day ? (
              <CalendarDayCell
                key={day.date}
                day={day}
                isDueDate={day.date === result.dueDate}
                formatter={formatter}
                onToggle={onToggleDate}
              />
            ) : (
              <View key={columnIndex} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  month: {gap: CELL_GAP},
  week: {flexDirection: 'row', gap: CELL_GAP},
  weekday: {flex: 1, paddingTop: spacing.xs},
  emptyCell: {flex: 1},
});
