import type {Adapters} from '../src/adapters/types';
import type {Language} from '../src/i18n';
import {
  createFakeDeviceAdapters,
  type FakeDeviceAdapters,
} from './fake-adapters';
import {createFakeApi, type FakeApi} from './fake-api';
import {buildAccount, type FakeAccount} from './fake-api/account';
import {createFakePushChannel, type FakePushChannel} from './fakePushChannel';

/** An in-memory phone that is connected to an in-memory server. */
export interface FakeEnvironment {
  adapters: FakeDeviceAdapters & Adapters;
  api: FakeApi;
  account: FakeAccount;
  pushChannel: FakePushChannel;
}

export interface FakeEnvironmentOptions {
  /** Overrides for an approved lawyer with no records. */
  account?: Partial<FakeAccount>;
  isSignedIn?: boolean;
  /** The phone's language. */
  language?: Language;
  /** The deep link that launches the app. */
  initialUrl?: string;
  /** Runs before the app starts, to script its first requests. */
  prepare?: (environment: FakeEnvironment) => unknown;
}

export async function createFakeEnvironment({
  account: accountOverrides,
  isSignedIn = true,
  language = 'en',
  initialUrl,
  prepare,
}: FakeEnvironmentOptions = {}): Promise<FakeEnvironment> {
  const account = buildAccount(accountOverrides);
  const deviceAdapters = createFakeDeviceAdapters();
  const pushChannel = createFakePushChannel();
  const api = createFakeApi({
    accounts: [account],
    isReachable: deviceAdapters.networkMonitor.isConnected,
  });
  const adapters = {
    ...deviceAdapters,
    apiBaseUrl: 'https://api.example.com',
    httpTransport: api.transport,
    createPushChannel: () => pushChannel,
  };

  adapters.device.setLanguageTags([language]);
  adapters.links.setInitialUrl(initialUrl ?? null);
  if (isSignedIn) {
    const {accessToken, refreshToken} = api.sessions.createSession(account);
    await adapters.tokenStore.saveTokens({accessToken, refreshToken});
  }

  const environment = {adapters, api, account, pushChannel};
  await prepare?.(environment);
  return environment;
}
