import {noop} from '@tanstack/react-query';
import type {PushMessage} from '../types/push';
import type {Session} from './session';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface EventSocket {
  /** Opens a new connection at once, replacing any current one. Reconnects until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

interface EventSocketOptions {
  url: string;
  session: Session;
  onMessage: (message: PushMessage) => void;
}

/** Exponential backoff. The jitter spreads out the reconnections after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

export function createEventSocket({
  url,
  session,
  onMessage,
}: EventSocketOptions): EventSocket {
  let currentSocket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    if (currentSocket !== null) {
      currentSocket.onopen = null;
      currentSocket.onmessage = null;
      currentSocket.onclose = null;
      currentSocket.close();
      currentSocket = null;
    }
  }

  function connect(): void {
    disconnect();
    const {accessToken} = session.getTokens();
    const socket = new WebSocket(url);
    // The token goes in a message because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({accessToken}));
    socket.onmessage = event => {
      failureCount = 0;
      onMessage(JSON.parse(event.data) as PushMessage);
    };
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        // A refused refresh ends the session. After any other failure, the next close retries it.
        session.refresh(accessToken).catch(noop);
      }
      retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      failureCount += 1;
    };
    currentSocket = socket;
  }

  return {connect, disconnect};
}
