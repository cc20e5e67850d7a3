import { describe, expect, it } from 'vitest';
import { AlertEvent } from '../src/alerts/alert-event.entity.js';
import { getDistanceKm } from '../src/common/geography.js';
import { DAY_MS } from '../src/common/time.js';
import type { ObservationRecord } from '../src/sync/dto/records.dto.js';
import type { Device } from './support/api-client.js';
import { catalog, createObservation, createTombstone, getSpeciesId, getTimestamp, HOME } from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const DAILY_CAP = 3;
const app = useTestApp({ SHARED_SIGHTINGS_PER_USER_PER_DAY: DAILY_CAP });

async function shareObservation(device: Device, fields: Partial<ObservationRecord> = {}) {
  const observation = createObservation({ speciesId: getSpeciesId('rare'), isShared: true, ...fields });
  await device.sync({ observations: [observation] });
  return observation;
}

async function shareUpToCap(device: Device): Promise<ObservationRecord[]> {
  const indexes = Array.from({ length: DAILY_CAP }, (_, index) => index);
  return Promise.all(indexes.map((index) => shareObservation(device, { speciesId: getSpeciesId('common', index) })));
}

describe('publication', () => {
  it('reveals no id, note or text of the user', async () => {
    const reporter = await app.api.signIn();
    const observation = await shareObservation(reporter, { siteId: 'typed-by-the-user' });

    const sightings = await app.api.listSightings();

    expect(sightings).toMatchObject([{ speciesId: observation.speciesId, count: observation.count }]);
    for (const text of [reporter.tokens.userId, observation.id, observation.note, observation.placeName, 'typed']) {
      expect(JSON.stringify(sightings)).not.toContain(text);
    }
  });

  it('moves nearby positions to the same point of a 1 km grid', async () => {
    const reporter = await app.api.signIn();
    await shareObservation(reporter);
    await shareObservation(reporter, { speciesId: 'parus-major', lat: HOME.lat + 0.0002, lng: HOME.lng + 0.0002 });

    const distances = (await app.api.listSightings()).map((sighting) => getDistanceKm(sighting, HOME));

    expect(distances[1]).toBe(distances[0]);
    expect(distances[0]).toBeGreaterThan(0);
    expect(distances[0]).toBeLessThan(0.71);
  });

  it("uses the catalogue's position and name of a site", async () => {
    const site = catalog.findSite('ottenby');

    await shareObservation(await app.api.signIn(), { siteId: 'ottenby' });

    expect(await app.api.listSightings({ lat: 56.2, lng: 16.4 })).toMatchObject([
      { lat: site?.lat, lng: site?.lng, placeName: site?.name },
    ]);
  });

  it.each([
    ['is not shared', { isShared: false }],
    ['is of a sensitive species', { speciesId: catalog.species.find((species) => species.sensitiveGridKm)?.id }],
    ['is of a species that the server does not know', { speciesId: 'species-of-a-newer-release' }],
    ['is from before the last seven days', { observedOn: '2026-05-03' }],
    ['has no date', { observedOn: null }],
    ['has no position', { lat: null, lng: null }],
    ['is far from Sweden', { lat: 40.4, lng: -3.7 }],
  ])('withholds an observation that %s', async (_title, fields) => {
    const reporter = await app.api.signIn();

    await shareObservation(reporter, fields);

    expect((await reporter.sync()).observations).toHaveLength(1);
    expect(await app.dataSource.query('SELECT * FROM sightings')).toEqual([]);
  });

  it('does not publish an edit that lost a conflict', async () => {
    const reporter = await app.api.signIn();
    const { id } = await shareObservation(reporter, { isShared: false });

    await shareObservation(reporter, { id, updatedAt: getTimestamp(-1) });

    expect(await app.api.listSightings()).toEqual([]);
  });

  it('alerts another account but not the reporter', async () => {
    const [reporter, subscriber] = [await app.api.createSubscriber(), await app.api.createSubscriber()];

    await shareObservation(reporter);

    expect(await subscriber.listAlerts()).toHaveLength(1);
    expect(await reporter.listAlerts()).toEqual([]);
  });

  it("does not alert the reporter to another user's report of the same bird", async () => {
    const reporter = await app.api.createSubscriber();
    await shareObservation(reporter);

    await shareObservation(await app.api.signIn());

    expect(await reporter.listAlerts()).toEqual([]);
  });
});

