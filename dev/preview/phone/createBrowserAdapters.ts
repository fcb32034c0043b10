import {AxiosError} from 'axios';
import type {Adapters} from '../../../src/adapters/types';
import type {FakeDeviceAdapters} from '../../fake-adapters';
import {createFakeTokenStore} from '../../fake-adapters/storage';
import {browserPhotoPicker} from './browserPhotoPicker';
import {browserShareSheet} from './browserShareSheet';
import {createBrowserStorage} from './browserStorage';
import {DateTimeDialog} from './DateTimeDialog';
import {getPhoneSetting, watchPhoneSetting} from './phoneSettings';
import {showSystemBanner} from './SystemBanner';

export type ServerAdapters = Omit<Adapters, keyof FakeDeviceAdapters>;

/** Connects the in-memory phone to the browser, and replaces the parts that need storage or UI. */
export function createBrowserAdapters(
  fakes: FakeDeviceAdapters,
  serverAdapters: ServerAdapters,
): Adapters {
  const {device, links, localNotifier, networkMonitor} = fakes;

  device.setLanguageTags([...navigator.languages]);
  device.setTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  links.setInitialUrl(new URLSearchParams(location.search).get('link'));
  watchPhoneSetting('isOffline', isOffline =>
    networkMonitor.setConnected(!isOffline),
  );
  watchPhoneSetting('isNotificationPermissionDenied', isDenied =>
    localNotifier.setPermissionState(isDenied ? 'denied' : 'granted'),
  );
  localNotifier.onDisplay(({title, body, data}) =>
    showSystemBanner({
      kind: 'notification',
      title,
      body,
      onPress: () => localNotifier.pressNotification(data),
    }),
  );

  return {
    ...fakes,
    ...serverAdapters,
    httpTransport: async config => {
      if (getPhoneSetting('isOffline')) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return serverAdapters.httpTransport(config);
    },
    tokenStore: createFakeTokenStore(createBrowserStorage('keychain')),
    signedOutTokenStore: createFakeTokenStore(
      createBrowserStorage('signedOutKeychain'),
    ),
    preferenceStorage: createBrowserStorage('preferences'),
    cacheStorage: createBrowserStorage('cache'),
    photoPicker: browserPhotoPicker,
    dateTimePicker: {Dialog: DateTimeDialog},
    shareSheet: browserShareSheet,
    links: {
      ...links,
      openUrl: async url => {
        await links.openUrl(url);
        showSystemBanner({
          kind: 'link',
          title: 'A phone opens this link in another app',
          body: url,
          onPress: () => window.open(url),
        });
      },
      openSettings: async () => {
        await links.openSettings();
        showSystemBanner({
          kind: 'link',
          title: 'A phone opens its settings',
          body: 'In the preview, change permissions in the console.',
        });
      },
    },
  };
}
