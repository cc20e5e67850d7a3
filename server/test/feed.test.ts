import { describe, expect, it } from 'vitest';
import { SampleSightingsService } from '../dev/sample-sightings.service.js';
import { createRandomSource } from '../dev/sample-sightings.js';
import { DAY_MS } from '../src/common/time.js';
import { PurgeService } from '../src/maintenance/purge.service.js';
import { RepeatMerger } from '../src/sightings/repeat-merger.js';
import { Sighting } from '../src/sightings/sighting.entity.js';
import {
  createObservation,
  createTombstone,
  getPositionNorthOfHome,
  getSpeciesId,
  HOME,
  TODAY,
} from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

async function listSightingIds(query = {}): Promise<string[]> {
  return (await app.api.listSightings(query)).map(({ sightingId }) => sightingId);
}

/** Inserts common birds at 10 m intervals north of home. `repeatCount` consecutive ones share a place name. */
async function insertCommonSightings(rowCount: number, repeatCount: number): Promise<void> {
  await app.dataSource.query(
    `INSERT INTO sightings (id, species_id, rarity_rank, observed_on, lat, lng, place_name)
     SELECT index, 'parus-major', 3, '2026-05-10', $1 + index * 0.00009::float8, $2, index / $4
     FROM generate_series(0, $3 - 1) AS index`,
    [HOME.lat, HOME.lng, rowCount, repeatCount],
  );
}