describe('the daily cap', () => {
  it('stops publication, even after withdrawals', async () => {
    const reporter = await app.api.signIn();
    const observations = await shareUpToCap(reporter);
    await reporter.sync({ observations: observations.map(({ id }) => createTombstone(id)) });

    await shareObservation(reporter);

    expect(await app.api.listSightings()).toEqual([]);
  });

  it('resets on the next day', async () => {
    const reporter = await app.api.signIn();
    await shareUpToCap(reporter);
    app.clock.advanceBy(DAY_MS);

    await shareObservation(reporter);

    expect(await app.api.listSightings()).toHaveLength(DAILY_CAP + 1);
  });

  it('does not stop corrections', async () => {
    const reporter = await app.api.signIn();
    const observations = await shareUpToCap(reporter);

    await reporter.sync({
      observations: observations.map((row) => ({ ...row, count: 7, updatedAt: getTimestamp(1) })),
    });

    expect((await app.api.listSightings()).map(({ count }) => count)).toEqual([7, 7, 7]);
  });
});

describe('withdrawal', () => {
  it.each([
    ['unsharing', { isShared: false }],
    ['a change to a date before the last seven days', { observedOn: '2026-05-03' }],
    ['deletion', { syncState: 'pending_delete' }],
    ['a change to a sensitive species', { speciesId: catalog.species.find((species) => species.sensitiveGridKm)?.id }],
  ])('follows %s and removes the alert events', async (_title, fields) => {
    await app.api.createSubscriber();
    const reporter = await app.api.signIn();
    const observation = await shareObservation(reporter);

    await reporter.sync({ observations: [{ ...observation, ...fields, updatedAt: getTimestamp(1) }] });

    expect(await app.api.listSightings({ days: 30 })).toEqual([]);
    expect(await app.dataSource.manager.count(AlertEvent)).toBe(0);
  });

  it('does not follow a correction of an observation that has become older than seven days', async () => {
    const reporter = await app.api.signIn();
    const observation = await shareObservation(reporter);
    app.clock.advanceBy(10 * DAY_MS);

    await reporter.sync({ observations: [{ ...observation, count: 7, updatedAt: getTimestamp(1) }] });

    expect(await app.api.listSightings({ days: 30 })).toMatchObject([{ count: 7 }]);
  });

  it('cannot be caused by another user who sends the same id', async () => {
    const { id } = await shareObservation(await app.api.signIn());

    await (await app.api.signIn()).sync({ observations: [createTombstone(id)] });

    expect(await app.api.listSightings()).toHaveLength(1);
  });

  it('does not let sharing again repeat the alert', async () => {
    const [subscriber, reporter] = [await app.api.createSubscriber(), await app.api.signIn()];
    const { id } = await shareObservation(reporter);
    await reporter.sync({ observations: [createTombstone(id)] });

    await shareObservation(reporter, { id, updatedAt: getTimestamp(2) });

    expect(await app.api.listSightings()).toHaveLength(1);
    expect(await subscriber.listAlerts()).toEqual([]);
  });

  it('does not free any of the ten daily alerts', async () => {
    const [subscriber, reporter] = [await app.api.createSubscriber(), await app.api.signIn()];
    const { id } = await shareObservation(reporter);
    await reporter.sync({ observations: [createTombstone(id)] });

    for (let index = 1; index <= 10; index += 1)
      await app.api.injectSighting({ speciesId: getSpeciesId('rare', index) });

    expect(await subscriber.listAlerts()).toHaveLength(9);
  });
});
