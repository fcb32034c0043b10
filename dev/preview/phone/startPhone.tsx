import {createRoot} from 'react-dom/client';
import App from '../../../App';
import {navigationRef} from '../../../src/navigation/navigationRef';
import {createFakeDeviceAdapters} from '../../fake-adapters';
import {
  createBrowserAdapters,
  type ServerAdapters,
} from './createBrowserAdapters';
import {blockStrayClicks} from './strayClicks';
import {SystemBanner} from './SystemBanner';
import {SystemBars} from './SystemBars';

/** Runs the app in this window. `?systemBars` adds a status bar, a home bar and their insets. */
export function startPhone(serverAdapters: ServerAdapters): void {
  const fakes = createFakeDeviceAdapters();
  const adapters = createBrowserAdapters(fakes, serverAdapters);
  const hasSystemBars = new URLSearchParams(location.search).has('systemBars');

  blockStrayClicks();
  window.phone = {fakes, navigationRef};
  document.body.classList.add('phone');
  document.body.classList.toggle('has-system-bars', hasSystemBars);
  createRoot(document.getElementById('root')!).render(
    <>
      <App adapters={adapters} />
      {hasSystemBars && <SystemBars />}
      <SystemBanner />
    </>,
  );
}
