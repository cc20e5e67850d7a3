import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/root/AppProviders';

import { createDevAdapters } from './adapters/devAdapters';
import { DevPresets } from './DevPresets';
import { DevMenu } from './menu/DevMenu';

const adapters = createDevAdapters();
const routes = require.context('../app');

function DevApp() {
  return (
    <AppProviders adapters={adapters}>
      <DevPresets>
        <ExpoRoot context={routes} />
      </DevPresets>
      <DevMenu />
    </AppProviders>
  );
}

registerRootComponent(DevApp);
