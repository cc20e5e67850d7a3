import { describe, expect, it } from 'vitest';
import { createObservation, createTombstone, getPositionNorthOfHome, getSpeciesId } from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

async function injectRarities(firstIndex: number, count: number): Promise<void> {
  for (let index = firstIndex; index < firstIndex + count; index += 1) {
    await app.api.injectSighting({ speciesId: getSpeciesId('rare', index) });
  }
}

describe('matching', () => {
  it.each([
    ['rare', 'rare', 1],
    ['rare', 'unusual', 0],
    ['unusual_and_rare', 'rare', 1],
    ['unusual_and_rare', 'unusual', 1],
    ['unusual_and_rare', 'scarce', 0],
    ['unusual_and_rare', 'common', 0],
  ] as const)('at level %s, a %s species gives %i alerts', async (level, rarityClass, expectedCount) => {
    const subscriber = await app.api.createSubscriber({ level });

    await app.api.injectSighting({ speciesId: getSpeciesId(rarityClass) });

    expect(await subscriber.listAlerts()).toHaveLength(expectedCount);
  });

  it.each([
    [25, 24.9, 1],
    [25, 25.1, 0],
    [100, 99.9, 1],
  ])('with a radius of %i km, a sighting %d km away gives %i alerts', async (radiusKm, distanceKm, expectedCount) => {
    const subscriber = await app.api.createSubscriber({ radiusKm });

    await app.api.injectSighting(getPositionNorthOfHome(distanceKm));

    expect(await subscriber.listAlerts()).toHaveLength(expectedCount);
  });

  it.each([
    ['2026-05-09', 1],
    ['2026-05-08', 0],
  ])('on 10 May, a sighting of %s gives %i alerts', async (observedOn, expectedCount) => {
    const subscriber = await app.api.createSubscriber();

    await app.api.injectSighting({ observedOn });

    expect(await subscriber.listAlerts()).toHaveLength(expectedCount);
  });

  it('is not blocked by a home point so close to 0 that PostgreSQL would report an underflow', async () => {
    await app.api.createSubscriber({ homeLat: Number.MIN_VALUE, homeLng: 0 });
    const subscriber = await app.api.createSubscriber({ homeLat: 0.1, homeLng: 0 });

    await app.api.injectSighting({ lat: 0.1, lng: 0 });

    expect(await subscriber.listAlerts()).toHaveLength(1);
  });

  it('sends nothing while alerts are off', async () => {
    const subscriber = await app.api.createSubscriber({ enabled: false });

    await app.api.injectSighting();

    expect(await subscriber.listAlerts()).toEqual([]);
  });
});

describe('the life list', () => {
  it.each([
    ['unusual', 0],
    ['rare', 1],
  ] as const)('with a past tick of a %s species gives %i alerts', async (rarityClass, expectedCount) => {
    const subscriber = await app.api.createSubscriber({ level: 'unusual_and_rare' });
    const speciesId = getSpeciesId(rarityClass);
    await subscriber.sync({ observations: [createObservation({ speciesId, observedOn: null })] });

    await app.api.injectSighting({ speciesId });

    expect(await subscriber.listAlerts()).toHaveLength(expectedCount);
  });

  it('no longer suppresses a species whose observation is deleted', async () => {
    const subscriber = await app.api.createSubscriber({ level: 'unusual_and_rare' });
    const observation = createObservation({ speciesId: getSpeciesId('unusual') });
    await subscriber.sync({ observations: [observation] });
    await subscriber.sync({ observations: [createTombstone(observation.id)] });

    await app.api.injectSighting({ speciesId: observation.speciesId });

    expect(await subscriber.listAlerts()).toHaveLength(1);
  });
});

describe('repeats', () => {
  it('alerts once to a sighting that is ingested again with changes', async () => {
    const subscriber = await app.api.createSubscriber();
    const sighting = await app.api.injectSighting();

    await app.api.injectSighting({ ...sighting, ...getPositionNorthOfHome(20), observedOn: '2026-05-09' });

    expect(await subscriber.listAlerts()).toHaveLength(1);
  });

  it.each([
    ['within 2 km on the same day', getPositionNorthOfHome(11.9), 1],
    ['more than 2 km away', getPositionNorthOfHome(12.1), 2],
    ['of another day', { observedOn: '2026-05-09' }, 2],
  ])('after a further report %s, the alert count is as expected', async (_title, fields, expectedCount) => {
    const subscriber = await app.api.createSubscriber();
    await app.api.injectSighting();

    await app.api.injectSighting(fields);

    expect(await subscriber.listAlerts()).toHaveLength(expectedCount);
  });

  it('alerts to a further report when the first was outside the radius', async () => {
    const subscriber = await app.api.createSubscriber();
    await app.api.injectSighting(getPositionNorthOfHome(25.5));

    await app.api.injectSighting(getPositionNorthOfHome(24.5));

    expect(await subscriber.listAlerts()).toHaveLength(1);
  });
});

describe('the daily limit', () => {
  it('holds until midnight in Sweden', async () => {
    const subscriber = await app.api.createSubscriber();
    await injectRarities(0, 10);

    app.clock.now = new Date('2026-05-10T21:59:59Z');
    await injectRarities(10, 1);

    expect(await subscriber.listAlerts()).toHaveLength(10);
  });

  it('resets at midnight in Sweden, before the UTC day ends', async () => {
    const subscriber = await app.api.createSubscriber();
    await injectRarities(0, 10);

    app.clock.now = new Date('2026-05-10T22:00:00Z');
    await injectRarities(10, 1);

    expect(await subscriber.listAlerts()).toHaveLength(11);
  });

  it('gives the last alert of the day to a rare species before an unusual one', async () => {
    const subscriber = await app.api.createSubscriber({ level: 'unusual_and_rare' });
    await injectRarities(1, 9);
    const speciesIds = [getSpeciesId('unusual'), getSpeciesId('rare')];

    const reporter = await app.api.signIn();
    await reporter.sync({
      observations: speciesIds.map((speciesId) => createObservation({ speciesId, isShared: true })),
    });

    const alerts = await subscriber.listAlerts();
    expect(alerts).toHaveLength(10);
    expect(alerts[0]?.speciesId).toBe(getSpeciesId('rare'));
  });
});
