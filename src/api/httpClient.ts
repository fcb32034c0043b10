import axios, {type AxiosAdapter, type AxiosResponse} from 'axios';
import {ApiError, ConnectionError} from './errors';
import type {ErrorCode, ErrorResponse} from './generated/client';
import type {HttpClient, RequestConfig} from './sendRequest';

const REQUEST_TIMEOUT_MS = 15_000;

/** A proxy answers with these when it cannot reach the API. */
const GATEWAY_STATUSES = [502, 504];

/** Codes for error responses without the API's JSON body, such as a proxy's pages. */
const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

interface HttpClientOptions {
  baseUrl: string;
  transport: AxiosAdapter;
  onServerUnreachable: () => void;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function buildApiError({status, data}: AxiosResponse<unknown>): ApiError {
  if (isErrorResponse(data)) {
    return new ApiError(status, data);
  }
  return new ApiError(status, {
    code: ERROR_CODE_BY_STATUS[status] ?? 'server_error',
    message: `Response with status ${status} has no error body`,
  });
}

export function createHttpClient({
  baseUrl,
  transport,
  onServerUnreachable,
}: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter: transport,
    timeout: REQUEST_TIMEOUT_MS,
  });

  return async <Body>(config: RequestConfig) => {
    try {
      return (await instance.request<Body>(config)).data;
    } catch (error) {
      if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') {
        throw error;
      }
      if (error.response === undefined) {
        onServerUnreachable();
        // The axios error is not kept as `cause` because it holds the access token.
        throw new ConnectionError(
          `${config.method} ${config.url} got no response: ${error.message}`,
        );
      }
      if (GATEWAY_STATUSES.includes(error.response.status)) {
        onServerUnreachable();
      }
      throw buildApiError(error.response);
    }
  };
}
