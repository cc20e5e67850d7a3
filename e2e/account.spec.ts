import type { Page } from '@playwright/test';

import { createEmail, openAccountScreen, requestCode, signIn } from './support/account';
import { logObservation, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

function getObservationRow(page: Page, speciesName: string) {
  return page.getByRole('button', { name: new RegExp(`^${speciesName}`) });
}

async function confirmSignOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('Acceptance 4: an observation logged offline is synced on a second device after reconnecting', async ({
  openApp,
}) => {
  const email = createEmail();
  const firstPhone = await openApp({ path: '/profile' });
  const secondPhone = await openApp({ path: '/profile' });
  await signIn(firstPhone, email);
  await signIn(secondPhone, email);

  await firstPhone.context().setOffline(true);
  await logObservation(firstPhone, 'Talgoxe');
  await openAccountScreen(firstPhone, email);
  await expect(getObservationRow(firstPhone, 'Talgoxe')).toContainText('Not synced');
  await firstPhone.context().setOffline(false);
  await expect(getObservationRow(firstPhone, 'Talgoxe')).toContainText('Synced');

  await secondPhone.reload();
  await openAccountScreen(secondPhone, email);
  await expect(getObservationRow(secondPhone, 'Talgoxe')).toHaveCount(1);
  await expect(getObservationRow(secondPhone, 'Talgoxe')).toContainText('Synced');
});

test("a guest's observation leaves the phone on sign-out and returns on sign-in", async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp({ path: '/species' });
  await logObservation(page, 'Talgoxe');
  await signIn(page, email);
  await openAccountScreen(page, email);

  await confirmSignOut(page);
  await openTab(page, 'Species');
  await expect(page.getByRole('button', { name: 'Tick Talgoxe', exact: true })).toBeVisible();
  await signIn(page, email);

  await openAccountScreen(page, email);
  await expect(getObservationRow(page, 'Talgoxe')).toContainText('Synced');
});

test('five wrong codes show how long to wait', async ({ openApp }) => {
  const page = await openApp({ path: '/account/sign-in' });
  const wrongCode = (await requestCode(page, createEmail())) === '000000' ? '111111' : '000000';
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await codeField.fill(wrongCode);
    await expect(codeField).toBeEmpty();
  }

  await expect(page.getByRole('main').getByRole('alert')).toHaveText(
    'Too many attempts. Wait 10 minutes and try again.',
  );
});

test('deleting the account signs out a second device with a notice', async ({ openApp }) => {
  const email = createEmail();
  const firstPhone = await openApp({ path: '/profile' });
  const secondPhone = await openApp({ path: '/profile' });
  await signIn(firstPhone, email);
  await signIn(secondPhone, email);
  await openAccountScreen(firstPhone, email);

  await firstPhone.getByRole('button', { name: 'Delete account' }).click();
  await firstPhone.getByRole('button', { name: 'Delete my account' }).click();
  await firstPhone.getByRole('button', { name: 'Delete for good' }).click();
  await expect(firstPhone.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await secondPhone.reload();

  await expect(secondPhone.getByRole('dialog')).toContainText('You have been signed out');
});
