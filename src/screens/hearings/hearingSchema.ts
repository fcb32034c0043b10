import * as v from 'valibot';
import {CreateHearingBody} from '../../api/generated/validation';
import {i18n} from '../../i18n';
import type {LocalDateTime} from '../../utils/dates';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../utils/formSchemas';
import {createStartTimeSchema} from '../appointments/startTimeSchema';

const fields = CreateHearingBody.entries;

export interface HearingValues {
  title: string;
  startsAt: LocalDateTime;
  durationMinutes: number;
  location: string;
}

export interface HearingOutput {
  title: string;
  startsAt: string;
  durationMinutes: number;
  location: string | null;
}

/** A court sets the date, so the form suggests none and requires one. */
function createHearingStartSchema(
  timeZone: string,
): v.GenericSchema<LocalDateTime, string> {
  return v.pipe(
    v.object({date: v.string(), time: v.string()}),
    v.check(
      ({date}) => date !== '',
      () => i18n.t('form.dateRequired', {ns: 'hearings'}),
    ),
    createStartTimeSchema(timeZone),
  );
}

export function createHearingSchema(
  timeZone: string,
): v.GenericSchema<HearingValues, HearingOutput> {
  return v.object({
    title: createTextSchema(fields.title),
    startsAt: createHearingStartSchema(timeZone),
    durationMinutes: fields.durationMinutes,
    location: createOptionalTextSchema(fields.location),
  });
}

export function createAdjournmentSchema(
  currentStartsAt: string,
  timeZone: string,
): v.GenericSchema<
  Pick<HearingValues, 'startsAt'>,
  Pick<HearingOutput, 'startsAt'>
> {
  return v.object({
    startsAt: v.pipe(
      createHearingStartSchema(timeZone),
      v.check(
        startsAt => Date.parse(startsAt) !== Date.parse(currentStartsAt),
        () => i18n.t('adjourn.unchanged', {ns: 'hearings'}),
      ),
    ),
  });
}
