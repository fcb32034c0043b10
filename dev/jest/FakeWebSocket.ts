import type {PushMessage} from '../../src/types/push';

/** The part of `WebSocket` that the app uses, with methods that play the server. */
export class FakeWebSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;

  constructor(readonly url: string) {}

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({code});
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(message: PushMessage): void {
    this.onmessage?.({data: JSON.stringify(message)});
  }
}

/** Replaces the global `WebSocket`. Each socket that is opened is appended to the returned array. */
export function installFakeWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  Object.assign(globalThis, {WebSocket: RecordedWebSocket});
  return sockets;
}
