import type {Links} from '../../src/adapters/types';
import {createEmitter} from '../../src/utils/emitter';

/** `openSettings` records this value in `openedUrls`. */
export const SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends Links {
  openedUrls: string[];
  setInitialUrl(url: string | null): void;
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  const incomingUrls = createEmitter<string>();
  let initialUrl: string | null = null;
  return {
    openedUrls,
    openUrl: async url => {
      openedUrls.push(url);
    },
    openSettings: async () => {
      openedUrls.push(SETTINGS_URL);
    },
    getInitialUrl: async () => initialUrl,
    onUrl: listener => incomingUrls.subscribe(listener),
    setInitialUrl: url => {
      initialUrl = url;
    },
    emitUrl: url => incomingUrls.emit(url),
  };
}
