export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Buffers the latest event emitted without a listener and delivers it to the next subscriber. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  let listenerCount = 0;
  let buffer: Event[] = [];
  return {
    emit: event => {
      buffer = listenerCount === 0 ? [event] : [];
      emitter.emit(event);
    },
    subscribe: listener => {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      buffer.splice(0).forEach(event => listener(event));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
