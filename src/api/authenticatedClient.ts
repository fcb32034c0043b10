import {ApiError} from './errors';
import type {HttpClient, RequestConfig} from './sendRequest';
import type {Session} from './session';

/** Adds the session's access token to each request. On a 401, refreshes it and retries once. */
export function createAuthenticatedClient(
  httpClient: HttpClient,
  getSession: () => Session | null,
): HttpClient {
  async function sendWithSession<Body>(
    config: RequestConfig,
    session: Session,
  ): Promise<Body> {
    const {accessToken} = session.getTokens();
    const body = await httpClient<Body>({
      ...config,
      headers: {...config.headers, Authorization: `Bearer ${accessToken}`},
    });
    // A late response must not reach the cache of the next account.
    session.throwIfClosed();
    return body;
  }

  return async <Body>(config: RequestConfig) => {
    const session = getSession();
    if (session === null || config.isAnonymous) {
      return httpClient<Body>(config);
    }

    const {accessToken} = session.getTokens();
    try {
      return await sendWithSession<Body>(config, session);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      await session.refresh(accessToken);
      return sendWithSession<Body>(config, session);
    }
  };
}
