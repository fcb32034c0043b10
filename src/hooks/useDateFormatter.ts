import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeZone} from '../context/TimeZoneContext';
import {resolveLanguage} from '../i18n';
import {createDateFormatter, type DateFormatter} from '../utils/dateFormatter';
import {getLocalDate} from '../utils/dates';
import {useClockValue} from './useNow';

/** Formats dates in the lawyer's zone and language. Its `today` rolls over at midnight. */
export function useDateFormatter(): DateFormatter {
  const timeZone = useTimeZone();
  const language = resolveLanguage(useTranslation().i18n.language);
  const today = useClockValue(now => getLocalDate(now, timeZone));

  return useMemo(
    () => createDateFormatter({timeZone, language, today}),
    [timeZone, language, today],
  );
}
