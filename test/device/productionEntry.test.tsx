// Runs index.tsx with the production adapters, replacing what needs a phone or Metro.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getMockContext } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';

import { installFakeApi } from '../support/fakeApi';
import { openMemoryConnection } from '../support/sqlite';
import { loadMetroModule } from './metroModule';

// It connects to Metro in development.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'blahake', extra: { apiUrl: 'http://127.0.0.1' } } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: async () => false }));
jest.mock('@/services/device/notifications', () => ({
  notificationsAdapter: jest.requireActual('../support/fakes/notifications').createFakeNotifications(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }) }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: () => null }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Jest does not resolve the files' density suffixes.
jest.mock('@/assets/markers/images.generated', () => ({ MARKER_IMAGES: {} }));
jest.mock('@/services/device/bundledAssets', () => ({
  bundledAssetsAdapter: jest.requireActual('../support/fakes/device').createFakeAssets(),
}));

const DEFERRED_MODULES = [
  '@/assets/catalog/ranges.json',
  '@/assets/catalog/species-texts.sv.json',
  '@/assets/catalog/species-texts.en.json',
  '@/assets/catalog/similar-species.json',
  '@/assets/catalog/recording-sources.json',
  '@/assets/catalog/taxon-index.json',
  '@/assets/maps/sweden.json',
  '@/assets/maps/world.json',
  'fflate',
  'papaparse',
  'proj4',
  'read-excel-file/universal',
];

const evaluatedModules = [];
let App;

async function renderFirstScreen() {
  render(<App />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull(), { timeout: 60_000 });
  // Only the first start shows the introduction.
  const skipButton = screen.queryByRole('button', { name: 'Skip' });
  if (skipButton) fireEvent.press(skipButton);
  await screen.findByRole('button', { name: 'Explore' }, { timeout: 60_000 });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeAll(async () => {
  installFakeApi({});
  const { execute, query, run } = await openMemoryConnection();
  openDatabaseAsync.mockResolvedValue({ execAsync: execute, getAllAsync: query, runAsync: run });
  for (const name of DEFERRED_MODULES) {
    jest.doMock(name, () => {
      evaluatedModules.push(name);
      return jest.requireActual(name);
    });
  }
  jest.useFakeTimers();
  loadMetroModule('index.tsx', getMockContext);
  [App] = registerRootComponent.mock.lastCall;
});

it('keeps the splash screen until the first screen is ready', async () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await renderFirstScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('defines the background task when the bundle loads', () => {
  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

it('opens one database for the screens and the background task', async () => {
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  await runTask({});
  await renderFirstScreen();

  expect(openDatabaseAsync.mock.calls).toEqual([['blahake.db']]);
});

it('evaluates no ranges, texts, taxon index or import library for the first screen', async () => {
  await renderFirstScreen();

  expect(evaluatedModules).toEqual([]);
});
