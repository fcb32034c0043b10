import type {
  Balance,
  Debt,
  DebtPage,
  ListDebtsParams,
  UnpaidMarkUpdate,
} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import {
  findRecord,
  incrementVersion,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';
import {sumAmounts} from '../sum';

export function buildCaseBalance(
  account: FakeAccount,
  caseId: string,
): Balance {
  const {version, agreedFeeCentavos: feeCentavos} = findRecord(
    account.cases,
    caseId,
  );
  const payments = account.payments.filter(
    payment => payment.caseId === caseId,
  );
  const paidCentavos = sumAmounts(
    payments.map(payment => payment.amountCentavos),
  );
  return {
    version,
    feeCentavos,
    payments,
    paidCentavos,
    owedCentavos: Math.max((feeCentavos ?? 0) - paidCentavos, 0),
    isMarkedUnpaid: false,
    isCoveredByCaseFee: false,
  };
}

function buildAppointmentBalance(
  account: FakeAccount,
  appointmentId: string,
): Balance {
  const {version, feeCentavos, caseId} = findRecord(
    account.appointments,
    appointmentId,
  );
  const payments = account.payments.filter(
    payment => payment.appointmentId === appointmentId,
  );
  const paidCentavos = sumAmounts(
    payments.map(payment => payment.amountCentavos),
  );
  const isMarkedUnpaid = account.unpaidAppointmentIds.includes(appointmentId);
  const isCoveredByCaseFee = account.cases.some(
    ({id, agreedFeeCentavos}) => id === caseId && agreedFeeCentavos !== null,
  );
  const isDebt = isMarkedUnpaid && !isCoveredByCaseFee;
  return {
    version,
    feeCentavos,
    payments,
    paidCentavos,
    owedCentavos: isDebt ? Math.max(feeCentavos - paidCentavos, 0) : 0,
    isMarkedUnpaid,
    isCoveredByCaseFee,
  };
}

function listDebts(account: FakeAccount): Debt[] {
  const caseDebts = account.cases.map(({id, title, client}) => ({
    clientId: client.id,
    clientName: client.fullName,
    caseId: id,
    caseTitle: title,
    appointmentId: null,
    startsAt: null,
    owedCentavos: buildCaseBalance(account, id).owedCentavos,
  }));
  const appointmentDebts = account.appointments.map(
    ({id, client, caseId, caseFile, startsAt}) => ({
      clientId: client.id,
      clientName: client.fullName,
      caseId,
      caseTitle: caseFile?.title ?? null,
      appointmentId: id,
      startsAt,
      owedCentavos: buildAppointmentBalance(account, id).owedCentavos,
    }),
  );
  return [...caseDebts, ...appointmentDebts].filter(
    debt => debt.owedCentavos > 0,
  );
}

export const balanceRoutes = {
  'GET /cases/{id}/balance': ({account, params}: FakeRequest): Balance =>
    buildCaseBalance(account, params.id),

  'GET /appointments/{id}/balance': ({account, params}: FakeRequest): Balance =>
    buildAppointmentBalance(account, params.id),

  'PATCH /appointments/{id}/balance': ({
    account,
    params,
    body,
  }: FakeRequest<UnpaidMarkUpdate>): Balance => {
    incrementVersion(findRecord(account.appointments, params.id), body.version);
    const otherIds = account.unpaidAppointmentIds.filter(
      id => id !== params.id,
    );
    account.unpaidAppointmentIds = body.isMarkedUnpaid
      ? [...otherIds, params.id]
      : otherIds;
    return buildAppointmentBalance(account, params.id);
  },

  'GET /income/owed': ({
    account,
    query,
  }: FakeRequest<void, ListDebtsParams>): DebtPage => {
    const debts = listDebts(account);
    return {
      ...paginate(debts, query),
      totalCentavos: sumAmounts(debts.map(debt => debt.owedCentavos)),
    };
  },
} satisfies FakeRoutes;
