import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './types';

const HISTORY = { sampleObservationCount: 600 };
const SIGHTINGS_URL = '**/sightings?*';
const FOCUS_PATH =
  '/?sightingId=1&speciesId=pagophila-eburnea&lat=56.1976&lng=16.3985&observedOn=2026-11-02&placeName=Ottenby';

const SAMPLE_SIGHTINGS = (
  [
    ['upupa-epops', 'Isbladskärret', 59.36, 18.17, 1],
    ['luscinia-svecica', 'Järvafältet', 59.43, 17.9, 1],
    ['strix-aluco', 'Tyresta', 59.18, 18.27, 2],
    ['ardea-cinerea', 'Ågestasjön', 59.22, 18.08, 4],
    ['cygnus-olor', 'Ågestasjön', 59.22, 18.08, 12],
    ['carduelis-carduelis', 'Lovön', 59.32, 17.85, 14],
    ['dendrocopos-major', 'Bogesundslandet', 59.39, 18.38, 1],
    ['pyrrhula-pyrrhula', 'Angarnsjöängen', 59.51, 18.16, 3],
  ] as const
).map(([speciesId, placeName, lat, lng, count]) => ({
  sightingId: `sample-${speciesId}`,
  observedOn: new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' }),
  speciesId,
  placeName,
  lat,
  lng,
  count,
}));

/** Restarts the app with a feed that answers `json`. */
async function reloadWithFeed(page: Page, json: unknown[]): Promise<void> {
  await expect(page.getByRole('main')).toBeVisible();
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(SIGHTINGS_URL, (route) => route.fulfill({ json, headers }));
  await page.reload();
}

async function loadSampleFinds(page: Page): Promise<void> {
  await reloadWithFeed(page, SAMPLE_SIGHTINGS);
  await expect(page.getByRole('button', { name: /Härfågel/ })).toBeAttached();
}

function waitForText(key: string, values?: Record<string, unknown>): NonNullable<ScreenState['prepare']> {
  return (page, t) => expect(page.getByText(t(key, values))).toBeAttached();
}

export const EXPLORE_STATES: ScreenState[] = [
  { name: 'explore/finds', device: HISTORY, prepare: loadSampleFinds },
  {
    name: 'explore/expanded',
    device: HISTORY,
    async prepare(page, t) {
      await loadSampleFinds(page);
      await page.getByRole('button', { name: t('explore.sheet.expand') }).click();
    },
  },
  {
    name: 'explore/sites',
    prepare: (page, t) => page.getByRole('radio', { name: t('explore.filters.sites') }).click(),
  },
  {
    name: 'explore/radius',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('explore.filters.radius') }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'explore/loading',
    device: { position: { lat: 63.18, lng: 14.64 } },
    async prepare(page) {
      await expect(page.getByRole('main')).toBeVisible();
      await page.route(SIGHTINGS_URL, () => undefined);
      await page.reload();
      await expect(page.getByRole('progressbar')).toBeAttached();
    },
  },
  {
    name: 'explore/no-finds',
    async prepare(page, t) {
      await reloadWithFeed(page, []);
      await waitForText('explore.empty.finds', { radiusKm: 25 })(page, t);
    },
  },
  {
    name: 'explore/failed',
    device: HISTORY,
    async prepare(page, t) {
      await loadSampleFinds(page);
      await page.route(SIGHTINGS_URL, (route) => route.abort());
      await page.getByRole('button', { name: t('explore.filters.radius') }).click();
      await page.getByRole('radio', { name: '50 km' }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
      await waitForText('common.retry')(page, t);
    },
  },
  { name: 'explore/offline', device: { isOffline: true }, prepare: waitForText('explore.feed.offline') },
  {
    name: 'explore/approximate',
    device: { accuracyMeters: 3000 },
    prepare: waitForText('explore.location.approximate'),
  },
  {
    name: 'explore/location-request',
    device: { locationPermission: 'undetermined' },
    prepare: waitForText('explore.location.reason'),
  },
  {
    name: 'explore/location-denied',
    device: { locationPermission: 'denied' },
    prepare: waitForText('explore.location.denied'),
  },
  { name: 'explore/search', prepare: (page) => page.getByRole('searchbox').fill('horn') },
  { name: 'explore/search-no-match', prepare: (page) => page.getByRole('searchbox').fill('atlantis') },
  { name: 'explore/focused-sighting', path: FOCUS_PATH, prepare: waitForText('explore.focus.title') },
  { name: 'explore/site', path: '/sites/djurgarden', device: HISTORY, prepare: loadSampleFinds },
  { name: 'explore/site-offline', path: '/sites/takern-hovtornet', device: { isOffline: true } },
  {
    name: 'explore/map-point',
    path: '/observations/new?speciesId=parus-major',
    async prepare(page, t) {
      await page.getByRole('radio', { name: t('observations.onMap') }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
];
