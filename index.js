// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { nativeAdapters } from './src/adapters/native';
import { App } from './src/App';
import { releaseServerUrl } from './src/config/releaseServerUrl';

function ReleaseApp() {
  return <App adapters={nativeAdapters} serverUrl={releaseServerUrl} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
