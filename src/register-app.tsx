import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { createStore } from '@/lib/storage/store';
import { StoreProvider } from '@/store/store-provider';

/** Starts the app on `storage`. The root layout hides the splash screen once the fonts load. */
export function registerApp(storage: KeyValueStorage): void {
  const store = createStore(storage);
  const routes = require.context('./app');

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <StoreProvider store={store}>
        <ExpoRoot context={routes} />
      </StoreProvider>
    );
  });
}
