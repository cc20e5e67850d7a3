import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/root/AppProviders';
import { defineBackgroundCheck } from '@/services/device/backgroundCheck';
import { createProductionAdapters } from '@/services/device/productionAdapters';
import { checkAlerts } from '@/stores/alertDelivery';
import { startApp } from '@/stores/startApp';

const adapters = createProductionAdapters();
const routes = require.context('./app');

function App() {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

defineBackgroundCheck(async () => checkAlerts(await startApp(adapters)));
void preventAutoHideAsync();
registerRootComponent(App);
