import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import BootSplash from 'react-native-bootsplash';
import {randomUUID} from 'react-native-quick-crypto';
import {createSocketPushChannel} from '../api/pushChannel';
import {appStateMonitor} from './appStateMonitor';
import {biometrics} from './biometrics';
import {dateTimePicker} from './dateTimePicker';
import {device} from './device';
import {createEncryptedStorage} from './encryptedStorage';
import {createKeychainEntry} from './keychain';
import {links} from './links';
import {createLocalNotifier} from './localNotifier';
import {createNetworkMonitor} from './networkMonitor';
import {photoPicker} from './photoPicker';
import {shareSheet} from './shareSheet';
import {createTokenStore} from './tokenStore';
import type {Adapters} from './types';

export function createNativeAdapters(apiBaseUrl: string): Adapters {
  const preferenceStorage = createAsyncStorage('preferences');
  return {
    apiBaseUrl,
    httpTransport: axios.getAdapter('xhr'),
    createPushChannel: createSocketPushChannel,
    tokenStore: createTokenStore(
      createKeychainEntry('mx.foja.app.tokens'),
      preferenceStorage,
    ),
    signedOutTokenStore: createTokenStore(
      createKeychainEntry('mx.foja.app.signed-out-tokens'),
      preferenceStorage,
    ),
    preferenceStorage,
    cacheStorage: createEncryptedStorage(
      createAsyncStorage('cache'),
      createKeychainEntry('mx.foja.app.cache-key'),
    ),
    networkMonitor: createNetworkMonitor(),
    appStateMonitor,
    localNotifier: createLocalNotifier(),
    photoPicker,
    dateTimePicker,
    shareSheet,
    biometrics,
    device,
    links,
    hideSplashScreen: () => BootSplash.hide({fade: true}),
    generateUuid: () => randomUUID(),
  };
}
