import {
  addDays,
  addMinutes,
  getLocalDateTime,
  toInstant,
  type LocalDateTime,
} from '../../utils/dates';

/** With `isAllDay`, the times are ignored and the end date is included. */
export interface LocalRange {
  isAllDay: boolean;
  startsAt: LocalDateTime;
  endsAt: LocalDateTime;
}

export interface InstantRange {
  startsAt: string;
  endsAt: string;
}

export const START_OF_DAY = '00:00';
const DEFAULT_DURATION_MINUTES = 60;

/** Returns `range` in local times, or all of `today` when there is none. */
export function buildInitialRange(
  {startsAt, endsAt}: Partial<InstantRange>,
  today: string,
  timeZone: string,
): LocalRange {
  if (startsAt && endsAt) {
    return {
      isAllDay: false,
      startsAt: getLocalDateTime(startsAt, timeZone),
      endsAt: getLocalDateTime(endsAt, timeZone),
    };
  }
  return {
    isAllDay: true,
    startsAt: {date: today, time: '09:00'},
    endsAt: {date: today, time: '10:00'},
  };
}

export function toInstantRange(
  {isAllDay, startsAt, endsAt}: LocalRange,
  timeZone: string,
): InstantRange {
  if (isAllDay) {
    return {
      startsAt: toInstant(startsAt.date, START_OF_DAY, timeZone),
      endsAt: toInstant(addDays(endsAt.date, 1), START_OF_DAY, timeZone),
    };
  }
  return {
    startsAt: toInstant(startsAt.date, startsAt.time, timeZone),
    endsAt: toInstant(endsAt.date, endsAt.time, timeZone),
  };
}

/** Returns the end of `range`, moved forward when the start has passed it. */
export function getEndAfterStart(
  {isAllDay, startsAt, endsAt}: LocalRange,
  timeZone: string,
): LocalDateTime {
  if (endsAt.date > startsAt.date) {
    return endsAt;
  }
  if (isAllDay || endsAt.time > startsAt.time) {
    return {...endsAt, date: startsAt.date};
  }
  const start = toInstant(startsAt.date, startsAt.time, timeZone);
  return getLocalDateTime(
    addMinutes(start, DEFAULT_DURATION_MINUTES),
    timeZone,
  );
}
