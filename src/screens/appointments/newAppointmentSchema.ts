import * as v from 'valibot';
import type {Schedule} from '../../api/generated/client';
import {CreateAppointmentBody} from '../../api/generated/validation';
import {i18n} from '../../i18n';
import type {AppStackParamList} from '../../types/navigation';
import {
  getLocalDate,
  getLocalTime,
  type LocalDateTime,
} from '../../utils/dates';
import {createMoneySchema} from '../../utils/formSchemas';
import {formatCentavos} from '../../utils/money';
import {createStartTimeSchema} from './startTimeSchema';

const fields = CreateAppointmentBody.entries;

const detailsSchema = v.object({
  clientId: v.message(fields.clientId, () =>
    i18n.t('picker.required', {ns: 'clients'}),
  ),
  caseId: fields.caseId,
  durationMinutes: fields.durationMinutes,
  feeCentavos: createMoneySchema(fields.feeCentavos),
  mode: fields.mode,
});

export type NewAppointmentParams = AppStackParamList['NewAppointment'];
export type NewAppointmentValues = v.InferInput<typeof detailsSchema> & {
  startsAt: LocalDateTime;
};
export type NewAppointmentOutput = v.InferOutput<typeof detailsSchema> & {
  startsAt: string;
};

export function createNewAppointmentSchema(
  timeZone: string,
): v.GenericSchema<NewAppointmentValues, NewAppointmentOutput> {
  return v.object({
    ...detailsSchema.entries,
    startsAt: createStartTimeSchema(timeZone),
  });
}

/** The entry point supplies what it knows, and the lawyer's settings supply the rest. */
export function buildNewAppointmentValues(
  {slotMinutes, feeCentavos, modes, timezone}: Schedule,
  {clientId = '', caseId, startsAt}: NewAppointmentParams = {},
): NewAppointmentValues {
  return {
    clientId,
    caseId: caseId ?? null,
    startsAt: {
      date: getLocalDate(startsAt ?? Date.now(), timezone),
      time: startsAt ? getLocalTime(startsAt, timezone) : '',
    },
    durationMinutes: slotMinutes,
    feeCentavos: formatCentavos(feeCentavos),
    mode: modes[0],
  };
}
