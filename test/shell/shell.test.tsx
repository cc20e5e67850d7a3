import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/AppProviders';
import { createSettingsStore } from '@/stores/settingsStore';

import { installFakeApi } from '../support/fakeApi';
import { createObservation } from '../support/factories';
import { createFakeAssets, createFakeSystem } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';
import { openMemoryConnection } from '../support/sqlite';
import { createTestAdapters } from '../support/testAdapters';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

it('shows the tabs once the introduction is skipped', async () => {
  await renderApp('/', { settings: { hasSeenIntroduction: false } });

  await pressButton('Skip');

  expect(await screen.findByRole('button', { name: 'My Lists' })).toBeVisible();
});

it('asks for no permission at the first start', async () => {
  const { adapters } = await renderApp('/', { settings: { hasSeenIntroduction: false } });

  await pressButton('Skip');

  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

it('follows a Swedish device', async () => {
  const system = { ...createFakeSystem(), getLocales: () => [{ languageCode: 'sv', decimalSeparator: ',' }] };

  await renderApp('/stats', { adapters: { system } });

  expect(screen.getByText('Logga din första obs för att se statistik.')).toBeVisible();
});

it('stores the chosen theme', async () => {
  const { container } = await renderApp('/profile');
  const settingsStore = container.resolve(createSettingsStore);
  await pressButton(/^Theme/);

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await settingsStore.getState().loadSettings();
  expect(settingsStore.getState().settings.theme).toBe('dark');
});

it.each(['/no-such-page', '/species/avis-nova', '/lists/missing', '/observations/missing'])(
  'shows the not-found screen at %s',
  async (url) => {
    await renderApp(url);

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
  },
);

it('keeps the records through a render error and a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const listRecordings = jest.fn(() => {
    throw new Error('index.json is corrupt');
  });
  const { getRecords } = await renderApp('/credits', {
    adapters: { assets: createFakeAssets({ listRecordings }) },
    observations: [createObservation()],
  });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  listRecordings.mockImplementation(() => []);

  await pressButton('Try again');

  expect(screen.queryByRole('heading', { name: 'Something went wrong' })).toBeNull();
  expect(getRecords().observations).toHaveLength(1);
});

it('offers a retry when the database cannot be opened', async () => {
  jest.useRealTimers();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  installFakeApi({});
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(await openMemoryConnection());
  const adapters = createTestAdapters({ openConnection });
  renderRouter('./app', { wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders> });
  await screen.findByRole('heading', { name: 'Your records could not be opened' });

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Welcome to Blåhake' })).toBeVisible();
});
