import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createObservation } from '../support/factories';
import { createFakeConnectivity, TEST_TIME } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';
import { createSighting, getMap, getPositionNorth, queryMarkers } from './support';

async function renderFinds(sightings, options = {}) {
  const handleRequest = jest.fn(() => ({ data: sightings }));
  const app = await renderApp('/', { api: { 'GET /sightings': handleRequest }, ...options });
  await screen.findByText(/Updated 12:00/);
  return { ...app, handleRequest };
}

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getByProps({ testID: 'explore-list' }).props.onRefresh());
}

describe('finds', () => {
  it('lists species, count, place, date and distance', async () => {
    await renderFinds([createSighting({ observedOn: '2026-05-14' })]);

    expect(screen.getByRole('button', { name: /Talgoxe/ })).toHaveTextContent(/3 birds · Gärdet · Yesterday.*2\.0\skm/);
  });

  it('lists a distant rarity first, with its label', async () => {
    await renderFinds([createSighting(), createSighting({ speciesId: 'pagophila-eburnea', ...getPositionNorth(20) })]);

    expect(screen.getAllByRole('button', { name: /Gärdet/ })[0]).toHaveTextContent(/Ismås.*Rare/);
  });

  it('marks a life tick and a year tick', async () => {
    const observations = [createObservation({ observedOn: '2025-06-01' })];

    await renderFinds([createSighting(), createSighting({ speciesId: 'turdus-merula' })], { observations });

    expect(screen.getByRole('button', { name: /Talgoxe/ })).toHaveTextContent(/Year tick/);
    expect(screen.getByRole('button', { name: /Koltrast/ })).toHaveTextContent(/Life tick/);
  });

  it('opens Species Detail from a row', async () => {
    const { getPathname } = await renderFinds([createSighting()]);

    fireEvent.press(screen.getByRole('button', { name: /Talgoxe/ }));

    expect(getPathname()).toBe('/species/parus-major');
  });

  it('offers a wider radius when there are no finds', async () => {
    await renderFinds([createSighting(getPositionNorth(40))]);

    fireEvent.press(screen.getByRole('button', { name: 'Search within 50 km' }));

    expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  });

  it('opens Quick log with one tap', async () => {
    const { getPathname } = await renderFinds([]);

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Quick log' })));

    expect(getPathname()).toBe('/quick-log');
  });
});

describe('filters', () => {
  it('hides the species ticked this year with "Missing for me"', async () => {
    await renderFinds([createSighting(), createSighting({ speciesId: 'turdus-merula' })], {
      observations: [createObservation()],
    });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Missing for me' }));

    expect(screen.getByText('Koltrast')).toBeOnTheScreen();
    expect(screen.queryByText('Talgoxe')).toBeNull();
  });

  it('says so when no find is missing', async () => {
    await renderFinds([createSighting()], { observations: [createObservation()] });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Missing for me' }));

    expect(screen.getByText('You have ticked everything reported here.')).toBeOnTheScreen();
  });

  it('lists only sites, nearest first, with the sites filter', async () => {
    await renderFinds([createSighting()]);

    fireEvent.press(screen.getByRole('radio', { name: 'Sites' }));

    const distances = screen.getAllByText(/^\d+\.\d\skm$/).map(({ props }) => parseFloat(props.children));
    expect(distances.length).toBeGreaterThan(2);
    expect(distances).toEqual([...distances].sort((first, second) => first - second));
    expect(screen.queryByText('Talgoxe')).toBeNull();
  });

  it('removes the site markers with the sightings filter', async () => {
    await renderFinds([createSighting()]);
    expect(queryMarkers(/^marker-site/)).not.toEqual([]);

    fireEvent.press(screen.getByRole('radio', { name: 'Sightings' }));

    expect(queryMarkers(/^marker-site/)).toEqual([]);
  });

  it('drops the finds outside a smaller radius', async () => {
    await renderFinds([createSighting(), createSighting(getPositionNorth(8))]);

    fireEvent.press(screen.getByRole('button', { name: 'Radius: 25 km' }));
    fireEvent.press(await screen.findByRole('radio', { name: '5 km' }));

    expect(await screen.findByText('1 sighting this week')).toBeOnTheScreen();
  });
});

