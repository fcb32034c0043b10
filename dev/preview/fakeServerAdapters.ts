import type {AxiosAdapter} from 'axios';
import {createFakePushChannel} from '../fakePushChannel';
import type {ServerAdapters} from './phone/createBrowserAdapters';
import {watchPhoneSetting} from './phone/phoneSettings';

export function createFakeServerAdapters(
  httpTransport: AxiosAdapter,
): ServerAdapters {
  const pushChannel = createFakePushChannel();
  watchPhoneSetting('isNotificationPermissionDenied', isDenied =>
    pushChannel.setPermissionState(isDenied ? 'denied' : 'granted'),
  );
  return {
    apiBaseUrl: location.origin,
    httpTransport,
    createPushChannel: () => pushChannel,
  };
}
