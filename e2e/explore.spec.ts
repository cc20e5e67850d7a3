import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import sites from '../assets/catalog/sites.json';
import { expect, getApiUrl, test } from './support/fixtures';

const KIRUNA = { lat: 67.8557, lng: 20.2251 };
const VISBY = { lat: 57.6409, lng: 18.296 };
const LULEA = { lat: 65.5842, lng: 22.1547 };

async function injectSighting(request: APIRequestContext, speciesId: string, position: typeof KIRUNA): Promise<void> {
  const observedOn = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });
  const data = { sightingId: randomUUID(), speciesId, observedOn, placeName: 'Testviken', ...position };
  await expect(await request.post(`${getApiUrl()}/dev/sightings`, { data })).toBeOK();
}

async function getCentre(page: Page, testId: string) {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`The element with testId ${testId} has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragPointer(page: Page, start: { x: number; y: number }, deltaX: number, deltaY: number): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 12 });
  await page.mouse.up();
}

test('Acceptance 9: without location permission, a place search loads the finds there', async ({
  openApp,
  request,
}) => {
  await injectSighting(request, 'perisoreus-infaustus', KIRUNA);
  const page = await openApp({ device: { locationPermission: 'denied' } });
  await expect(page.getByText('Location is off for Blåhake')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search for a site or town' }).fill('kiruna');
  await page.getByRole('button', { name: 'Kiruna Kiruna', exact: true }).click();

  await expect(page.getByRole('button', { name: /Lavskrika.*Testviken/ })).toBeVisible();
});

test('Acceptance 11: Site Detail shows the name, type and description of a tower offline', async ({ openApp }) => {
  const tower = sites.find((site) => site.id === 'takern-hovtornet');
  if (!tower) throw new Error('The site takern-hovtornet is missing from the catalogue.');
  const page = await openApp({ device: { position: { lat: tower.lat, lng: tower.lng }, isOffline: true } });
  await page.getByRole('radio', { name: 'Sites' }).click();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: tower.name }).click();

  await expect(page.getByRole('heading', { name: tower.name })).toBeVisible();
  await expect(page.getByText('Bird tower', { exact: true })).toBeVisible();
  await expect(page.getByText(tower.description)).toBeVisible();
});

test('a call over 10 s shows the retry banner and keeps the cache', async ({ openApp, request }) => {
  await injectSighting(request, 'turdus-merula', VISBY);
  const page = await openApp({ device: { position: VISBY } });
  await expect(page.getByRole('button', { name: /Koltrast/ })).toBeVisible();
  await page.route('**/sightings?*', () => undefined);

  await page.getByRole('button', { name: 'Radius: 25 km' }).click();
  await page.getByRole('radio', { name: '50 km' }).click();

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 40_000 });
  await expect(page.getByRole('button', { name: /Koltrast/ })).toBeAttached();
});

test('a tap on a marker opens Species Detail', async ({ openApp, request }) => {
  await injectSighting(request, 'pica-pica', LULEA);
  const page = await openApp({ device: { position: LULEA }, browser: { reducedMotion: 'reduce' } });
  await expect(page.getByTestId('marker-species-pica-pica')).toBeVisible();
  const { x, y } = await getCentre(page, 'marker-species-pica-pica');

  await page.touchscreen.tap(x, y - 8);

  await expect(page).toHaveURL(/\/species\/pica-pica/);
});

test('the map can be dragged while the sheet is collapsed', async ({ openApp }) => {
  const page = await openApp({ browser: { reducedMotion: 'reduce' } });
  await expect(page.getByTestId('marker-user-position')).toBeVisible();

  await dragPointer(page, { x: 340, y: 300 }, -300, 0);

  await expect(page.getByRole('button', { name: 'Search this area' })).toBeVisible();
});

test('the sheet expands when its header is dragged up', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText(/Updated/)).toBeVisible();

  await dragPointer(page, await getCentre(page, 'find-sheet-header'), 0, -300);

  await expect(page.getByRole('button', { name: 'Collapse the list' })).toBeVisible();
});
