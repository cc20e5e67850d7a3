import type { Page } from '@playwright/test';

import { createEmail, signIn } from './support/account';
import { openLogForm, openTab, saveForm } from './support/actions';
import { createIsolatedPosition, createSighting, getNotifications, injectSighting } from './support/alerts';
import { expect, test } from './support/fixtures';

const ROSY_STARLING = 'pastor-roseus';
const BLUE_CHEEKED_BEE_EATER = 'merops-persicus';

/** Turns on alerts for rarities only within 25 km of the current location, and ends on the Profile tab. */
async function enableAlerts(page: Page, email = createEmail()): Promise<void> {
  await signIn(page, email);
  await page.getByRole('button', { name: 'Alert settings' }).click();
  await page.getByRole('switch', { name: 'Rarity alerts' }).click();
  await expect(page.getByText('No home point yet')).toBeHidden();
  await page.getByRole('radio', { name: '25 km' }).click();
  await page.getByRole('radio', { name: 'Rarities only' }).click();
  await saveForm(page);
  await expect(page.getByRole('button', { name: 'Alert settings' })).toContainText('Rarities only within 25 km');
}

async function dismissNotification(page: Page): Promise<void> {
  await page.getByRole('region', { name: 'Notifications' }).getByRole('button', { name: 'Close' }).click();
}

async function expectFocusedSighting(page: Page, speciesName: string): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Explore' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await expect(page.getByRole('main').getByRole('button', { name: speciesName }).first()).toBeVisible();
}

test('Acceptance 7: a rarity 10 km away sends a notification, and the inbox shows it', async ({ openApp }) => {
  const position = createIsolatedPosition();
  const page = await openApp({ device: { position } });
  await enableAlerts(page);

  await injectSighting(page, createSighting(ROSY_STARLING, position, 10));

  await expect(getNotifications(page)).toHaveText([/Rarity: Rosenstare/]);
  await expect(page.getByRole('tab', { name: 'Profile, 1 unread alert' })).toBeVisible();
  await page.getByRole('button', { name: 'Alert inbox' }).click();
  await expect(page.getByTestId('alert-list').getByRole('button', { name: 'Rosenstare' })).toContainText(
    /New.*Testudden.*10\skm/,
  );
});

test('Acceptance 8: neither the same sighting again nor one 40 km away sends a notification', async ({ openApp }) => {
  const position = createIsolatedPosition();
  const page = await openApp({ device: { position } });
  await enableAlerts(page);
  const sighting = createSighting(ROSY_STARLING, position, 10);
  await injectSighting(page, sighting);
  await dismissNotification(page);

  await injectSighting(page, sighting);
  await injectSighting(page, createSighting(ROSY_STARLING, position, 40));

  // Messages arrive in order, so this one's notification shows that the two before it sent none.
  await injectSighting(page, createSighting(BLUE_CHEEKED_BEE_EATER, position, 5));
  await expect(getNotifications(page)).toHaveText([/Grön biätare/]);
  await page.getByRole('button', { name: 'Alert inbox' }).click();
  await expect(page.getByRole('button', { name: 'Testudden ·' })).toHaveText([/Grön biätare/, /Rosenstare/]);
});

test('a rarity shared by one account alerts another, and the notification opens Explore on it', async ({ openApp }) => {
  // Haparanda, where no other test reports a rarity.
  const position = { lat: 65.84, lng: 24.13 };
  const subscriber = await openApp({ device: { position } });
  await enableAlerts(subscriber);
  const reporter = await openApp({ device: { position: { ...position, lat: 65.9 } } });
  await signIn(reporter, createEmail());

  await openLogForm(reporter, 'Rosenstare');
  await reporter.getByRole('switch', { name: 'Share with other birders' }).click();
  await saveForm(reporter);
  await getNotifications(subscriber).filter({ hasText: 'Rosenstare' }).click();

  await expectFocusedSighting(subscriber, 'Rosenstare');
  await expect(subscriber.getByRole('tab', { name: 'Profile', exact: true })).toBeVisible();
});

test('an alert in the cached inbox opens Explore offline, after a restart', async ({ openApp }) => {
  const position = createIsolatedPosition();
  const page = await openApp({ device: { position } });
  await enableAlerts(page);
  await injectSighting(page, createSighting(ROSY_STARLING, position, 10));
  await page.getByRole('button', { name: 'Alert inbox' }).click();
  await expect(page.getByTestId('alert-list').getByRole('button', { name: 'Rosenstare' })).toBeVisible();
  await dismissNotification(page);

  await page.route('**/alerts', (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.abort('internetdisconnected'),
  );
  await page.reload();
  await expect(page.getByText('Could not check for new alerts.')).toBeVisible();
  await page.getByTestId('alert-list').getByRole('button', { name: 'Rosenstare' }).click();

  await expectFocusedSighting(page, 'Rosenstare');
});

test('a second phone of the account is notified without visiting the settings', async ({ openApp }) => {
  const position = createIsolatedPosition();
  const email = createEmail();
  const firstPhone = await openApp({ device: { position } });
  await enableAlerts(firstPhone, email);
  const secondPhone = await openApp({ device: { notificationPermission: 'granted' } });
  await signIn(secondPhone, email);
  await expect(secondPhone.getByRole('button', { name: 'Alert settings' })).toContainText('within 25 km');

  await injectSighting(firstPhone, createSighting(ROSY_STARLING, position, 10));

  await expect(getNotifications(firstPhone)).toHaveCount(1);
  await expect(getNotifications(secondPhone)).toHaveCount(1);
});

test('the development menu shows an injected rarity on Explore at once', async ({ openApp }) => {
  const page = await openApp({ device: { position: createIsolatedPosition(), isMenuVisible: true } });
  await expect(page.getByText(/Updated/)).toBeVisible();

  await page.getByRole('button', { name: 'Sample data' }).click();
  await page.getByRole('button', { name: 'Inject a rarity' }).click();
  const message = await page.getByText(/^Reported /).innerText();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  const speciesName = message.replace(/^Reported (.+?) at .*/, '$1');
  await expect(page.getByRole('main').getByText(speciesName).first()).toBeVisible();
});

test('the development menu injects a rarity near the home point', async ({ openApp }) => {
  const page = await openApp({ device: { position: createIsolatedPosition(), isMenuVisible: true } });
  await enableAlerts(page);
  await openTab(page, 'Stats');

  await page.getByRole('button', { name: 'Sample data' }).click();
  await page.getByRole('button', { name: 'Inject a rarity' }).click();

  await expect(getNotifications(page)).toHaveText([/Rarity: /]);
  await expect(page.getByRole('dialog')).toBeHidden();
});
