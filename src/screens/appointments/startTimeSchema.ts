import * as v from 'valibot';
import {i18n} from '../../i18n';
import {toInstant} from '../../utils/dates';

/** A wall-clock start in the lawyer's zone. `time` is empty until it is chosen. */
export interface LocalStart {
  date: string;
  time: string;
}

export function createStartTimeSchema(
  timeZone: string,
): v.GenericSchema<LocalStart, string> {
  return v.pipe(
    v.object({date: v.string(), time: v.string()}),
    v.check(
      ({time}) => time !== '',
      () => i18n.t('startTime.timeRequired', {ns: 'appointments'}),
    ),
    v.transform(({date, time}) => toInstant(date, time, timeZone)),
  );
}
