import axios from 'axios';
import {createHttpClient} from '../../src/api/httpClient';
import {installHttpClient} from '../../src/api/sendRequest';

export interface ServerSettings {
  apiBaseUrl: string;
  directoryApiKey: string;
  moderationApiKey: string;
}

/**
 * Makes the generated API functions act as the directory and its moderator. With `accessToken`,
 * the lawyer's routes work too.
 */
export function installDirectoryClient(
  {apiBaseUrl, directoryApiKey, moderationApiKey}: ServerSettings,
  accessToken?: string,
): void {
  const httpClient = createHttpClient({
    baseUrl: apiBaseUrl,
    transport: axios.getAdapter('fetch'),
    onServerUnreachable: () => {},
  });
  installHttpClient(config =>
    httpClient({
      ...config,
      headers: {
        'X-API-Key': config.url?.startsWith('/moderation/')
          ? moderationApiKey
          : directoryApiKey,
        Authorization: accessToken && `Bearer ${accessToken}`,
        ...config.headers,
      },
    }),
  );
}
