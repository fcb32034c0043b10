import type {AxiosRequestConfig} from 'axios';

export interface RequestConfig extends AxiosRequestConfig {
  /** Sends no access token and never triggers a refresh. */
  isAnonymous?: boolean;
}

/** Resolves to the response body. Rejects with `ApiError` or `ConnectionError`. */
export type HttpClient = <Body>(config: RequestConfig) => Promise<Body>;

let installedClient: HttpClient | null = null;

export function installHttpClient(client: HttpClient): void {
  installedClient = client;
}

/** The orval mutator: every function in `generated/client.ts` calls it. */
export function sendRequest<Body>(
  config: RequestConfig,
  options?: RequestConfig,
): Promise<Body> {
  if (installedClient === null) {
    throw new Error('sendRequest was called before installHttpClient');
  }
  return installedClient<Body>({...config, ...options});
}
