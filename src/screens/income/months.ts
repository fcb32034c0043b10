import {moment} from '../../utils/moment';

const MONTH_FORMAT = 'YYYY-MM';

/** Returns the `YYYY-MM` month that is `monthCount` months after a local date or month. */
export function addMonths(value: string, monthCount: number): string {
  return moment.utc(value).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function hasMonthStarted(month: string, today: string): boolean {
  return `${month}-01` <= today;
}

export function listMonthsOfYear(year: number): string[] {
  return Array.from({length: 12}, (_, index) => addMonths(`${year}-01`, index));
}
