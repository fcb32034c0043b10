import {moment} from './moment';

/** An RFC 3339 instant, epoch milliseconds, or a local `YYYY-MM-DD` date or `YYYY-MM` month. */
export type DateInput = string | number;

/** A wall-clock `YYYY-MM-DD` date and `HH:mm` time. In a form, a part is empty until it is chosen. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const DAYS_PER_WEEK = 7;
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the `YYYY-MM-DD` date of `value` in `timeZone`. */
export function getLocalDate(value: DateInput, timeZone: string): string {
  return moment.tz(value, timeZone).format(LOCAL_DATE_FORMAT);
}

/** Returns the `HH:mm` time of `value` in `timeZone`. */
export function getLocalTime(value: DateInput, timeZone: string): string {
  return moment.tz(value, timeZone).format('HH:mm');
}

export function getLocalDateTime(
  value: DateInput,
  timeZone: string,
): LocalDateTime {
  return {
    date: getLocalDate(value, timeZone),
    time: getLocalTime(value, timeZone),
  };
}

/** Returns the UTC instant of a wall-clock time in `timeZone`. `localTime` may be `24:00`. */
export function toInstant(
  localDate: string,
  localTime: string,
  timeZone: string,
): string {
  return moment.tz(`${localDate}T${localTime}`, timeZone).utc().format();
}

export function addDays(localDate: string, dayCount: number): string {
  return moment.utc(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function addMinutes(instant: DateInput, minuteCount: number): string {
  return moment.utc(instant).add(minuteCount, 'minutes').format();
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

export function countMinutesBetween(start: DateInput, end: DateInput): number {
  return moment.utc(end).diff(moment.utc(start), 'minutes');
}

/** Returns the offset of `timeZone` at `instant`, such as `-06:00`. */
export function getUtcOffset(instant: DateInput, timeZone: string): string {
  return moment.tz(instant, timeZone).format('Z');
}
