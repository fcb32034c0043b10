// The simulated phone's system settings. They live in localStorage, so they survive a reload and
// the console's window shares them with the app's frame.
import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../../src/utils/emitter';

export type PhoneSettingName =
  'isOffline' | 'isNotificationPermissionDenied' | 'isPhotoPermissionDenied';

export function getPhoneSetting(name: PhoneSettingName): boolean {
  return localStorage.getItem(name) === 'true';
}

/** Playwright serializes this function into the page, so it must use nothing from this module. */
export function setPhoneSetting({
  name,
  value,
}: {
  name: PhoneSettingName;
  value: boolean;
}): void {
  localStorage.setItem(name, String(value));
  // The browser sends `storage` to every window except the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', {key: name}));
}

/** Calls `listener` with the current value, then on each change. */
export function watchPhoneSetting(
  name: PhoneSettingName,
  listener: (value: boolean) => void,
): Unsubscribe {
  function handleStorage(event: StorageEvent): void {
    if (event.key === name) {
      listener(getPhoneSetting(name));
    }
  }
  listener(getPhoneSetting(name));
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

export function usePhoneSetting(name: PhoneSettingName): boolean {
  return useSyncExternalStore(
    onChange => watchPhoneSetting(name, onChange),
    () => getPhoneSetting(name),
  );
}
