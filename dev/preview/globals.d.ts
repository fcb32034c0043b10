import type {navigationRef} from '../../src/navigation/navigationRef';
import type {ServerSettings} from '../directory/client';
import type {FakeDeviceAdapters} from '../fake-adapters';
import type {SendFakeRequest} from '../screenshots/fakeApiBridge';

declare global {
  interface Window {
    /** Served by `serveSettings` in metro.config.js. */
    serverSettings: ServerSettings;
    /** Lets the console and the browser tests control the simulated phone. */
    phone: {fakes: FakeDeviceAdapters; navigationRef: typeof navigationRef};
    /** Exists only while Playwright captures a scene. */
    sendFakeRequest: SendFakeRequest;
  }
}
