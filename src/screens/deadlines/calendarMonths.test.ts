import type {CalculatedDay} from '../../api/generated/client';
import {addDays} from '../../utils/dates';
import {buildCalendarMonths} from './calendarMonths';

/** Returns each month's weeks as text, with `--` for an empty cell. */
function formatMonths(firstDate: string, dayCount: number) {
  const days = Array.from({length: dayCount}, (_, index): CalculatedDay => ({
    date: addDays(firstDate, index),
    role: 'counted',
    dayNumber: index + 1,
    skipReason: null,
  }));
  return Object.fromEntries(
    buildCalendarMonths(days).map(({month, weeks}) => [
      month,
      weeks.map(week => week.map(day => day?.date.slice(-2) ?? '--').join(' ')),
    ]),
  );
}

it('puts a Sunday in the last column', () => {
  expect(formatMonths('2027-02-07', 3)).toEqual({
    '2027-02': ['-- -- -- -- -- -- 07', '08 09 -- -- -- -- --'],
  });
});

it('splits a week that spans two years', () => {
  expect(formatMonths('2026-12-30', 4)).toEqual({
    '2026-12': ['-- -- 30 31 -- -- --'],
    '2027-01': ['-- -- -- -- 01 02 --'],
  });
});
