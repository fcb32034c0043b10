import * as v from 'valibot';
import type {CaseDetail} from '../../api/generated/client';
import {CreateCaseBody} from '../../api/generated/validation';
import {i18n} from '../../i18n';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../utils/formSchemas';

const fields = CreateCaseBody.entries;

export const caseSchema = v.object({
  clientId: v.message(fields.clientId, () =>
    i18n.t('picker.required', {ns: 'clients'}),
  ),
  title: createTextSchema(fields.title),
  practiceArea: fields.practiceArea,
  docketNumber: createOptionalTextSchema(fields.docketNumber),
  court: createOptionalTextSchema(fields.court),
  opposingParty: createOptionalTextSchema(fields.opposingParty),
});

export const notesSchema = createTextSchema(fields.notes.wrapped);

export type CaseValues = v.InferInput<typeof caseSchema>;
export type CaseOutput = v.InferOutput<typeof caseSchema>;

export function buildCaseValues(caseFile: Partial<CaseDetail>): CaseValues {
  return {
    clientId: caseFile.clientId ?? '',
    title: caseFile.title ?? '',
    practiceArea: caseFile.practiceArea ?? null,
    docketNumber: caseFile.docketNumber ?? '',
    court: caseFile.court ?? '',
    opposingParty: caseFile.opposingParty ?? '',
  };
}
