import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { AdaptersContext, type Adapters } from './adapters';
import { ScreenBannerContext } from './components';
import { AnnouncementListener } from './components/system/AnnouncementListener';
import { AppearanceProvider } from './components/system/AppearanceProvider';
import { BillingReporter } from './components/system/BillingReporter';
import { ConnectionBanner } from './components/system/ConnectionBanner';
import { ErrorBoundary } from './components/system/ErrorBoundary';
import { LiveUpdates } from './components/system/LiveUpdates';
import { ToastHost } from './components/system/ToastHost';
import { selectDisplayMode } from './features/displayMode';
import { RootNavigator } from './navigation/RootNavigator';
import { DisplayModeScreen } from './screens/display/DisplayModeScreen';
import { createAppStore, useAppSelector } from './store';

const CONNECTION_BANNER = <ConnectionBanner />;

/** A display mode replaces every staff screen, stream, sound and toast. */
function AppContent() {
  const displayMode = useAppSelector(selectDisplayMode);
  if (displayMode) {
    return <DisplayModeScreen mode={displayMode} />;
  }
  return (
    <>
      <LiveUpdates />
      <AnnouncementListener />
      <BillingReporter />
      <ScreenBannerContext value={CONNECTION_BANNER}>
        <RootNavigator />
      </ScreenBannerContext>
      <ToastHost />
    </>
  );
}

interface AppProps {
  adapters: Adapters;
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
}

export function App({ adapters, serverUrl }: AppProps) {
  const [{ store, persistor }] = useState(() =>
    createAppStore({ secureStorage: adapters.secureStorage, serverUrl }),
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <AppearanceProvider>
                <ErrorBoundary>
                  <AppContent />
                </ErrorBoundary>
              </AppearanceProvider>
            </PersistGate>
          </Provider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
