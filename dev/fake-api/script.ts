import {AxiosError} from 'axios';
import type {ErrorCode} from '../../src/api/generated/client';
import {FakeApiError, type ErrorDetails} from './errors';
import type {RouteName} from './routes';

export type Failure = 'network' | 'timeout' | ErrorCode | ErrorDetails;

export interface ScriptControls {
  failNext(route: RouteName, failure: Failure): void;
  /** The returned function makes the route work again. */
  failAlways(route: RouteName, failure: Failure): () => void;
  /** Requests are handled at once, but answered only after the returned function is called. */
  delayResponses(route: RouteName): () => void;
}

interface Script {
  controls: ScriptControls;
  takeFailure(route: RouteName): Failure | undefined;
  getDelay(route: RouteName): Promise<void> | undefined;
}

export function buildFailureError(failure: Failure): Error {
  if (failure === 'network') {
    return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  if (failure === 'timeout') {
    return new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  }
  return new FakeApiError(
    typeof failure === 'string' ? {code: failure} : failure,
  );
}

export function createScript(): Script {
  const nextFailures = new Map<RouteName, Failure[]>();
  const permanentFailures = new Map<RouteName, Failure>();
  const delays = new Map<RouteName, Promise<void>>();

  return {
    controls: {
      failNext: (route, failure) => {
        nextFailures.set(route, [...(nextFailures.get(route) ?? []), failure]);
      },
      failAlways: (route, failure) => {
        permanentFailures.set(route, failure);
        return () => {
          permanentFailures.delete(route);
        };
      },
      delayResponses: route => {
        let resolveDelay: () => void;
        delays.set(route, new Promise(resolve => (resolveDelay = resolve)));
        return () => {
          delays.delete(route);
          resolveDelay();
        };
      },
    },
    takeFailure: route =>
      nextFailures.get(route)?.shift() ?? permanentFailures.get(route),
    getDelay: route => delays.get(route),
  };
}
