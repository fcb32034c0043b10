import * as v from 'valibot';
import {CreateClientBody} from '../../api/generated/validation';
import {
  createOptionalTextSchema,
  createTextSchema,
  emailSchema,
} from '../../utils/formSchemas';

const fields = CreateClientBody.entries;

export const clientSchema = v.object({
  fullName: createTextSchema(fields.fullName),
  phone: createOptionalTextSchema(fields.phone),
  email: createOptionalTextSchema(emailSchema),
  city: createOptionalTextSchema(fields.city),
});

export type ClientValues = v.InferInput<typeof clientSchema>;
export type ClientOutput = v.InferOutput<typeof clientSchema>;
