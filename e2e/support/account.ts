import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { fetchSignInCode } from '../../test/sync/support/signInCode';
import { openTab } from './actions';
import { getApiUrl } from './fixtures';

export function createEmail(): string {
  return `birder-${randomUUID().slice(0, 8)}@example.com`;
}

/** Completes the first step of the sign-in screen, which must be open, and returns the code that was sent. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).toBeVisible();
  return fetchSignInCode(getApiUrl(), email);
}

/** Signs in from any tab, and ends on the Profile tab with the first sync done. */
export async function signIn(page: Page, email: string): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign in', exact: true }).first().click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(await requestCode(page, email));
  await expect(page.getByRole('button', { name: email })).toContainText('Everything is synced');
}

export async function openAccountScreen(page: Page, email: string): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: email }).click();
  await expect(page.getByRole('heading', { name: 'Account and sync' })).toBeVisible();
}
