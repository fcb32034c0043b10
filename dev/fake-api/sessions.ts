import type {FakeAccount} from './account';
import {FakeApiError} from './errors';
import {generateId} from './ids';

export interface FakeSession {
  id: string;
  account: FakeAccount;
  accessToken: string;
  refreshToken: string;
}

export interface FakeSessionStore {
  createSession(account: FakeAccount): FakeSession;
  /** Throws `invalid_token` when no session matches. */
  findSession(predicate: (session: FakeSession) => boolean): FakeSession;
  /** Revokes every session when `predicate` is omitted. */
  revokeSessions(predicate?: (session: FakeSession) => boolean): void;
  expireAccessTokens(): void;
}

export function createFakeSessionStore(): FakeSessionStore {
  let sessions: FakeSession[] = [];
  return {
    createSession: account => {
      const session = {
        id: generateId(),
        account,
        accessToken: generateId(),
        refreshToken: generateId(),
      };
      sessions.push(session);
      return session;
    },
    findSession: predicate => {
      const session = sessions.find(predicate);
      if (session === undefined) {
        throw new FakeApiError({code: 'invalid_token'});
      }
      return session;
    },
    revokeSessions: (predicate = () => true) => {
      sessions = sessions.filter(session => !predicate(session));
    },
    expireAccessTokens: () => {
      for (const session of sessions) {
        session.accessToken = generateId();
      }
    },
  };
}
