import type {FakeAccount} from './account';
import {FakeApiError} from './errors';
import type {FakeSession, FakeSessionStore} from './sessions';

const DEFAULT_PAGE_SIZE = 50;

export interface RequestInput<Body = unknown, Query = unknown> {
  params: Record<string, string>;
  query: Query;
  body: Body;
}

export interface PublicFakeRequest<
  Body = void,
  Query = void,
> extends RequestInput<Body, Query> {
  now: Date;
  accounts: FakeAccount[];
  sessions: FakeSessionStore;
}

export interface FakeRequest<
  Body = void,
  Query = void,
> extends PublicFakeRequest<Body, Query> {
  session: FakeSession;
  /** The records of the lawyer who sent the request. */
  account: FakeAccount;
}

/** Keys have the form `GET /things/{id}`. A handler that returns nothing answers 204. */
export type FakeRoutes = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  (request: FakeRequest<never, never>) => unknown
>;

export function findRecord<Item extends {id: string}>(
  records: Item[],
  id: string,
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (record === undefined) {
    throw new FakeApiError({code: 'not_found'});
  }
  return record;
}

export function incrementVersion(
  record: {version: number},
  expectedVersion: number,
): void {
  if (record.version !== expectedVersion) {
    throw new FakeApiError({code: 'version_conflict'});
  }
  record.version += 1;
}

export function paginate<Item>(
  records: Item[],
  {cursor, limit = DEFAULT_PAGE_SIZE}: {cursor?: string | null; limit?: number},
): {items: Item[]; nextCursor: string | null} {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
