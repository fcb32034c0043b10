import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {FakeAccount} from './account';
import {dispatchRequest, matchRoute} from './dispatch';
import {FakeApiError} from './errors';
import type {RouteName} from './routes';
import type {RequestInput} from './routing';
import {buildFailureError, createScript, type ScriptControls} from './script';
import {createFakeSessionStore, type FakeSessionStore} from './sessions';

/** Stores and returns records in the server's formats. It has none of the scheduling rules. */
export interface FakeApi extends ScriptControls {
  transport: AxiosAdapter;
  accounts: FakeAccount[];
  sessions: FakeSessionStore;
  /** The requests that reached `route`, oldest first. */
  getRequests(route: RouteName): RequestInput[];
}

interface FakeApiOptions {
  accounts: FakeAccount[];
  getNow?: () => Date;
  isReachable?: () => boolean;
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  // The JSON copy keeps the app from sharing objects with the stored records.
  const isJson = body !== undefined && config.responseType !== 'arraybuffer';
  const data: unknown = isJson ? JSON.parse(JSON.stringify(body)) : body;
  return {config, status, statusText: '', headers: {}, data};
}

export function createFakeApi({
  accounts,
  getNow = () => new Date(),
  isReachable = () => true,
}: FakeApiOptions): FakeApi {
  const sessions = createFakeSessionStore();
  const script = createScript();
  const requestLog: {route: RouteName; input: RequestInput}[] = [];

  const transport: AxiosAdapter = async config => {
    if (!isReachable()) {
      throw buildFailureError('network');
    }
    const {method = 'get', url = '', params: query = {}, data} = config;
    const {name, params} = matchRoute(method, url);
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    const input = {params, query, body} as RequestInput<never, never>;
    requestLog.push({route: name, input});

    try {
      const failure = script.takeFailure(name);
      if (failure !== undefined) {
        throw buildFailureError(failure);
      }
      const result = dispatchRequest(
        name,
        {...input, now: getNow(), accounts, sessions},
        config.headers.Authorization,
      );
      return buildResponse(config, result === undefined ? 204 : 200, result);
    } catch (error) {
      if (error instanceof FakeApiError) {
        const response = buildResponse(config, error.status, error.body);
        throw new AxiosError(error.message, undefined, config, null, response);
      }
      throw error;
    } finally {
      await script.getDelay(name);
    }
  };

  return {
    ...script.controls,
    transport,
    accounts,
    sessions,
    getRequests: route =>
      requestLog.filter(entry => entry.route === route).map(({input}) => input),
  };
}
