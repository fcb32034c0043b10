import {createFakeApi} from '../fake-api';
import {buildSeedAccounts} from '../fake-api/seed';
import {createFakeServerAdapters} from './fakeServerAdapters';
import {startPreview} from './startPreview';

const api = createFakeApi({accounts: buildSeedAccounts(new Date())});

startPreview(
  createFakeServerAdapters(api.transport),
  <p className="card">
    The app is using the in-memory fake API, so a restart resets its data. For
    the real server and the directory console, run <code>npm run dev</code>.
  </p>,
);
