import type {
  PaymentCreate,
  PaymentItem,
  PaymentUpdate,
} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import {buildPayment} from '../records/payments';
import {
  findRecord,
  incrementVersion,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';

export function getTargetFields(
  {appointments, cases}: Pick<FakeAccount, 'appointments' | 'cases'>,
  {appointmentId, caseId}: Pick<PaymentCreate, 'appointmentId' | 'caseId'>,
): Partial<PaymentItem> {
  if (caseId) {
    const {title, client} = findRecord(cases, caseId);
    return {caseId, caseTitle: title, clientName: client.fullName};
  }
  const {id, caseFile, client} = findRecord(appointments, appointmentId!);
  return {
    appointmentId: id,
    caseId: caseFile?.id ?? null,
    caseTitle: caseFile?.title ?? null,
    clientName: client.fullName,
  };
}

export const paymentRoutes = {
  'POST /payments': ({
    account,
    body,
  }: FakeRequest<PaymentCreate>): PaymentItem => {
    const {paidOn, amountCentavos, method, reference = null} = body;
    const payment = buildPayment({
      paidOn,
      amountCentavos,
      method,
      reference,
      ...getTargetFields(account, body),
    });
    account.payments.unshift(payment);
    return payment;
  },

  'GET /payments/{id}': ({account, params}: FakeRequest): PaymentItem =>
    findRecord(account.payments, params.id),

  'PATCH /payments/{id}': ({
    account,
    params,
    body: {version, ...changes},
  }: FakeRequest<PaymentUpdate>): PaymentItem => {
    const payment = findRecord(account.payments, params.id);
    incrementVersion(payment, version);
    return Object.assign(payment, changes);
  },

  'DELETE /payments/{id}': ({account, params}: FakeRequest): void => {
    const payment = findRecord(account.payments, params.id);
    account.payments = account.payments.filter(other => other !== payment);
  },
} satisfies FakeRoutes;
