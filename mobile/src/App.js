import { StatusBar } from 'expo-status-bar';
import { AppProviders } from './AppProviders.js';
import { AppNavigation } from './navigation/AppNavigation.js';
import { SyncToasts } from './screens/sync/index.js';
import { StoreProvider } from './store/index.js';
import { useAppFonts } from './theme/index.js';

/** The whole app. Each entry point hands in its platform's `services`; `children` render beside it with its store. */
export function App({ services, children }) {
  const areFontsReady = useAppFonts();
  return (
    <AppProviders>
      <StatusBar style="auto" />
      {/* The store reads its cache while the fonts load. */}
      <StoreProvider services={services}>
        <SyncToasts />
        {areFontsReady && <AppNavigation />}
        {areFontsReady && children}
      </StoreProvider>
    </AppProviders>
  );
}
