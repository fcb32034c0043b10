import * as v from 'valibot';
import {CreatePaymentBody} from '../../api/generated/validation';
import type {AppForm} from '../../hooks/useAppForm';
import {
  createMoneySchema,
  createOptionalTextSchema,
} from '../../utils/formSchemas';

const {entries} = CreatePaymentBody;

export const paymentSchema = v.object({
  amountCentavos: createMoneySchema(entries.amountCentavos),
  paidOn: entries.paidOn,
  method: entries.method,
  reference: createOptionalTextSchema(entries.reference),
});

export type PaymentForm = AppForm<
  v.InferInput<typeof paymentSchema>,
  v.InferOutput<typeof paymentSchema>
>;
