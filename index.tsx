import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/root/AppProviders';
import { createProductionAdapters } from '@/services/device/productionAdapters';

const adapters = createProductionAdapters();
const routes = require.context('./app');

function App() {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

void preventAutoHideAsync();
registerRootComponent(App);
