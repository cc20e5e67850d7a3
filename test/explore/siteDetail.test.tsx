import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findSite } from '@/services/catalog';

import { createObservation } from '../support/factories';
import { createFakeConnectivity, createFakeSystem } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';
import { createSighting, getPositionNorth } from './support';

const TOWER = findSite('takern-hovtornet');
const TOWER_URL = `/sites/${TOWER.id}`;

it('shows the name, type and description offline', async () => {
  await renderApp(TOWER_URL, { adapters: { connectivity: createFakeConnectivity(false) } });

  expect(await screen.findByRole('heading', { name: TOWER.name })).toBeOnTheScreen();
  expect(screen.getByText('Bird tower')).toBeOnTheScreen();
  expect(screen.getByText(TOWER.description)).toBeOnTheScreen();
});

it('shows the Swedish description in Swedish', async () => {
  await renderApp(TOWER_URL, { settings: { language: 'sv' } });

  expect(await screen.findByText(TOWER.swedishDescription)).toBeOnTheScreen();
});

it('shows the distance from the device', async () => {
  await renderApp(TOWER_URL);

  expect(await screen.findByText(/^2\d\d\skm away$/)).toBeOnTheScreen();
});

it('lists the recent sightings near the site', async () => {
  const data = [
    createSighting(getPositionNorth(1, TOWER)),
    createSighting({ speciesId: 'turdus-merula', ...getPositionNorth(5.5, TOWER) }),
  ];

  await renderApp(TOWER_URL, { api: { 'GET /sightings': () => ({ data }) } });

  expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  expect(screen.queryByText('Koltrast')).toBeNull();
});

it('says when nothing is reported nearby', async () => {
  await renderApp(TOWER_URL, { api: { 'GET /sightings': () => ({ data: [] }) } });

  expect(await screen.findByText('Nothing reported within 5 km this week.')).toBeOnTheScreen();
});

it('takes the sightings from the cache of Explore offline', async () => {
  const connectivity = createFakeConnectivity();
  await renderApp('/', { adapters: { connectivity }, api: { 'GET /sightings': () => ({ data: [createSighting()] }) } });
  await screen.findByText('Talgoxe');
  act(() => connectivity.setOnline(false));

  act(() => router.navigate('/sites/djurgarden'));

  expect(await screen.findByText('Recent sightings nearby')).toBeOnTheScreen();
  expect(screen.getByText('Talgoxe')).toBeOnTheScreen();
});

it('lists only the observations at the site', async () => {
  const observations = [
    createObservation(getPositionNorth(1, TOWER)),
    createObservation({ speciesId: 'turdus-merula' }),
  ];

  await renderApp(TOWER_URL, { observations });

  expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  expect(screen.queryByText('Koltrast')).toBeNull();
});

it('opens directions in the maps app', async () => {
  const { adapters } = await renderApp(TOWER_URL);

  fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(adapters.system.openUrl).toHaveBeenCalledWith(`https://maps.apple.com/?daddr=${TOWER.lat},${TOWER.lng}`);
});

it('reports a missing maps app', async () => {
  const system = { ...createFakeSystem(), openUrl: () => Promise.reject(new Error('No activity handles the URL.')) };
  await renderApp(TOWER_URL, { adapters: { system } });

  fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(await screen.findByText('No maps app could be opened.')).toBeOnTheScreen();
});

it.each([
  [/Create list for this site/, '/lists/edit'],
  [/Quick log/, '/quick-log'],
])('passes the site from %s to %s', async (name, expectedPathname) => {
  const { getPathname, getSearchParams } = await renderApp(TOWER_URL);
  const button = await screen.findByRole('button', { name });

  await act(async () => fireEvent.press(button));

  expect([getPathname(), getSearchParams().siteId]).toEqual([expectedPathname, TOWER.id]);
});

it('shows "Not found" for an unknown site', async () => {
  await renderApp('/sites/atlantis');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
