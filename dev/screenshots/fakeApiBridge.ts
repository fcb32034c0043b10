import type {Page} from '@playwright/test';
import axios, {type AxiosRequestConfig} from 'axios';
import type {FakeApi} from '../fake-api';

/** An axios outcome as plain data, which can cross into the page. */
interface FakeResult {
  reply?: {status: number; data: unknown};
  error?: {message: string; code?: string};
}

export type SendFakeRequest = (
  config: AxiosRequestConfig,
) => Promise<FakeResult>;

/** Answers the requests of dev/preview/sceneEntry.ts with `api`. */
export async function exposeFakeApi(page: Page, api: FakeApi): Promise<void> {
  const sendFakeRequest: SendFakeRequest = async config => {
    try {
      const {status, data} = await axios({...config, adapter: api.transport});
      return {reply: {status, data}};
    } catch (error) {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const {message, code, response} = error;
      return {
        reply: response && {status: response.status, data: response.data},
        error: {message, code},
      };
    }
  };
  await page.exposeFunction('sendFakeRequest', sendFakeRequest);
}
