import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {Console} from '../console/Console';
import type {ServerAdapters} from './phone/createBrowserAdapters';
import {startPhone} from './phone/startPhone';

const CONSOLE_MEDIA_QUERY = '(min-width: 900px)';

/**
 * A narrow window runs the app. A wide one shows the console, whose phone frame loads this same
 * page in a narrow iframe, so that the app's sheets and window size stay inside the frame.
 */
export function startPreview(
  serverAdapters: ServerAdapters,
  consoleContent: ReactNode,
): void {
  if (matchMedia(CONSOLE_MEDIA_QUERY).matches) {
    createRoot(document.getElementById('root')!).render(
      <Console>{consoleContent}</Console>,
    );
  } else {
    startPhone(serverAdapters);
  }
}
