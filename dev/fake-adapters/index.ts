import type {Adapters} from '../../src/adapters/types';
import {
  createFakeAppStateMonitor,
  type FakeAppStateMonitor,
} from './appStateMonitor';
import {createFakeBiometrics, type FakeBiometrics} from './biometrics';
import {
  createFakeDateTimePicker,
  type FakeDateTimePicker,
} from './dateTimePicker';
import {createFakeDevice, type FakeDevice} from './device';
import {createFakeLinks, type FakeLinks} from './links';
import {createFakeLocalNotifier, type FakeLocalNotifier} from './localNotifier';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './networkMonitor';
import {createFakePhotoPicker, type FakePhotoPicker} from './photoPicker';
import {createFakeShareSheet, type FakeShareSheet} from './shareSheet';
import {
  createFakeKeyValueStorage,
  createFakeTokenStore,
  type FakeKeyValueStorage,
} from './storage';

type ServerAdapterName = 'apiBaseUrl' | 'httpTransport' | 'createPushChannel';

export interface FakeDeviceAdapters extends Omit<Adapters, ServerAdapterName> {
  preferenceStorage: FakeKeyValueStorage;
  cacheStorage: FakeKeyValueStorage;
  networkMonitor: FakeNetworkMonitor;
  appStateMonitor: FakeAppStateMonitor;
  localNotifier: FakeLocalNotifier;
  photoPicker: FakePhotoPicker;
  dateTimePicker: FakeDateTimePicker;
  shareSheet: FakeShareSheet;
  biometrics: FakeBiometrics;
  device: FakeDevice;
  links: FakeLinks;
}

function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** An in-memory phone. The caller adds the adapters that reach a real or fake server. */
export function createFakeDeviceAdapters(): FakeDeviceAdapters {
  return {
    tokenStore: createFakeTokenStore(),
    signedOutTokenStore: createFakeTokenStore(),
    preferenceStorage: createFakeKeyValueStorage(),
    cacheStorage: createFakeKeyValueStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    appStateMonitor: createFakeAppStateMonitor(),
    localNotifier: createFakeLocalNotifier(),
    photoPicker: createFakePhotoPicker(),
    dateTimePicker: createFakeDateTimePicker(),
    shareSheet: createFakeShareSheet(),
    biometrics: createFakeBiometrics(),
    device: createFakeDevice(),
    links: createFakeLinks(),
    hideSplashScreen: async () => {},
    generateUuid,
  };
}
