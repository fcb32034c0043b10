import type {
  ConflictingClient,
  ConflictsOfInterest,
  FindConflictsOfInterestParams,
  OpposingCase,
} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import type {FakeRequest, FakeRoutes} from '../routing';

// Names match only when equal. The server also matches partial names.

export function findConflictingClients(
  {clients}: FakeAccount,
  name: string | null,
): ConflictingClient[] {
  return clients
    .filter(({fullName}) => fullName === name)
    .map(({id, fullName}) => ({id, fullName}));
}

export function findOpposingCases(
  {cases}: FakeAccount,
  name: string,
): OpposingCase[] {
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

export const conflictOfInterestRoutes = {
  'GET /conflicts-of-interest': ({
    account,
    query,
  }: FakeRequest<
    void,
    FindConflictsOfInterestParams
  >): ConflictsOfInterest => ({
    clients: findConflictingClients(account, query.name),
    cases: findOpposingCases(account, query.name),
  }),
} satisfies FakeRoutes;
