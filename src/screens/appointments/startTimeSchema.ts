import * as v from 'valibot';
import {i18n} from '../../i18n';
import {toInstant, type LocalDateTime} from '../../utils/dates';

export function createStartTimeSchema(
  timeZone: string,
): v.GenericSchema<LocalDateTime, string> {
  return v.pipe(
    v.object({date: v.string(), time: v.string()}),
    v.check(
      ({time}) => time !== '',
      () => i18n.t('startTime.timeRequired', {ns: 'appointments'}),
    ),
    v.transform(({date, time}) => toInstant(date, time, timeZone)),
  );
}
