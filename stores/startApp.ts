import type { Adapters } from '@/services/device/adapters';

import { createAccountStore } from './accountStore';
import { type Container, openContainer } from './container';
import { createSettingsStore } from './settingsStore';

const runningApps = new WeakMap<Adapters, Promise<Container>>();

async function loadContainer(adapters: Adapters): Promise<Container> {
  const container = await openContainer(adapters);
  await container.resolve(createSettingsStore).getState().loadSettings();
  await container.resolve(createAccountStore).getState().restoreAccount();
  return container;
}

/**
 * Opens the database and loads what the first screen needs, without waiting for the network. The screens and the
 * background task share one container for the same `adapters`. After a failure, the next call tries again.
 */
export function startApp(adapters: Adapters): Promise<Container> {
  const runningApp = runningApps.get(adapters);
  if (runningApp) return runningApp;

  const startingApp = loadContainer(adapters);
  runningApps.set(adapters, startingApp);
  startingApp.catch(() => runningApps.delete(adapters));
  return startingApp;
}
