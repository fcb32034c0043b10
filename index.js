import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {registerBackgroundFetch} from './src/adapters/backgroundFetch';
import {createNativeAdapters} from './src/adapters/createNativeAdapters';
import {runBackgroundSync} from './src/sync/backgroundSync';

// config/inlineApiBaseUrl.js replaces the variable at build time.
const adapters = createNativeAdapters(process.env.API_BASE_URL);

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundFetch(() => runBackgroundSync(adapters));
