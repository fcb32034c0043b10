import {i18n, type Language} from '../i18n';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  type DateInput,
} from './dates';
import {moment} from './moment';
import {capitalize} from './text';

interface DateFormatterOptions {
  timeZone: string;
  language: Language;
  /** The current `YYYY-MM-DD` date in `timeZone`. */
  today: string;
}

type Format = (value: DateInput) => string;

/** Spanish results are lower case; `capitalize` those that start a sentence. */
export interface DateFormatter extends DateFormatterOptions {
  /** Any moment pattern: `ddd` is "mié", `dddd D` is "martes 12", `MMM` is "dic". */
  formatPattern: (value: DateInput, pattern: string) => string;
  /** "17:00" */
  formatTime: Format;
  /** "17:00 – 18:00" */
  formatTimeRange: (start: DateInput, end: DateInput) => string;
  /** "a las 17:00", "a la 01:00" */
  formatAtTime: Format;
  /** "martes 12 de enero". This and the next two add the year when it is not the current one. */
  formatCalendarDate: Format;
  /** "12 de enero" */
  formatDayAndMonth: Format;
  /** "mar 12 ene" */
  formatShortDate: Format;
  /** "diciembre de 2026" */
  formatMonthAndYear: Format;
  /** "hoy", "mañana", "ayer", "jueves 14 de enero" */
  formatRelativeDay: Format;
  /** "hoy, martes 12 de enero", "jueves 14 de enero" */
  formatFullDay: Format;
  /** "hoy, 17:00", "jueves 14 de enero, 11:00" */
  formatDateTime: Format;
  /** For use inside a sentence: "hoy a las 17:00", "el jueves 14 de enero a las 11:00" */
  formatDateTimePhrase: Format;
  /** `SectionHeader` props: "Hoy" with "martes 12 de enero", or "Jueves" with "14 de enero". */
  formatDayHeading: (value: DateInput) => {title: string; caption: string};
}

const relativeDayKeys = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function createDateFormatter(
  options: DateFormatterOptions,
): DateFormatter {
  const {timeZone, language, today} = options;
  const t = i18n.getFixedT(language, 'common', 'dates');

  function formatPattern(value: DateInput, pattern: string): string {
    return moment.tz(value, timeZone).locale(language).format(pattern);
  }

  function formatNamedPattern(
    value: DateInput,
    name: 'calendarDate' | 'dayAndMonth' | 'shortDate',
  ): string {
    const isCurrentYear = today.startsWith(formatPattern(value, 'YYYY'));
    return formatPattern(
      value,
      t(isCurrentYear ? `patterns.${name}` : `patterns.${name}WithYear`),
    );
  }

  function getRelativeDayName(value: DateInput): string | undefined {
    const key = relativeDayKeys.get(
      countDaysBetween(today, getLocalDate(value, timeZone)),
    );
    return key && t(key);
  }

  const formatTime: Format = value => getLocalTime(value, timeZone);
  const formatCalendarDate: Format = value =>
    formatNamedPattern(value, 'calendarDate');
  const formatDayAndMonth: Format = value =>
    formatNamedPattern(value, 'dayAndMonth');
  const formatRelativeDay: Format = value =>
    getRelativeDayName(value) ?? formatCalendarDate(value);
  const formatAtTime: Format = value => {
    const time = formatTime(value);
    return t(time.startsWith('01:') ? 'atOneOClock' : 'atTime', {time});
  };

  return {
    ...options,
    formatPattern,
    formatTime,
    formatAtTime,
    formatCalendarDate,
    formatDayAndMonth,
    formatRelativeDay,
    formatTimeRange: (start, end) =>
      `${formatTime(start)} – ${formatTime(end)}`,
    formatShortDate: value => formatNamedPattern(value, 'shortDate'),
    formatMonthAndYear: value =>
      formatPattern(value, t('patterns.monthAndYear')),
    formatFullDay: value =>
      [getRelativeDayName(value), formatCalendarDate(value)]
        .filter(Boolean)
        .join(', '),
    formatDateTime: value =>
      `${formatRelativeDay(value)}, ${formatTime(value)}`,
    formatDateTimePhrase: value => {
      const day =
        getRelativeDayName(value) ??
        t('onDate', {date: formatCalendarDate(value)});
      return `${day} ${formatAtTime(value)}`;
    },
    formatDayHeading: value => {
      const dayName = getRelativeDayName(value);
      return {
        title: capitalize(dayName ?? formatPattern(value, 'dddd')),
        caption: dayName ? formatCalendarDate(value) : formatDayAndMonth(value),
      };
    },
  };
}
