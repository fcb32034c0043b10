import {useDateFormatter} from '../../hooks/useDateFormatter';
import {addDays} from '../../utils/dates';
import {capitalize} from '../../utils/text';

const REFERENCE_SUNDAY = '2027-01-03';

/** Returns a function that gives the capitalized name of an API weekday. */
export function useWeekdayName(): (weekday: number) => string {
  const {formatPattern} = useDateFormatter();
  return weekday =>
    capitalize(formatPattern(addDays(REFERENCE_SUNDAY, weekday), 'dddd'));
}
