import type {
  LoginRequest,
  RefreshTokenRequest,
  TokenPair,
} from '../../../src/api/generated/client';
import {FakeApiError} from '../errors';
import {generateId} from '../ids';
import type {FakeRoutes, PublicFakeRequest} from '../routing';
import type {FakeSession} from '../sessions';

function getTokenPair({
  accessToken,
  refreshToken,
  account,
}: FakeSession): TokenPair {
  return {
    accessToken,
    refreshToken,
    approvalStatus: account.profile.approvalStatus,
  };
}

export const authRoutes = {
  'POST /auth/login': ({
    accounts,
    sessions,
    body,
  }: PublicFakeRequest<LoginRequest>): TokenPair => {
    const email = body.email.trim().toLowerCase();
    const account = accounts.find(({profile}) => profile.email === email);
    if (account === undefined) {
      throw new FakeApiError({code: 'account_not_found'});
    }
    if (account.password !== body.password) {
      throw new FakeApiError({code: 'invalid_credentials'});
    }
    return getTokenPair(sessions.createSession(account));
  },

  'POST /auth/refresh': ({
    sessions,
    body,
  }: PublicFakeRequest<RefreshTokenRequest>): TokenPair => {
    const session = sessions.findSession(
      ({refreshToken}) => refreshToken === body.refreshToken,
    );
    session.accessToken = generateId();
    session.refreshToken = generateId();
    return getTokenPair(session);
  },

  'POST /auth/logout': ({
    sessions,
    body,
  }: PublicFakeRequest<RefreshTokenRequest>): void => {
    sessions.revokeSessions(
      ({refreshToken}) => refreshToken === body.refreshToken,
    );
  },
} satisfies FakeRoutes;
