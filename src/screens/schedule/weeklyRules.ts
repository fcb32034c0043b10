import type {ScheduleRule} from '../../api/generated/client';

/** Display order. The API numbers Sunday 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
export const END_OF_DAY = '24:00';

// Times are zero-padded `HH:mm`, so string order is chronological order.
type TimeRange = Pick<ScheduleRule, 'start' | 'end'>;

const MORNING_RANGE = {start: '09:00', end: '14:00'};
const AFTERNOON_RANGE = {start: '16:00', end: '19:00'};
const EVENING_RANGE = {start: '19:00', end: '21:00'};

export const OFFICE_RANGES = [MORNING_RANGE, AFTERNOON_RANGE];
export const OFFICE_WEEK_RULES = buildRules(WORKING_WEEKDAYS, OFFICE_RANGES);

function buildRules(weekdays: number[], ranges: TimeRange[]): ScheduleRule[] {
  return weekdays.flatMap(weekday =>
    ranges.map(({start, end}) => ({weekday, start, end})),
  );
}

export function getWeekdayRules(
  rules: ScheduleRule[],
  weekday: number,
): ScheduleRule[] {
  return rules.filter(rule => rule.weekday === weekday);
}

function parseMinuteOfDay(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function getRangeMinutes({start, end}: TimeRange): number {
  return parseMinuteOfDay(end) - parseMinuteOfDay(start);
}

/** Ranges are half-open: one may start at the minute at which another ends. */
export function findOverlappingRule(
  rules: ScheduleRule[],
  {weekday, start, end}: ScheduleRule,
): ScheduleRule | undefined {
  return getWeekdayRules(rules, weekday).find(
    rule => rule.start < end && start < rule.end,
  );
}

/** Appends the first usual range that is still free on `weekday`, or the latest one. */
export function addRange(
  rules: ScheduleRule[],
  weekday: number,
): ScheduleRule[] {
  const freeRule = buildRules([weekday], OFFICE_RANGES).find(
    candidate => !findOverlappingRule(rules, candidate),
  );
  return [...rules, freeRule ?? {weekday, ...EVENING_RANGE}];
}

/** Replaces the ranges of `targetWeekdays` with those of `sourceWeekday`. */
export function copyWeekday(
  rules: ScheduleRule[],
  sourceWeekday: number,
  targetWeekdays: number[],
): ScheduleRule[] {
  return [
    ...rules.filter(rule => !targetWeekdays.includes(rule.weekday)),
    ...buildRules(targetWeekdays, getWeekdayRules(rules, sourceWeekday)),
  ];
}

/** Gives `weekday` the ranges of the closest earlier weekday that has any. */
export function enableWeekday(
  rules: ScheduleRule[],
  weekday: number,
): ScheduleRule[] {
  const sourceWeekday = WEEKDAYS.slice(0, WEEKDAYS.indexOf(weekday))
    .filter(candidate => getWeekdayRules(rules, candidate).length > 0)
    .at(-1);
  return sourceWeekday === undefined
    ? addRange(rules, weekday)
    : copyWeekday(rules, sourceWeekday, [weekday]);
}

export function disableWeekday(
  rules: ScheduleRule[],
  weekday: number,
): ScheduleRule[] {
  return rules.filter(rule => rule.weekday !== weekday);
}

/** Returns "09:00 – 14:00 · 16:00 – 19:00". A line breaks only between ranges. */
export function formatRanges(ranges: TimeRange[]): string {
  return ranges
    .map(({start, end}) => `${start}\u00A0–\u2060\u00A0${end}`)
    .sort()
    .join(' · ');
}
