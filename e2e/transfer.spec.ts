import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseFile, readImportFixture } from './support/chooseFile';
import { expect, test } from './support/fixtures';

async function importSpreadsheet(page: Page) {
  await chooseFile(page, readImportFixture('spreadsheet.csv'));
  await page.getByRole('button', { name: 'Import 5 observations' }).click();
  await expect(page.getByRole('heading', { name: '5 observations imported' })).toBeVisible();
}

test('an Artportalen workbook is imported once its ambiguous name is answered', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });

  await chooseFile(page, readImportFixture('artportalen.xlsx'));
  await page.getByRole('radio', { name: /^Skogsgås/ }).click();
  await page.getByRole('button', { name: 'Import 3 observations' }).click();

  await expect(page.getByText('Your life list grew by 3 species.').first()).toBeVisible();
});

test('a repeated import adds nothing', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });
  await importSpreadsheet(page);

  await page.reload();
  await chooseFile(page, readImportFixture('spreadsheet.csv'));

  await expect(page.getByText('This file has nothing new to add.')).toBeVisible();
});

test('an import can be undone after a restart', async ({ openApp }) => {
  const page = await openApp({ path: '/import' });
  await importSpreadsheet(page);

  await page.reload();
  await page.getByRole('button', { name: 'Undo import of spreadsheet.csv' }).click();
  await page.getByRole('button', { name: 'Remove 5 observations' }).click();
  await expect(page.getByRole('heading', { name: 'Recent imports' })).toBeHidden();

  await page.goto('/export');
  await expect(page.getByRole('heading', { name: 'Nothing to export yet' })).toBeVisible();
});

test('an export restores the observations on another phone', async ({ openApp }) => {
  const firstPhone = await openApp({ path: '/export', device: { sampleObservationCount: 40 } });
  const [download] = await Promise.all([
    firstPhone.waitForEvent('download'),
    firstPhone.getByRole('button', { name: 'Export 40 observations' }).click(),
  ]);
  const secondPhone = await openApp({ path: '/import' });

  await chooseFile(secondPhone, { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) });
  await secondPhone.getByRole('button', { name: 'Import 40 observations' }).click();

  await expect(secondPhone.getByRole('heading', { name: '40 observations imported' })).toBeVisible();
});

test('the result leads to My Lists', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });
  await page.getByRole('button', { name: /^Import observations/ }).click();
  await importSpreadsheet(page);

  await page.getByRole('button', { name: 'Open My Lists' }).click();

  await expect(page.getByRole('tab', { name: 'My Lists', selected: true })).toBeVisible();
});
