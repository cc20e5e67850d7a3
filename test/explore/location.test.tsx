import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getSightingHref } from '@/lib/explore/sightingLink';
import { createExploreStore } from '@/stores/exploreStore';

import { TEST_POSITION } from '../support/factories';
import { createFakeConnectivity, createFakeLocation, TEST_TIME } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';
import { createSighting, getMap, queryMarkers } from './support';

const MALMO = { name: 'Malmö', municipality: 'Malmö', lat: 55.60587, lng: 13.00073 };
const api = {
  'GET /sightings': () => ({
    data: [createSighting(), createSighting({ speciesId: 'turdus-merula', lat: 55.6, lng: 13 })],
  }),
};

function createLocation(status, overrides = {}) {
  return createFakeLocation({ getPermissionStatus: async () => status, ...overrides });
}

describe('location', () => {
  it('asks for permission only after the button beside the reason is pressed', async () => {
    const location = createLocation('undetermined');
    await renderApp('/', { api, adapters: { location } });
    await screen.findByText(/Your location is used to/);
    expect(location.requestPermission).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

    expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  });

  it('leads to Settings when the permission is denied', async () => {
    const { adapters } = await renderApp('/', { api, adapters: { location: createLocation('denied') } });

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(adapters.system.openSettings).toHaveBeenCalled();
  });

  it('explains a missing fix', async () => {
    const location = createLocation('granted', {
      getCurrentFix: () => Promise.reject(new Error('Location services are off.')),
    });

    await renderApp('/', { api, adapters: { location } });

    expect(await screen.findByText(/Your location was not found/)).toBeOnTheScreen();
  });

  it('says that an approximate position gives approximate distances', async () => {
    const getCurrentFix = async () => ({ ...TEST_POSITION, accuracyMeters: 3000, timestamp: TEST_TIME.getTime() });

    await renderApp('/', { api, adapters: { location: createLocation('granted', { getCurrentFix }) } });

    expect(await screen.findByText(/Your location is approximate/)).toBeOnTheScreen();
  });

  it('forgets the stored position when the permission is withdrawn', async () => {
    const { adapters, container } = await renderApp('/', { api });
    await screen.findByText('Talgoxe');
    adapters.location.getPermissionStatus.mockResolvedValue('denied');

    await act(() => container.resolve(createExploreStore).getState().refreshPosition());

    expect(queryMarkers('user-position')).toEqual([]);
  });

  it('returns from a chosen place to the device', async () => {
    const prepare = async (container) => {
      const { refreshPosition, choosePlace } = container.resolve(createExploreStore).getState();
      await refreshPosition();
      choosePlace(MALMO);
    };
    await renderApp('/', { api, prepare });
    await screen.findByText('Koltrast');

    fireEvent.press(screen.getByRole('button', { name: 'Show my location' }));

    expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  });
});

describe('place search', () => {
  async function searchPlace(query, options = {}) {
    const app = await renderApp('/', {
      api,
      ...options,
      adapters: { location: createLocation('denied'), ...options.adapters },
    });
    fireEvent.changeText(await screen.findByLabelText('Search for a site or town'), query);
    return app;
  }

  it('loads the finds around a place from the server', async () => {
    await searchPlace('möllan', {
      api: { ...api, 'GET /places': () => ({ data: [{ ...MALMO, name: 'Möllevången' }] }) },
    });

    fireEvent.press(await screen.findByRole('button', { name: /Möllevången/ }));

    expect(await screen.findByText('Koltrast')).toBeOnTheScreen();
  });

  it('finds a bundled place offline', async () => {
    await searchPlace('goteborg', { adapters: { connectivity: createFakeConnectivity(false) } });

    fireEvent.press(screen.getAllByRole('button', { name: /Göteborg/ })[0]);

    expect(await screen.findByText('Around Göteborg')).toBeOnTheScreen();
  });

  it('says when no place matches', async () => {
    await searchPlace('qqq');

    expect(screen.getByText(/No place matches “qqq”/)).toBeOnTheScreen();
  });

  it('remembers the chosen place after a restart', async () => {
    const { container } = await searchPlace('malmo');
    fireEvent.press(screen.getAllByRole('button', { name: /Malmö/ })[0]);
    await screen.findByText('Koltrast');

    const restartedStore = createExploreStore(container);

    await waitFor(() => expect(restartedStore.getState().preferences.chosenPlace?.name).toBe('Malmö'));
  });
});

describe('focused sighting', () => {
  const sighting = createSighting({
    speciesId: 'pagophila-eburnea',
    lat: 68.35,
    lng: 18.83,
    placeName: 'Abisko',
    observedOn: '2025-11-02',
  });

  async function openSighting() {
    await renderApp('/', { api });
    await screen.findByText('Talgoxe');
    act(() => router.navigate(getSightingHref(sighting)));
  }

  it('centres on and highlights an old, distant sighting', async () => {
    await openSighting();

    expect(screen.getByRole('button', { name: /Ismås/ })).toHaveTextContent(/Abisko · 2 Nov 2025/);
    expect(getMap().props.targetCamera).toMatchObject({ lat: 68.35, lng: 18.83 });
    expect(queryMarkers('highlight')).toHaveLength(1);
  });

  it('centres again when the open sighting is opened after a pan', async () => {
    await openSighting();
    fireEvent(getMap(), 'cameraChange', { lat: 67, lng: 20, zoom: 7 });
    const previousTarget = getMap().props.targetCamera;

    act(() => router.navigate(getSightingHref(sighting, 'second')));

    expect(getMap().props.targetCamera).not.toBe(previousTarget);
    expect(getMap().props.targetCamera).toMatchObject({ lat: 68.35, lng: 18.83 });
  });

  it('opens from a cold start without a position or a connection', async () => {
    const adapters = { location: createLocation('denied'), connectivity: createFakeConnectivity(false) };

    await renderApp(`/?${new URLSearchParams(getSightingHref(sighting).params)}`, { adapters });

    expect(await screen.findByText('Ismås')).toBeOnTheScreen();
  });

  it('returns to the area of the user', async () => {
    await openSighting();

    fireEvent.press(screen.getByRole('button', { name: 'Back to my area' }));

    expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
    expect(getMap().props.targetCamera).toMatchObject(TEST_POSITION);
  });
});
