import type {Tokens, TokenStore} from '../adapters/types';
import {hasErrorCode, SessionClosedError} from './errors';
import {refreshTokens} from './generated/client';

/** The tokens of one sign-in. */
export interface Session {
  getTokens(): Tokens;
  /**
   * Replaces `rejectedAccessToken`. Concurrent callers share one request, and a caller whose token
   * was already replaced sends none.
   */
  refresh(rejectedAccessToken: string): Promise<void>;
  close(): void;
  throwIfClosed(): void;
}

interface SessionOptions {
  initialTokens: Tokens;
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token, and for no other failure. */
  onRevoked: () => Promise<void>;
}

export function createSession({
  initialTokens,
  tokenStore,
  onRevoked,
}: SessionOptions): Session {
  let tokens = initialTokens;
  let pendingRotation: Promise<void> | null = null;
  let isClosed = false;

  function throwIfClosed(): void {
    if (isClosed) {
      throw new SessionClosedError('The session ended during the request');
    }
  }

  async function rotateTokens(): Promise<void> {
    try {
      const {accessToken, refreshToken} = await refreshTokens(
        {refreshToken: tokens.refreshToken},
        {isAnonymous: true},
      );
      throwIfClosed();
      // Saved before first use: using the new tokens invalidates the stored refresh token.
      await tokenStore.saveTokens({accessToken, refreshToken});
      tokens = {accessToken, refreshToken};
    } catch (error) {
      throwIfClosed();
      if (hasErrorCode(error, 'invalid_token', 'deletion_requested')) {
        await onRevoked();
      }
      throw error;
    } finally {
      pendingRotation = null;
    }
  }

  return {
    getTokens: () => tokens,
    refresh: async rejectedAccessToken => {
      throwIfClosed();
      if (rejectedAccessToken === tokens.accessToken) {
        pendingRotation ??= rotateTokens();
        await pendingRotation;
      }
    },
    close: () => {
      isClosed = true;
    },
    throwIfClosed,
  };
}
