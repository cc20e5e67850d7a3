import { expect, type Page } from '@playwright/test';

import { getApiUrl } from '../support/fixtures';
import { openCodeStep, signIn } from './signIn';
import type { ScreenState, Translate } from './types';

const PROFILE = { path: '/profile', device: { sampleObservationCount: 42 } };
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': 'Retry-After' };

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function respondWithError(page: Page, path: string, status: number, code: string) {
  const headers = { ...CORS_HEADERS, 'Retry-After': '600' };
  return page.route(getApiUrl() + path, (route) => route.fulfill({ status, headers, json: { code, message: '' } }));
}

async function openAccount(page: Page, t: Translate, expectedStatus = t('account.sync.phases.synced')) {
  const accountRow = page.getByRole('button', { name: await signIn(page, t) });
  await expect(accountRow).toContainText(expectedStatus);
  await accountRow.click();
  await expect(page.getByRole('heading', { name: t('account.title') })).toBeVisible();
}

async function openAccountWithFailedSync(page: Page, t: Translate) {
  await respondWithError(page, '/sync', 503, 'database_unavailable');
  await openAccount(page, t, t('account.sync.phases.failed'));
}

async function openDeletion(page: Page, t: Translate) {
  await openAccount(page, t);
  await pressButton(page, t('account.deletion.title'));
  await expect(page.getByText(t('account.deletion.heading'))).toBeVisible();
}

export const ACCOUNT_STATES: ScreenState[] = [
  { name: 'account/guest', path: '/account' },
  { name: 'account/email', ...PROFILE, prepare: (page, t) => pressButton(page, t('account.signIn.title')) },
  {
    name: 'account/email-invalid',
    path: '/account/sign-in',
    prepare: (page, t) => pressButton(page, t('account.signIn.sendCode')),
  },
  {
    name: 'account/code',
    ...PROFILE,
    prepare: async (page, t) => (await openCodeStep(page, t)).codeField.fill('0482'),
  },
  {
    name: 'account/code-wait',
    ...PROFILE,
    async prepare(page, t) {
      await respondWithError(page, '/auth/verify', 429, 'too_many_attempts');
      const { codeField } = await openCodeStep(page, t);
      await codeField.fill('000000');
      await expect(codeField).toBeEmpty();
    },
  },
  {
    name: 'account/profile-card',
    ...PROFILE,
    async prepare(page, t) {
      await signIn(page, t);
      await expect(page.getByText(t('account.sync.phases.synced'))).toBeVisible();
    },
  },
  { name: 'account/synced', ...PROFILE, prepare: openAccount },
  { name: 'account/sync-failed', ...PROFILE, prepare: openAccountWithFailedSync },
  {
    name: 'account/offline',
    ...PROFILE,
    async prepare(page, t) {
      await openAccountWithFailedSync(page, t);
      await page.context().setOffline(true);
      await expect(page.getByText(t('account.sync.advice.offline'))).toBeVisible();
    },
  },
  {
    name: 'account/rejected',
    ...PROFILE,
    async prepare(page, t) {
      await page.route(`${getApiUrl()}/sync`, (route) => {
        const body = route.request().postDataJSON() as { observations: { observedOn: string }[] };
        for (const observation of body.observations.slice(0, 2)) observation.observedOn = '2999-01-01';
        return route.continue({ postData: body });
      });
      await openAccount(page, t, t('account.sync.phases.rejected', { count: 2 }));
    },
  },
  {
    name: 'account/sign-out',
    ...PROFILE,
    async prepare(page, t) {
      await openAccount(page, t);
      await pressButton(page, t('account.signOut.title'));
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'account/sign-out-warning',
    ...PROFILE,
    async prepare(page, t) {
      await openAccountWithFailedSync(page, t);
      await pressButton(page, t('account.signOut.title'));
      await expect(page.getByText(t('account.signOut.warningConfirm'))).toBeVisible();
    },
  },
  {
    name: 'account/forced-sign-out',
    ...PROFILE,
    async prepare(page, t) {
      await respondWithError(page, '/sync', 401, 'unauthorized');
      await respondWithError(page, '/auth/refresh', 401, 'invalid_refresh_token');
      await signIn(page, t);
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  { name: 'account/delete', ...PROFILE, prepare: openDeletion },
  {
    name: 'account/delete-confirm',
    ...PROFILE,
    async prepare(page, t) {
      await openDeletion(page, t);
      await pressButton(page, t('account.deletion.action'));
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
];