describe('the sightings feed', () => {
  it('returns the public fields of a sighting', async () => {
    const sighting = await app.api.injectSighting({ count: 3 });

    expect(await app.api.listSightings()).toEqual([sighting]);
  });

  it('covers a circle, not its bounding box', async () => {
    await app.api.injectSighting({ sightingId: 'inside', ...getPositionNorthOfHome(9.99) });
    await app.api.injectSighting({ sightingId: 'corner', lat: HOME.lat + 0.08, lng: HOME.lng + 0.16 });

    expect(await listSightingIds({ radiusKm: 10 })).toEqual(['inside']);
  });

  it('covers seven calendar days by default', async () => {
    await app.api.injectSighting({ sightingId: 'seventh-day', observedOn: '2026-05-04' });
    await app.api.injectSighting({ sightingId: 'eighth-day', observedOn: '2026-05-03' });

    expect(await listSightingIds()).toEqual(['seventh-day']);
  });

  it('orders by rarity and then by distance', async () => {
    const sightings = [
      ['common', 1],
      ['rare', 30],
      ['scarce', 2],
      ['common', 49],
      ['unusual', 40],
      ['rare', 20],
    ] as const;
    for (const [rarityClass, distanceKm] of sightings) {
      const sightingId = `${rarityClass}-${distanceKm}`;
      await app.api.injectSighting({
        sightingId,
        speciesId: getSpeciesId(rarityClass),
        ...getPositionNorthOfHome(distanceKm),
      });
    }

    expect(await listSightingIds()).toEqual(['rare-20', 'rare-30', 'unusual-40', 'scarce-2', 'common-1', 'common-49']);
  });

  it('merges repeats of one species, place and day, with the highest count', async () => {
    await app.api.injectSighting({ count: 2 });
    await app.api.injectSighting({ count: 5, ...getPositionNorthOfHome(10.1) });
    await app.api.injectSighting({ count: null });

    expect(await app.api.listSightings()).toMatchObject([{ count: 5 }]);
  });

  it.each([
    ['species', { speciesId: getSpeciesId('rare', 1) }],
    ['day', { observedOn: '2026-05-09' }],
    ['place name', { placeName: 'Bergshamra' }],
    ['position under the same name', getPositionNorthOfHome(15)],
  ])('keeps a sighting with another %s apart', async (_title, fields) => {
    await app.api.injectSighting();
    await app.api.injectSighting(fields);

    expect(await app.api.listSightings()).toHaveLength(2);
  });

  it('returns a distant rarity and the nearest 999 others when there are more', async () => {
    await insertCommonSightings(1500, 1);
    await app.api.injectSighting({ sightingId: 'rarity', ...getPositionNorthOfHome(49) });

    expect(await listSightingIds()).toEqual(['rarity', ...Array.from({ length: 999 }, (_, index) => String(index))]);
  });

  it('applies the limit after merging', async () => {
    await insertCommonSightings(5000, 4);

    expect(await listSightingIds()).toEqual(Array.from({ length: 1000 }, (_, index) => String(index * 4)));
  });

  it.each([1, 2, 3])('equals one pass over all reports in order, for clustered reports with seed %i', async (seed) => {
    const random = createRandomSource(seed);
    const reports = Array.from({ length: 4000 }, (_, index) => {
      const placeIndex = Math.floor(random() ** 2 * 900);
      const position = getPositionNorthOfHome(placeIndex / 15);
      const speciesId = `species-${Math.floor(random() * 2)}`;
      return {
        sightingId: `${index}`,
        speciesId,
        observedOn: TODAY,
        ...position,
        placeName: `${placeIndex}`,
        count: 1,
      };
    });
    await app.dataSource.query(
      `INSERT INTO sightings (id, species_id, observed_on, lat, lng, place_name, count, rarity_rank)
       SELECT *, 3 FROM json_to_recordset($1) AS
         ("sightingId" text, "speciesId" text, "observedOn" date, lat float8, lng float8, "placeName" text, count integer)`,
      [JSON.stringify(reports)],
    );
    const merger = new RepeatMerger();
    merger.addReports(
      reports.toSorted((first, second) => first.lat - second.lat || (first.sightingId < second.sightingId ? -1 : 1)),
    );

    expect(await app.api.listSightings({ radiusKm: 100 })).toEqual(merger.sightings.slice(0, 1000));
  });

  it('answers for a latitude so close to 0 that PostgreSQL would report an underflow', async () => {
    expect(await listSightingIds({ lat: Number.MIN_VALUE })).toEqual([]);
  });

  it('forbids caching, because the URL holds the position of the user', async () => {
    const response = await app.api.get('/sightings').query({ ...HOME, radiusKm: 10 });

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('answers at the pole', async () => {
    expect(await listSightingIds({ lat: 90, lng: 180 })).toEqual([]);
  });

  it.each([
    'lat=',
    'lat=NaN',
    'lat=91',
    'radiusKm=0',
    'radiusKm=5e-324',
    'radiusKm=101',
    'days=0',
    'days=31',
    'days=1.5',
  ])('refuses %s', async (parameter) => {
    const query = { ...HOME, radiusKm: 10, ...Object.fromEntries(new URLSearchParams(parameter)) };

    const response = await app.api.get('/sightings').query(query);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('the purge', () => {
  async function purgeAfterDays(dayCount: number): Promise<void> {
    app.clock.advanceBy(dayCount * DAY_MS);
    await app.nest.get(PurgeService).purgeExpiredRows();
  }

  it('deletes the sightings that the feed can no longer return', async () => {
    await app.api.injectSighting({ sightingId: 'kept' });
    await app.api.injectSighting({ sightingId: 'purged', observedOn: '2026-05-09' });

    await purgeAfterDays(29);

    expect(await app.dataSource.manager.find(Sighting)).toMatchObject([{ id: 'kept' }]);
  });

  it('keeps an old sighting that an inbox shows', async () => {
    const subscriber = await app.api.createSubscriber();
    const { lat, placeName } = await app.api.injectSighting();

    await purgeAfterDays(100);

    expect(await subscriber.listAlerts()).toMatchObject([{ lat, placeName }]);
  });

  it('never deletes a tombstone', async () => {
    const device = await app.api.signIn();
    const tombstone = createTombstone(createObservation().id);
    await device.sync({ observations: [tombstone] });

    await purgeAfterDays(3650);

    expect((await (await app.api.signIn(device.email)).sync()).observations).toEqual([tombstone]);
  });
});

describe('sample sightings', () => {
  const refreshSamples = (isEnabled: boolean) => app.nest.get(SampleSightingsService).refreshSamples(isEnabled);

  it('are labelled and fill the feed from Skåne to Lapland', async () => {
    await refreshSamples(true);

    for (const position of [{ lat: 55.6, lng: 13 }, HOME, { lat: 67.86, lng: 20.23 }]) {
      const sightingIds = await listSightingIds(position);
      expect(sightingIds.length).toBeGreaterThan(5);
      expect(sightingIds.filter((id) => !id.startsWith('sample-'))).toEqual([]);
    }
  });

  it('never alert', async () => {
    const subscriber = await app.api.createSubscriber({ level: 'unusual_and_rare', radiusKm: 100 });

    await refreshSamples(true);

    expect(await subscriber.listAlerts()).toEqual([]);
  });

  it('are removed when switched off, and other sightings stay', async () => {
    await refreshSamples(true);
    const { sightingId } = await app.api.injectSighting();

    await refreshSamples(false);

    expect(await listSightingIds()).toEqual([sightingId]);
  });
});