describe('clusters', () => {
  it('zooms in on a cluster that can split', async () => {
    await renderFinds([createSighting(), createSighting(getPositionNorth(2.5))]);

    fireEvent.press(queryMarkers('count-sightings-2')[0]);

    expect(queryMarkers('species-parus-major')).toHaveLength(2);
  });

  it('lists the members of a cluster at one position', async () => {
    await renderFinds([
      createSighting(),
      createSighting({ speciesId: 'turdus-merula' }),
      createSighting(getPositionNorth(-20)),
    ]);

    fireEvent.press(queryMarkers('count-sightings-2')[0]);

    expect(screen.getByRole('heading', { name: '2 sightings here' })).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  it('expands with its button', async () => {
    await renderFinds([]);

    fireEvent.press(screen.getByRole('button', { name: 'Expand the list' }));

    expect(screen.getByRole('button', { name: 'Collapse the list' })).toBeExpanded();
  });

  it('expands with an upward fling', async () => {
    await renderFinds([]);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('find-sheet-drag'), [{ state: State.END, velocityY: -4000 }]),
    );

    expect(await screen.findByRole('button', { name: 'Collapse the list' })).toBeOnTheScreen();
  });
});

describe('feed', () => {
  it('shows a skeleton until the first response', async () => {
    await renderApp('/', { api: { 'GET /sightings': () => new Promise(() => undefined) } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps the finds and shows the retry banner after a failure', async () => {
    const { handleRequest } = await renderFinds([createSighting()]);
    handleRequest.mockReturnValue({ status: 500 });

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByText('Talgoxe')).toBeOnTheScreen();
  });

  it('loads the finds on retry', async () => {
    const handleRequest = jest.fn(() => ({ status: 429 }));
    await renderApp('/', { api: { 'GET /sightings': handleRequest } });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    handleRequest.mockReturnValue({ data: [createSighting()] });

    fireEvent.press(retryButton);

    expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  });

  it('keeps the finds offline', async () => {
    const connectivity = createFakeConnectivity();
    await renderFinds([createSighting()], { adapters: { connectivity } });

    act(() => connectivity.setOnline(false));

    expect(screen.getByText('You are offline. These are the last saved sightings.')).toBeOnTheScreen();
    expect(screen.getByText('Talgoxe')).toBeOnTheScreen();
  });

  it('drops a cached find when it becomes older than a week', async () => {
    const connectivity = createFakeConnectivity();
    const sightings = ['2026-05-09', '2026-05-10'].map((observedOn) => createSighting({ observedOn }));
    const { adapters } = await renderFinds(sightings, { adapters: { connectivity } });
    act(() => connectivity.setOnline(false));
    adapters.system.getCurrentTime.mockReturnValue(new Date(TEST_TIME.getTime() + 86_400_000));

    await act(async () => jest.advanceTimersByTime(13 * 3_600_000));

    expect(screen.getByText('1 sighting this week')).toBeOnTheScreen();
  });

  it('ignores a cache that is older than a week', async () => {
    const connectivity = createFakeConnectivity();
    const { adapters } = await renderFinds([createSighting()], { adapters: { connectivity } });
    act(() => connectivity.setOnline(false));
    adapters.system.getCurrentTime.mockReturnValue(new Date(TEST_TIME.getTime() + 7 * 86_400_000));

    await act(async () => jest.advanceTimersByTime(13 * 3_600_000));

    expect(screen.getByText('You are offline. Sightings load when you are connected again.')).toBeOnTheScreen();
  });

  it('loads the finds when the connection returns', async () => {
    const connectivity = createFakeConnectivity(false);
    await renderApp('/', {
      adapters: { connectivity },
      api: { 'GET /sightings': () => ({ data: [createSighting()] }) },
    });
    await screen.findByText(/You are offline/);

    act(() => connectivity.setOnline(true));

    expect(await screen.findByText('Talgoxe')).toBeOnTheScreen();
  });

  it('adds the date to the update time when it is not today', async () => {
    const { adapters } = await renderFinds([]);
    adapters.system.getCurrentTime.mockReturnValue(new Date(TEST_TIME.getTime() + 86_400_000));

    await act(async () => jest.advanceTimersByTime(13 * 3_600_000));

    expect(screen.getByText(/Updated 15 May 12:00/)).toBeOnTheScreen();
  });

  it('searches the visible area after the map is dragged out of the radius', async () => {
    const { handleRequest } = await renderFinds([]);
    fireEvent(getMap(), 'cameraChange', { lat: 59.86, lng: 17.64, zoom: 9 });

    fireEvent.press(screen.getByRole('button', { name: 'Search this area' }));

    await waitFor(() =>
      expect(handleRequest).toHaveBeenLastCalledWith({ parameters: expect.objectContaining({ lat: 59.86 }) }),
    );
  });
});
