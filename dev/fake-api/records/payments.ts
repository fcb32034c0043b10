import type {PaymentItem} from '../../../src/api/generated/client';
import {generateId} from '../ids';

export function buildPayment(
  overrides: Partial<PaymentItem> = {},
): PaymentItem {
  return {
    id: generateId(),
    version: 1,
    appointmentId: null,
    caseId: null,
    caseTitle: null,
    clientName: 'Rosa Elena Castañeda',
    paidOn: '2027-02-05',
    amountCentavos: 30_000,
    method: 'transfer',
    reference: null,
    ...overrides,
  };
}
