import { expect, type Locator, type Page } from '@playwright/test';
import { randomInt, randomUUID } from 'node:crypto';

import type { Coordinates } from '../../lib/catalog/types';
import { KM_PER_LATITUDE_DEGREE } from '../../lib/geography';
import { getApiUrl } from './fixtures';

export interface TestSighting extends Coordinates {
  sightingId: string;
  speciesId: string;
  observedOn: string;
  placeName: string;
}

/** Returns a sighting of today, `distanceKm` north of `home`. */
export function createSighting(speciesId: string, home: Coordinates, distanceKm: number, placeName = 'Testudden') {
  const observedOn = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });
  const lat = home.lat + distanceKm / KM_PER_LATITUDE_DEGREE;
  return { sightingId: randomUUID(), speciesId, observedOn, placeName, lat, lng: home.lng } satisfies TestSighting;
}

/** Returns a point far from Sweden's tests, so that other tests' rarities, and earlier runs', alert nobody there. */
export function createIsolatedPosition(): Coordinates {
  return { lat: randomInt(-50, 45), lng: randomInt(-179, 180) };
}

/** Resolves once the server has applied the alert rules and sent its push messages. */
export async function injectSighting(page: Page, sighting: TestSighting): Promise<void> {
  await expect(await page.request.post(`${getApiUrl()}/dev/sightings`, { data: sighting })).toBeOK();
}

/** The simulated phone's notification banners. */
export function getNotifications(page: Page): Locator {
  return page.getByRole('region', { name: 'Notifications' }).getByRole('button', { name: /: / });
}
