import { expect } from '@playwright/test';

import { chooseFile, readImportFixture } from '../support/chooseFile';
import type { ScreenState } from './types';

type Prepare = NonNullable<ScreenState['prepare']>;

const HISTORY = { sampleObservationCount: 600 };

/** Picks `file` and waits for the text with `expectedKey`. */
function createFileStep(file: { name: string; buffer: Buffer }, expectedKey: string): Prepare {
  return async (page, t) => {
    await chooseFile(page, file, t('transfer.import.chooseFile'));
    await expect(page.getByText(t(expectedKey)).first()).toBeVisible();
  };
}

const previewWorkbook = createFileStep(readImportFixture('artportalen.xlsx'), 'transfer.preview.private');
const previewSpreadsheet = createFileStep(readImportFixture('spreadsheet.csv'), 'transfer.preview.private');

const importSpreadsheet: Prepare = async (page, t) => {
  await previewSpreadsheet(page, t);
  await page.getByRole('button', { name: t('transfer.preview.confirm', { count: 5 }) }).click();
  await expect(page.getByRole('button', { name: t('transfer.result.openLists') })).toBeVisible({ timeout: 30_000 });
};

const chooseArtportalen: Prepare = (page, t) =>
  page.getByRole('radio', { name: t('transfer.export.artportalen.title') }).click();

export const TRANSFER_STATES: ScreenState[] = [
  { name: 'transfer/import', path: '/import' },
  {
    name: 'transfer/import-error',
    path: '/import',
    prepare: createFileStep(
      { name: 'kryss.csv', buffer: Buffer.from('Blåmes', 'latin1') },
      'transfer.errors.wrongEncoding',
    ),
  },
  {
    name: 'transfer/import-progress',
    path: '/import',
    async prepare(page, t) {
      // A read that never settles keeps the screen in this state.
      await page.evaluate(() => {
        File.prototype.arrayBuffer = () => new Promise(() => undefined);
      });
      await createFileStep(readImportFixture('artportalen.xlsx'), 'transfer.progress.reading')(page, t);
    },
  },
  {
    name: 'transfer/import-date-order',
    path: '/import',
    prepare: createFileStep(
      { name: 'kryss.csv', buffer: Buffer.from('Art;Datum\nTalgoxe;03/05/2024') },
      'transfer.dateOrder.title',
    ),
  },
  { name: 'transfer/import-question', path: '/import', prepare: previewWorkbook },
  { name: 'transfer/import-preview', path: '/import', prepare: previewSpreadsheet },
  {
    name: 'transfer/import-skipped',
    path: '/import',
    async prepare(page, t) {
      await previewWorkbook(page, t);
      await page.getByRole('button', { name: t('transfer.reasons.hybrid.title') }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  { name: 'transfer/import-result', path: '/import', prepare: importSpreadsheet },
  {
    name: 'transfer/import-undo',
    path: '/import',
    async prepare(page, t) {
      await importSpreadsheet(page, t);
      await page.reload();
      await page.getByRole('button', { name: t('transfer.undo.actionFor', { fileName: 'spreadsheet.csv' }) }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'transfer/import-nothing-new',
    path: '/import',
    async prepare(page, t) {
      await importSpreadsheet(page, t);
      await page.reload();
      await previewSpreadsheet(page, t);
    },
  },
  { name: 'transfer/export-empty', path: '/export' },
  { name: 'transfer/export-csv', path: '/export', device: HISTORY },
  { name: 'transfer/export-artportalen', path: '/export', device: HISTORY, prepare: chooseArtportalen },
  {
    name: 'transfer/export-parts',
    path: '/export',
    device: { sampleObservationCount: 2600 },
    async prepare(page, t) {
      await chooseArtportalen(page, t);
      await page.getByRole('button', { name: new RegExp(`^${t('transfer.export.from')}`) }).click();
      await page.locator('input[type=date]').fill('2000-01-01');
      await page.getByRole('button', { name: t('common.done') }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
];
