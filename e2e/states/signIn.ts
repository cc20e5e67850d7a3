import { expect, type Page } from '@playwright/test';

import { fetchSignInCode } from '../../test/sync/support/signInCode';
import { createEmail } from '../support/account';
import { getApiUrl } from '../support/fixtures';
import type { Translate } from './types';

/** Starts on the Profile tab. */
export async function openCodeStep(page: Page, t: Translate) {
  const email = createEmail();
  await page
    .getByRole('button', { name: t('account.signIn.title'), exact: true })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('account.signIn.email') }).fill(email);
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  const codeField = page.getByRole('textbox', { name: t('account.code.label') });
  await expect(codeField).toBeVisible();
  return { email, codeField };
}

/** Signs in to a new account from the Profile tab. Resolves to its address once the toast has closed. */
export async function signIn(page: Page, t: Translate): Promise<string> {
  const { email, codeField } = await openCodeStep(page, t);
  await codeField.fill(await fetchSignInCode(getApiUrl(), email));
  await expect(codeField).toBeHidden();
  await expect(page.getByText(t('account.signIn.done'))).toBeHidden();
  return email;
}
