import { expect, type Page } from '@playwright/test';

import { openDialog } from '../support/stateActions';
import type { ScreenState, Translate } from './types';

const FORM_PATH = '/observations/new?speciesId=carduelis-carduelis';

function pressSave(page: Page, t: Translate): Promise<void> {
  return page.getByRole('button', { name: t('common.save'), exact: true }).click();
}

function createSheetState(name: string, chipKey: string): ScreenState {
  return {
    name: `logging/${name}`,
    path: FORM_PATH,
    prepare: (page, t) => openDialog(page, page.getByRole('radio', { name: t(chipKey), exact: true })),
  };
}

export const LOGGING_STATES: ScreenState[] = [
  {
    name: 'logging/form',
    path: FORM_PATH,
    prepare: (page, t) => page.getByLabel(t('observations.placeName')).waitFor(),
  },
  {
    name: 'logging/errors-without-location',
    path: '/observations/new',
    device: { locationPermission: 'denied' },
    prepare: pressSave,
  },
  {
    name: 'logging/species-picker',
    path: '/observations/new',
    prepare: (page, t) => openDialog(page, page.getByRole('button', { name: t('species.choose') })),
  },
  createSheetState('date-picker', 'observations.pickDate'),
  createSheetState('place-picker', 'observations.atSite'),
  {
    name: 'logging/discard',
    path: FORM_PATH,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('observations.increaseCount') }).click();
      await openDialog(page, page.getByRole('button', { name: t('common.close') }));
    },
  },
  {
    name: 'logging/life-tick-toast',
    path: FORM_PATH,
    async prepare(page, t) {
      await pressSave(page, t);
      await expect(page.getByRole('status')).toBeVisible();
    },
  },
  {
    name: 'logging/edit',
    path: '/history',
    device: { sampleObservationCount: 1 },
    async prepare(page, t) {
      await page.getByRole('button', { name: /Sample data/ }).click();
      await expect(page.getByRole('heading', { name: t('observations.editTitle') })).toBeVisible();
    },
  },
  { name: 'logging/quick-log-setup', path: '/quick-log', device: { locationPermission: 'undetermined' } },
  {
    name: 'logging/quick-log',
    path: '/quick-log',
    device: { sampleObservationCount: 100 },
    async prepare(page) {
      await page.getByRole('button', { name: /^Talgoxe/ }).click({ clickCount: 3 });
      await expect(page.getByRole('button', { name: /^Talgoxe.* 3$/ })).toBeVisible();
    },
  },
];
