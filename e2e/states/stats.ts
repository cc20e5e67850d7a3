import { expect } from '@playwright/test';

import { scrollToTop } from '../support/stateActions';
import type { ScreenState } from './types';

const HISTORY = { sampleObservationCount: 1500 };

export const STATS_STATES: ScreenState[] = [
  { name: 'stats/empty', path: '/stats' },
  { name: 'stats/one-observation', path: '/stats', device: { sampleObservationCount: 1 } },
  { name: 'stats/all-years', path: '/stats', device: HISTORY },
  { name: 'stats/forty-years', path: '/stats', device: { ...HISTORY, sampleYearCount: 40 } },
  {
    name: 'stats/one-year',
    path: '/stats',
    device: HISTORY,
    async prepare(page, t) {
      await page.getByRole('button', { name: t('stats.allYears') }).click();
      await page.getByRole('radio').nth(2).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
  {
    name: 'stats/years-and-places',
    path: '/stats',
    device: { ...HISTORY, sampleYearCount: 40 },
    prepare: (page, t) => scrollToTop(page.getByRole('heading', { name: t('stats.perYear') })),
  },
];
