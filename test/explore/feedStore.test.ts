import { waitFor } from '@testing-library/react-native';

import { openContainer } from '@/stores/container';
import { createExploreFeedStore } from '@/stores/exploreFeedStore';

import { TEST_POSITION } from '../support/factories';
import { installFakeApi } from '../support/fakeApi';
import { createTestAdapters } from '../support/testAdapters';
import { createSighting } from './support';

const AREA = { centre: TEST_POSITION, radiusKm: 25 };

async function openFeed(handleRequest) {
  installFakeApi({ 'GET /sightings': handleRequest });
  const container = await openContainer(createTestAdapters());
  return { container, getFeed: container.resolve(createExploreFeedStore).getState };
}

it('sends a rounded position with a radius that still covers the area', async () => {
  const handleRequest = jest.fn(() => ({ data: [] }));
  const { getFeed } = await openFeed(handleRequest);

  await getFeed().loadFeed(AREA);

  expect(handleRequest).toHaveBeenCalledWith({ parameters: { lat: 59.33, lng: 18.14, radiusKm: 26, days: 7 } });
});

it('never replaces a newer response with an older one', async () => {
  const pendingResponses = [];
  const { getFeed } = await openFeed(() => new Promise((resolve) => pendingResponses.push(resolve)));
  const newerSighting = createSighting();
  const olderLoad = getFeed().loadFeed(AREA);
  await waitFor(() => expect(pendingResponses).toHaveLength(1));
  const newerLoad = getFeed().loadFeed({ ...AREA, radiusKm: 5 });
  await waitFor(() => expect(pendingResponses).toHaveLength(2));

  pendingResponses[1]({ data: [newerSighting] });
  await newerLoad;
  pendingResponses[0]({ data: [createSighting()] });
  await olderLoad;

  expect(getFeed()).toMatchObject({ status: 'loaded', snapshot: { sightings: [newerSighting] } });
});

it('restores the last response after a restart', async () => {
  const sighting = createSighting();
  const { container, getFeed } = await openFeed(() => ({ data: [sighting] }));
  await getFeed().loadFeed(AREA);

  const restartedStore = createExploreFeedStore(container);

  await waitFor(() => expect(restartedStore.getState().snapshot?.sightings).toEqual([sighting]));
});
