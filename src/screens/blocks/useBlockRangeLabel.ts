import {useTranslation} from 'react-i18next';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {addMinutes, getLocalDate} from '../../utils/dates';
import {capitalize} from '../../utils/text';
import {START_OF_DAY, type InstantRange} from './blockRange';

interface BlockRangeLabel {
  dates: string;
  times: string;
}

/** Returns a function that describes a block, such as "Martes 12 de enero" and "Todo el día". */
export function useBlockRangeLabel(): (range: InstantRange) => BlockRangeLabel {
  const {t} = useTranslation('blocks');
  const {timeZone, formatCalendarDate, formatShortDate, formatTime} =
    useDateFormatter();

  return ({startsAt, endsAt}) => {
    const firstDate = getLocalDate(startsAt, timeZone);
    // `endsAt` is exclusive: a block that ends at midnight does not reach the next day.
    const lastDate = getLocalDate(addMinutes(endsAt, -1), timeZone);
    const start = formatTime(startsAt);
    const end = formatTime(endsAt);
    const dates = capitalize(
      firstDate === lastDate
        ? formatCalendarDate(firstDate)
        : `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`,
    );

    if (end !== START_OF_DAY) {
      const key = firstDate === lastDate ? 'sameDay' : 'severalDays';
      return {dates, times: t(`range.${key}`, {start, end})};
    }
    if (start !== START_OF_DAY) {
      return {dates, times: t('range.untilEndOfDay', {start})};
    }
    return {dates, times: t('allDay')};
  };
}
