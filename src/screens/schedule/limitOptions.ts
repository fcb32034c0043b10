import type {TFunction} from 'i18next';
import type {Option} from '../../types/option';
import {MINUTES_PER_HOUR} from '../../utils/dates';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const LIMIT_PRESETS = {
  minimumNoticeMinutes: [0, 1, 2, 4, 12, 24, 48, 72, 168].map(
    hours => hours * MINUTES_PER_HOUR,
  ),
  bufferMinutes: [0, 10, 15, 30, 45, 60],
  maxAdvanceDays: [7, 14, 30, 60, 90, 180, 365],
};

export type LimitName = keyof typeof LIMIT_PRESETS;
export const LIMIT_NAMES = Object.keys(LIMIT_PRESETS) as LimitName[];

function formatMinutes(minutes: number, t: TFunction<'schedule'>): string {
  if (minutes === 0) {
    return t('limits.none');
  }
  if (minutes % MINUTES_PER_DAY === 0) {
    return t('limits.days', {count: minutes / MINUTES_PER_DAY});
  }
  if (minutes % MINUTES_PER_HOUR === 0) {
    return t('limits.hours', {count: minutes / MINUTES_PER_HOUR});
  }
  return t('limits.minutes', {count: minutes});
}

/** Returns the presets of a limit, plus `savedValue`, since the API accepts other values too. */
export function buildLimitOptions(
  name: LimitName,
  savedValue: number,
  t: TFunction<'schedule'>,
): Option<number>[] {
  return [...new Set([...LIMIT_PRESETS[name], savedValue])]
    .sort((first, second) => first - second)
    .map(value => ({
      value,
      label:
        name === 'maxAdvanceDays'
          ? t('limits.days', {count: value})
          : formatMinutes(value, t),
    }));
}
