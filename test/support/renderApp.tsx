import { waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/AppProviders';
import type { CustomListInput } from '@/lib/lists/types';
import type { ObservationInput } from '@/lib/observations/types';
import type { Adapters } from '@/services/device/adapters';
import type { Container } from '@/stores/container';
import { createRecordsStore } from '@/stores/recordsStore';
import { createSettingsStore, type Settings } from '@/stores/settingsStore';
import { startApp } from '@/stores/startApp';

import { type FakeRoutes, installFakeApi } from './fakeApi';
import { createTestAdapters } from './testAdapters';

interface RenderOptions {
  adapters?: Partial<Adapters>;
  api?: FakeRoutes;
  settings?: Partial<Settings>;
  observations?: ObservationInput[];
  lists?: CustomListInput[];
  /** Runs after start-up, before the records are saved and the routes are rendered. */
  prepare?(container: Container): Promise<unknown>;
}

/** Renders the real routes at `initialUrl`, on Jest's fake timers. */
export async function renderApp(initialUrl: string, options: RenderOptions = {}) {
  jest.useRealTimers();
  installFakeApi(options.api ?? {});
  const adapters = createTestAdapters(options.adapters);
  const container = await startApp(adapters);
  const getRecords = container.resolve(createRecordsStore).getState;
  await container
    .resolve(createSettingsStore)
    .getState()
    .updateSettings({ hasSeenIntroduction: true, ...options.settings });
  await options.prepare?.(container);
  await getRecords().saveObservations(options.observations ?? []);
  await getRecords().saveLists(options.lists ?? []);

  const rendered = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await waitFor(() => expect(adapters.system.hideSplashScreen).toHaveBeenCalled());
  return {
    adapters,
    container,
    getRecords,
    getPathname: rendered.getPathname,
    getSearchParams: rendered.getSearchParams,
  };
}
