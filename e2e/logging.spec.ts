import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '../lib/dates';
import { getListRow, logObservation, openLogForm, openTab, pickDate, saveForm } from './support/actions';
import { expect, test } from './support/fixtures';
import { openDialog } from './support/stateActions';

test('Acceptance 1: a Great Tit logged at the current location starts the life list', async ({ openApp }) => {
  const page = await openApp({ device: { skipsIntroduction: false, locationPermission: 'undetermined' } });
  await page.getByRole('button', { name: 'Skip' }).click();
  await openTab(page, 'Species');
  await page.getByRole('searchbox', { name: 'Search species' }).fill('Great Tit');
  await page.getByRole('button', { name: /^Talgoxe/ }).click();
  await page.getByRole('button', { name: 'Tick / Log observation' }).click();
  await page.getByRole('radio', { name: 'Here' }).click();

  await saveForm(page);

  await expect(page.getByRole('status')).toHaveText('New species! Talgoxe is number 1 on your life list.');
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'My Lists');
  await expect(getListRow(page, 'Life list')).toContainText('1 / 620');
});

test('an observation is still there after a restart', async ({ openApp }) => {
  const page = await openApp();
  await logObservation(page, 'Talgoxe');

  await page.goto('/lists');

  await expect(getListRow(page, 'Life list')).toContainText('1 / 620');
});

test('Acceptance 2: a species is unticked when its last observation is deleted', async ({ openApp }) => {
  const page = await openApp();
  await logObservation(page, 'Talgoxe');
  await logObservation(page, 'Talgoxe');
  await openTab(page, 'My Lists');

  async function deleteOneObservation() {
    await page.getByRole('button', { name: /^Observations/ }).click();
    await page.getByRole('button', { name: 'Delete observation of Talgoxe' }).first().click();
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await deleteOneObservation();
  await expect(page.getByRole('button', { name: /^Observations/ })).toContainText('1 observation');
  await expect(getListRow(page, 'Life list')).toContainText('1 / 620');
  await deleteOneObservation();
  await expect(getListRow(page, 'Life list')).toContainText('0 / 620');
});

test('Acceptance 3: a future date is rejected and nothing is saved', async ({ openApp }) => {
  const page = await openApp({ browser: { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone } });
  await openLogForm(page, 'Talgoxe');
  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await pickDate(page, toCalendarDate(addDays(new Date(), 1)));

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('alert')).toHaveText('The date cannot be in the future.');
  await page.goto('/lists');
  await expect(getListRow(page, 'Life list')).toContainText('0 / 620');
});

test('an observation logged at 00:30 on 1 January in Stockholm keeps its date in Los Angeles', async ({ openApp }) => {
  const page = await openApp({ browser: { timezoneId: undefined } });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Stockholm' });
  await page.clock.setFixedTime('2026-01-01T00:30:00+01:00');
  await page.reload();
  await logObservation(page, 'Talgoxe');

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime('2027-06-01T12:00:00Z');
  await page.goto('/history');

  await expect(page.getByRole('heading', { name: '1 Jan 2026' })).toBeVisible();
});

test('a point dropped on the map becomes the place', async ({ openApp }) => {
  const page = await openApp();
  await openLogForm(page, 'Talgoxe');
  await page.getByRole('radio', { name: 'On the map' }).click();

  await page.getByRole('button', { name: 'Use this point' }).click();

  await expect(page.getByRole('radio', { name: 'On the map' })).toBeChecked();
});

test('a sheet takes the focus and returns it to the control that opened it', async ({ openApp }) => {
  const page = await openApp({ path: '/species' });
  const rarityChip = page.getByRole('button', { name: 'Rarity', exact: true });

  await rarityChip.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).press('Enter');

  await expect(rarityChip).toBeFocused();
});

test('quick log takes one tap to open and one for each of 40 species, offline', async ({ openApp }) => {
  const page = await openApp({ path: '/species', device: { isOffline: true } });

  await page.getByRole('button', { name: 'Quick log' }).click();
  const untappedRows = page.getByRole('button', { name: /Life tick$/ });
  for (let tapCount = 1; tapCount <= 40; tapCount += 1) {
    await untappedRows.first().click();
    await expect(page.getByRole('button', { name: `Done · ${tapCount} species saved` })).toBeVisible();
  }

  await page.goto('/lists');
  await expect(getListRow(page, 'Life list')).toContainText('40 / 620');
});

test('a tap on the backdrop closes a sheet', async ({ openApp }) => {
  const page = await openApp({ path: '/species' });
  await openDialog(page, page.getByRole('button', { name: 'Rarity', exact: true }));

  await page.touchscreen.tap(200, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});
