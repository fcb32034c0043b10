import type {
  CaseDetail,
  CaseListItem,
  ClientCreate,
  ClientDetail,
  ClientPage,
  ClientSummary,
  ConflictsOfInterest,
  FindConflictsOfInterestParams,
  ListClientsParams,
  OpposingCase,
} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import {generateId} from '../ids';
import {buildClient} from '../records/clients';
import {
  findRecord,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';
import {matchesQuery} from '../search';
import {listByStatus} from './appointments';

/** Treats every number as Mexican. */
export function normalizePhone(
  phone: string | null | undefined,
): string | null {
  return phone ? `+52${phone.replace(/\D/g, '').slice(-10)}` : null;
}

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

function findOpposingCases({cases}: FakeAccount, name: string): OpposingCase[] {
  return cases
    .filter(({opposingParty}) => opposingParty === name)
    .map(({id, title, status, client}) => ({
      id,
      title,
      status,
      opposingParty: name,
      clientName: client.fullName,
    }));
}

export function toClientDetail(
  account: FakeAccount,
  client: ClientSummary,
): ClientDetail {
  const appointments = account.appointments
    .filter(appointment => appointment.client.id === client.id)
    .sort((first, second) => second.startsAt.localeCompare(first.startsAt))
    .map(
      ({
        id,
        caseId,
        startsAt,
        durationMinutes,
        mode,
        status,
        cancellationType,
        feeCentavos,
      }) => ({
        id,
        caseId,
        startsAt,
        durationMinutes,
        mode,
        status,
        cancellationType,
        feeCentavos,
      }),
    );
  return {
    ...client,
    noShowCount: appointments.filter(
      ({cancellationType}) => cancellationType === 'no_show',
    ).length,
    cases: account.cases
      .filter(({clientId}) => clientId === client.id)
      .map(caseFile => toCaseListItem(account, caseFile)),
    appointments: paginate(appointments, {}),
    opposingCases: findOpposingCases(account, client.fullName),
  };
}

export const clientRoutes = {
  'GET /clients': ({
    account,
    query,
  }: FakeRequest<void, ListClientsParams>): ClientPage => {
    const clients = account.clients
      .filter(({fullName, phone}) =>
        query.phone
          ? phone === normalizePhone(query.phone)
          : matchesQuery(query.query, fullName, phone),
      )
      .sort((first, second) => first.fullName.localeCompare(second.fullName));
    return paginate(clients, query);
  },

  'POST /clients': ({
    account,
    body,
  }: FakeRequest<ClientCreate>): ClientDetail => {
    const client = buildClient({
      email: null,
      city: null,
      ...body,
      id: body.id ?? generateId(),
      phone: normalizePhone(body.phone),
      isFromDirectory: false,
    });
    account.clients.push(client);
    return toClientDetail(account, client);
  },

  'GET /clients/{id}': ({account, params}: FakeRequest): ClientDetail =>
    toClientDetail(account, findRecord(account.clients, params.id)),

  'GET /conflicts-of-interest': ({
    account,
    query,
  }: FakeRequest<
    void,
    FindConflictsOfInterestParams
  >): ConflictsOfInterest => ({
    clients: account.clients
      .filter(({fullName}) => fullName === query.name)
      .map(({id, fullName}) => ({id, fullName})),
    cases: findOpposingCases(account, query.name),
  }),
} satisfies FakeRoutes;
