import { expect } from '@playwright/test';

import { openDialog } from '../support/stateActions';
import type { ScreenState } from './types';

const HISTORY = { sampleObservationCount: 600 };

export const SPECIES_STATES: ScreenState[] = [
  { name: 'species/grid', path: '/species', device: HISTORY },
  {
    name: 'species/search',
    path: '/species',
    device: HISTORY,
    prepare: (page) => page.getByRole('searchbox').fill('mes'),
  },
  { name: 'species/no-match', path: '/species', prepare: (page) => page.getByRole('searchbox').fill('pingvin') },
  {
    name: 'species/likely',
    path: '/species',
    prepare: (page, t) => page.getByRole('checkbox', { name: t('species.filters.likely') }).click(),
  },
  {
    name: 'species/rarity-filter',
    path: '/species',
    prepare: (page, t) =>
      openDialog(page, page.getByRole('button', { name: t('species.filters.rarity'), exact: true })),
  },
  {
    name: 'species/taxonomic',
    path: '/species',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('species.order.title') }).click();
      await page.getByRole('radio', { name: t('species.order.taxonomic') }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
];
