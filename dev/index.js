// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { nativeAdapters } from '../src/adapters/native';
import { App } from '../src/App';
import { createFakeBilling } from './fakeBilling';

// The iOS simulator shares the computer's localhost, and `npm run android` forwards the port.
const SERVER_URL = 'http://localhost:8000';

const adapters = { ...nativeAdapters, billing: createFakeBilling() };

function DevApp() {
  return <App adapters={adapters} serverUrl={SERVER_URL} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
