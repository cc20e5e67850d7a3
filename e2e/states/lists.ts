import { expect, type Page } from '@playwright/test';

import { openDialog, scrollToTop } from '../support/stateActions';
import type { ScreenState, Translate } from './types';

const HISTORY = { sampleObservationCount: 600 };

async function createSiteList(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await page.goto('/lists');
}

async function openSiteList(page: Page, t: Translate): Promise<void> {
  await createSiteList(page, t);
  await page.getByRole('button', { name: /^Landsort/ }).click();
  await expect(page.getByRole('heading', { name: 'Landsort' })).toBeVisible();
}

const SITE_LIST = { path: '/lists/edit?siteId=landsort', device: HISTORY };

export const LISTS_STATES: ScreenState[] = [
  { name: 'lists/empty', path: '/lists' },
  { name: 'lists/filled', path: '/lists', device: HISTORY },
  {
    name: 'lists/custom',
    ...SITE_LIST,
    async prepare(page, t) {
      await createSiteList(page, t);
      await scrollToTop(page.getByRole('heading', { name: t('lists.sections.custom') }));
    },
  },
  { name: 'lists/top-list', path: '/lists/top100', device: { sampleObservationCount: 100 } },
  { name: 'lists/custom-detail', ...SITE_LIST, prepare: openSiteList },
  {
    name: 'lists/delete',
    ...SITE_LIST,
    async prepare(page, t) {
      await openSiteList(page, t);
      await openDialog(page, page.getByRole('button', { name: t('lists.deleteList') }));
    },
  },
  { name: 'lists/editor', path: '/lists/edit?speciesId=upupa-epops' },
  {
    name: 'lists/editor-error',
    path: '/lists/edit',
    prepare: (page, t) => page.getByRole('button', { name: t('common.save'), exact: true }).click(),
  },
  {
    name: 'lists/editor-species',
    path: '/lists/edit?speciesId=parus-major',
    prepare: (page, t) => openDialog(page, page.getByRole('radio', { name: t('lists.editor.chosenSpecies') })),
  },
  { name: 'lists/past-ticks', path: '/past-ticks' },
  { name: 'lists/history', path: '/history', device: HISTORY },
  { name: 'lists/history-empty', path: '/history' },
];
