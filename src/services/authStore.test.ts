import {buildAccount} from '../../dev/fake-api/account';
import {buildNotification} from '../../dev/fake-api/records/notifications';
import {buildProfile} from '../../dev/fake-api/records/profile';
import {createFakeEnvironment} from '../../dev/fakeEnvironment';
import {SessionClosedError} from '../api/errors';
import {getProfile, listNotifications} from '../api/generated/client';
import {profileQuery} from '../api/profileQuery';
import {getServices} from '.';

async function startSignedIn() {
  const environment = await createFakeEnvironment({
    account: {notifications: [buildNotification()]},
  });
  const services = getServices(environment.adapters);
  await services.authStore.restoreSession();
  return {...environment, ...services};
}

describe('token refresh', () => {
  it('refreshes once for five 401 responses, one of which arrives after the refresh', async () => {
    const {api, authStore} = await startSignedIn();
    api.sessions.expireAccessTokens();
    const releaseLateResponse = api.delayResponses('GET /notifications');

    const lateRequest = listNotifications();
    await Promise.all([getProfile(), getProfile(), getProfile(), getProfile()]);
    releaseLateResponse();
    await lateRequest;

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(api.getRequests('GET /me')).toHaveLength(8);
    expect(api.getRequests('GET /notifications')).toHaveLength(2);
    expect(authStore.getStatus()).toBe('signedIn');
  });

  it('stores the rotated tokens for the next launch', async () => {
    const {api, adapters, account} = await startSignedIn();
    api.sessions.expireAccessTokens();

    await getProfile();

    const {accessToken, refreshToken} = api.sessions.findSession(
      session => session.account === account,
    );
    expect(await adapters.tokenStore.loadTokens()).toEqual({
      accessToken,
      refreshToken,
    });
  });

  it.each(['timeout', 'network', 'server_error', 'rate_limited'] as const)(
    'keeps the session when the refresh fails with %s',
    async failure => {
      const {api, adapters, authStore} = await startSignedIn();
      const tokens = await adapters.tokenStore.loadTokens();
      api.sessions.expireAccessTokens();
      api.failNext('POST /auth/refresh', failure);

      await expect(getProfile()).rejects.toThrow();

      expect(authStore.getStatus()).toBe('signedIn');
      expect(await adapters.tokenStore.loadTokens()).toEqual(tokens);
    },
  );

  it('refreshes again after a failed refresh', async () => {
    const {api, account} = await startSignedIn();
    api.sessions.expireAccessTokens();
    api.failNext('POST /auth/refresh', 'timeout');
    await expect(getProfile()).rejects.toThrow();

    expect(await getProfile()).toEqual(account.profile);
  });

  it('retries a request only once', async () => {
    const {api} = await startSignedIn();
    api.failAlways('GET /me', 'invalid_token');

    await expect(getProfile()).rejects.toMatchObject({code: 'invalid_token'});

    expect(api.getRequests('GET /me')).toHaveLength(2);
  });

  it('ends the session when the server refuses the refresh token', async () => {
    const {api, adapters, authStore} = await startSignedIn();
    api.sessions.revokeSessions();

    await expect(getProfile()).rejects.toMatchObject({code: 'invalid_token'});

    expect(authStore.getStatus()).toBe('revoked');
    expect(await adapters.tokenStore.loadTokens()).toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the session on the server', async () => {
    const {api, adapters, authStore} = await startSignedIn();
    const tokens = await adapters.tokenStore.loadTokens();

    await authStore.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      {body: {refreshToken: tokens?.refreshToken}},
    ]);
  });

  it('erases the tokens and the cache when offline', async () => {
    const {adapters, authStore, queryClient} = await startSignedIn();
    await queryClient.query(profileQuery);
    await jest.runOnlyPendingTimersAsync();
    adapters.networkMonitor.setConnected(false);

    await authStore.signOut();

    expect(await adapters.tokenStore.loadTokens()).toBeNull();
    expect(adapters.cacheStorage.entries.size).toBe(0);
  });

  it('cancels a cache write that is still pending', async () => {
    const {adapters, authStore, queryClient} = await startSignedIn();
    await queryClient.query(profileQuery);

    await authStore.signOut();
    await jest.runOnlyPendingTimersAsync();

    expect(adapters.cacheStorage.entries.size).toBe(0);
  });

  it('does not store tokens from a refresh that finishes afterwards', async () => {
    const {api, adapters, authStore} = await startSignedIn();
    api.sessions.expireAccessTokens();
    const releaseRefresh = api.delayResponses('POST /auth/refresh');
    const request = getProfile();
    await jest.advanceTimersByTimeAsync(0);

    await authStore.signOut();
    releaseRefresh();

    await expect(request).rejects.toThrow(SessionClosedError);
    expect(await adapters.tokenStore.loadTokens()).toBeNull();
  });

  it('discards a response that arrives after another lawyer has signed in', async () => {
    const {api, authStore} = await startSignedIn();
    const nextAccount = buildAccount({
      profile: buildProfile({email: 'bruno@example.com'}),
    });
    api.accounts.push(nextAccount);
    const releaseResponse = api.delayResponses('GET /notifications');
    const request = listNotifications();

    await authStore.signOut();
    await authStore.signIn({
      email: 'bruno@example.com',
      password: nextAccount.password,
    });
    releaseResponse();

    await expect(request).rejects.toThrow(SessionClosedError);
  });
});

describe('sendPendingLogout', () => {
  it.each([
    [2, 'timeout'],
    [2, 'service_unavailable'],
    [1, 'invalid_token'],
  ] as const)(
    'stops after %d requests when the first fails with %s',
    async (requestCount, failure) => {
      const {api, authStore} = await startSignedIn();
      api.failNext('POST /auth/logout', failure);
      await authStore.signOut();
      await jest.advanceTimersByTimeAsync(0);

      await authStore.sendPendingLogout();
      await authStore.sendPendingLogout();

      expect(api.getRequests('POST /auth/logout')).toHaveLength(requestCount);
    },
  );
});

describe('restoreSession', () => {
  it('is signed out when the keychain cannot be read', async () => {
    const {adapters} = await createFakeEnvironment();
    jest
      .spyOn(adapters.tokenStore, 'loadTokens')
      .mockRejectedValue(new Error('Decryption failed'));
    const {authStore} = getServices(adapters);

    await authStore.restoreSession();

    expect(authStore.getStatus()).toBe('signedOut');
  });
});
