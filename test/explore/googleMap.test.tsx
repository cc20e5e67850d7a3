import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MAX_SYMBOL_COUNTS } from '@/lib/explore/markers';
import { mapAdapter } from '@/services/device/map';
import { GOOGLE_MAP_STYLES } from '@/services/device/map/googleStyles';

import { TEST_POSITION } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { createSighting, createSightingGrid, getMap, queryMarkers } from './support';

const mockNativeMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    PROVIDER_GOOGLE: 'google',
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <View testID={`marker-${props.icon ?? props.image}`} {...props} />,
  };
});

// Jest does not resolve density suffixes, so each image stands for itself by its name.
jest.mock('@/assets/markers/images.generated', () => {
  const fileNames = jest.requireActual('node:fs').readdirSync('assets/markers');
  const imageNames = fileNames.map((fileName) => fileName.split('@')[0]);
  return { MARKER_IMAGES: Object.fromEntries(imageNames.map((name) => [name, name])) };
});

async function renderMap(sightings, settings = {}) {
  const app = await renderApp('/', {
    adapters: { map: mapAdapter },
    api: { 'GET /sightings': () => ({ data: sightings }) },
    settings,
  });
  await screen.findByText(/^[\d,]+ sightings? this week/);
  return app;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('uses Google as the provider, with the dark style in the dark theme', async () => {
  await renderMap([], { theme: 'dark' });

  expect(getMap().props).toMatchObject({ provider: 'google', customMapStyle: GOOGLE_MAP_STYLES.dark });
});

it('draws the radius and the position of the user', async () => {
  await renderMap([]);

  const center = { latitude: TEST_POSITION.lat, longitude: TEST_POSITION.lng };
  expect(screen.getByTestId('circle', { includeHiddenElements: true }).props).toMatchObject({ center, radius: 25_000 });
  expect(queryMarkers('user-position')[0].props.coordinate).toEqual(center);
});

it('mounts a bounded number of static markers without children for 2,000 sightings', async () => {
  await renderMap(createSightingGrid(2000));
  mockNativeMap.getCamera.mockResolvedValue({
    center: { latitude: TEST_POSITION.lat, longitude: TEST_POSITION.lng },
    zoom: 12,
  });

  await act(async () => getMap().props.onRegionChangeComplete());

  const markers = queryMarkers(/^marker-/);
  expect(queryMarkers('species-parus-major')).toHaveLength(MAX_SYMBOL_COUNTS.sightings);
  expect(markers.length).toBeLessThanOrEqual(2 * (MAX_SYMBOL_COUNTS.sightings + MAX_SYMBOL_COUNTS.sites) + 1);
  expect(markers.filter(({ props }) => props.children !== undefined || props.tracksViewChanges !== false)).toEqual([]);
});

it.each([
  ['ios', 'icon'],
  ['android', 'image'],
])('passes the bitmap on %s as %s', async (platform, propName) => {
  await renderMap([createSighting()]);
  jest.replaceProperty(Platform, 'OS', platform);

  fireEvent(getMap(), 'mapReady');

  expect(queryMarkers('species-parus-major')[0].props[propName]).toBe('species-parus-major');
});

it('draws the generic bird for a species from a newer release', async () => {
  await renderMap([createSighting({ speciesId: 'avis-nova' })]);

  expect(queryMarkers('bird')).toHaveLength(1);
});

it('moves the camera only once the native map is ready', async () => {
  await renderMap([]);
  expect(mockNativeMap.animateCamera).not.toHaveBeenCalled();

  fireEvent(getMap(), 'mapReady');

  const center = { latitude: TEST_POSITION.lat, longitude: TEST_POSITION.lng };
  expect(mockNativeMap.animateCamera).toHaveBeenCalledWith(expect.objectContaining({ center }), expect.anything());
});

it('opens Species Detail from a marker', async () => {
  const { getPathname } = await renderMap([createSighting()]);

  fireEvent.press(queryMarkers('species-parus-major')[0]);

  await waitFor(() => expect(getPathname()).toBe('/species/parus-major'));
});
