import type {
  ClientCreate,
  ClientDetail,
  ClientPage,
  ClientSummary,
  ClientUpdate,
  ListClientsParams,
} from '../../../src/api/generated/client';
import {matchesQuery} from '../../../src/utils/search';
import type {FakeAccount} from '../account';
import {generateId} from '../ids';
import {buildClient} from '../records/clients';
import {
  findRecord,
  incrementVersion,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';
import {toCaseListItem} from './cases';
import {findOpposingCases} from './conflictsOfInterest';
import {listLinkedAppointments} from './linkedAppointments';

/** Treats every number as Mexican. */
function normalizePhone(phone: string | null | undefined): string | null {
  return phone ? `+52${phone.replace(/\D/g, '').slice(-10)}` : null;
}

function toClientDetail(
  account: FakeAccount,
  client: ClientSummary,
): ClientDetail {
  return {
    ...client,
    noShowCount: account.appointments.filter(
      appointment =>
        appointment.client.id === client.id &&
        appointment.cancellationType === 'no_show',
    ).length,
    cases: account.cases
      .filter(({clientId}) => clientId === client.id)
      .map(caseFile => toCaseListItem(account, caseFile)),
    appointments: listLinkedAppointments(account, client.id),
    opposingCases: findOpposingCases(account, client.fullName),
  };
}

function updateEmbeddedClients(
  {appointments, cases}: FakeAccount,
  {id, fullName, email, phone, city}: ClientSummary,
): void {
  for (const {client} of [...appointments, ...cases]) {
    if (client.id === id) {
      Object.assign(client, {fullName, email, phone, city});
    }
  }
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

  'PATCH /clients/{id}': ({
    account,
    params,
    body: {version, ...changes},
  }: FakeRequest<ClientUpdate>): ClientDetail => {
    const client = findRecord(account.clients, params.id);
    incrementVersion(client, version);
    Object.assign(client, changes);
    client.phone = normalizePhone(client.phone);
    updateEmbeddedClients(account, client);
    return toClientDetail(account, client);
  },
} satisfies FakeRoutes;
