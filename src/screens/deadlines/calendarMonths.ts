import type {CalculatedDay} from '../../api/generated/client';
import {DAYS_PER_WEEK} from '../../utils/dates';
import {moment} from '../../utils/moment';

/** Monday to Sunday. A date outside the month or the calculation is null. */
type CalendarWeek = (CalculatedDay | null)[];

export interface CalendarMonth {
  /** `YYYY-MM` */
  month: string;
  weeks: CalendarWeek[];
}

function buildWeeks(days: CalculatedDay[]): CalendarWeek[] {
  const leadingCellCount = moment.utc(days[0].date).isoWeekday() - 1;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from(
      {length: DAYS_PER_WEEK},
      (_day, columnIndex) =>
        days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ??
        null,
    ),
  );
}

/** Lays out consecutive `days` as the weeks of each month that they cover. */
export function buildCalendarMonths(days: CalculatedDay[]): CalendarMonth[] {
  const months = new Set(days.map(({date}) => date.slice(0, 'YYYY-MM'.length)));
  return [...months].map(month => ({
    month,
    weeks: buildWeeks(days.filter(({date}) => date.startsWith(month))),
  }));
}
