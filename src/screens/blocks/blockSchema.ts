import * as v from 'valibot';
import {CreateBlockBody} from '../../api/generated/validation';
import type {AppForm} from '../../hooks/useAppForm';
import {createOptionalTextSchema} from '../../utils/formSchemas';

const localDateTimeSchema = v.object({date: v.string(), time: v.string()});

// The server checks the range. The bounds have the request's names, so its errors reach them.
export const blockSchema = v.object({
  isAllDay: v.boolean(),
  startsAt: localDateTimeSchema,
  endsAt: localDateTimeSchema,
  reason: createOptionalTextSchema(CreateBlockBody.entries.reason),
});

export type BlockForm = AppForm<
  v.InferInput<typeof blockSchema>,
  v.InferOutput<typeof blockSchema>
>;
