import type {
  CaseCreate,
  CaseDetail,
  CaseListItem,
  CasePage,
  CaseUpdate,
  ListCasesParams,
} from '../../../src/api/generated/client';
import {matchesQuery} from '../../../src/utils/search';
import type {FakeAccount} from '../account';
import {generateId} from '../ids';
import {buildCase} from '../records/cases';
import {
  findRecord,
  incrementVersion,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';
import {listByStatus} from './appointments';
import {buildCaseBalance} from './balances';
import {findConflictingClients, findOpposingCases} from './conflictsOfInterest';
import {listDeadlines} from './deadlines';
import {listHearings} from './hearings';
import {listLinkedAppointments} from './linkedAppointments';

export function toCaseListItem(
  account: FakeAccount,
  {id, title, status, docketNumber, client}: CaseDetail,
): CaseListItem {
  const nextAppointment = listByStatus(account, 'pending').find(
    ({caseId}) => caseId === id,
  );
  return {
    id,
    title,
    status,
    docketNumber,
    clientId: client.id,
    clientName: client.fullName,
    nextAppointmentAt: nextAppointment?.startsAt ?? null,
  };
}

function toCaseDetail(
  account: FakeAccount,
  caseFile: CaseDetail,
  now: Date,
): CaseDetail {
  const {id, client, opposingParty} = caseFile;
  const {paidCentavos, owedCentavos} = buildCaseBalance(account, id);
  return {
    ...caseFile,
    paidCentavos,
    owedCentavos,
    appointments: listLinkedAppointments(account, id),
    hearings: listHearings(account).filter(({caseId}) => caseId === id),
    deadlines: listDeadlines(account, now).filter(({caseId}) => caseId === id),
    conflictingClients: findConflictingClients(account, opposingParty),
    opposingCases: findOpposingCases(account, client.fullName),
  };
}

export const caseRoutes = {
  'GET /cases': ({
    account,
    query,
  }: FakeRequest<void, ListCasesParams>): CasePage => {
    const items = account.cases
      .filter(({status}) => !query.status || status === query.status)
      .filter(({title, client, docketNumber, court, opposingParty}) =>
        matchesQuery(
          query.query,
          title,
          client.fullName,
          docketNumber,
          court,
          opposingParty,
        ),
      )
      .map(caseFile => toCaseListItem(account, caseFile));
    return {
      ...paginate(items, query),
      openCount: account.cases.filter(({status}) => status === 'open').length,
    };
  },

  'POST /cases': ({
    account,
    body,
    now,
  }: FakeRequest<CaseCreate>): CaseDetail => {
    const caseFile = buildCase({
      ...body,
      id: body.id ?? generateId(),
      client: findRecord(account.clients, body.clientId),
      createdAt: now.toISOString(),
    });
    account.cases.unshift(caseFile);
    return toCaseDetail(account, caseFile, now);
  },

  'GET /cases/{id}': ({account, params, now}: FakeRequest): CaseDetail =>
    toCaseDetail(account, findRecord(account.cases, params.id), now),

  'PATCH /cases/{id}': ({
    account,
    params,
    body: {version, ...changes},
    now,
  }: FakeRequest<CaseUpdate>): CaseDetail => {
    const caseFile = findRecord(account.cases, params.id);
    incrementVersion(caseFile, version);
    const {id, title, status} = Object.assign(caseFile, changes);
    for (const appointment of account.appointments) {
      if (appointment.caseId === id) {
        appointment.caseFile = {id, title, status};
      }
    }
    return toCaseDetail(account, caseFile, now);
  },
} satisfies FakeRoutes;
