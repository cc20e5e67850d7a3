import { expect, type Page, type Route } from '@playwright/test';

import type { Schemas } from '../../services/api/types';
import { createSighting } from '../support/alerts';
import { getApiUrl } from '../support/fixtures';
import { signIn } from './signIn';
import type { ScreenState, Translate } from './types';

type RouteHandler = (route: Route) => Promise<void> | void;

const HOME = { lat: 56.66, lng: 16.36 };
const HOUR_MS = 3_600_000;
const ALLOWED = { path: '/profile', device: { position: HOME, notificationPermission: 'granted' } } as const;
const ENABLED_SETTINGS: Schemas['AlertSettings'] = {
  enabled: true,
  level: 'unusual_and_rare',
  homeLat: HOME.lat,
  homeLng: HOME.lng,
  radiusKm: 50,
  pushToken: null,
};
const INBOX_ROWS = [
  { speciesId: 'pastor-roseus', placeName: 'Beijershamn', distanceKm: 8, ageHours: 0, read: false },
  { speciesId: 'upupa-epops', placeName: 'Stenåsa', distanceKm: 21, ageHours: 24, read: false },
  { speciesId: 'merops-apiaster', placeName: 'Södviken', distanceKm: 47, ageHours: 75, read: true },
  { speciesId: 'tarsiger-cyanurus', placeName: 'Segerstads fyr', distanceKm: 35, ageHours: 240, read: true },
];

// The server sends no alert for an old sighting, so an inbox with a history is given as a response.
function createInboxPage(): Schemas['AlertPage'] {
  const alerts = INBOX_ROWS.map(({ speciesId, placeName, distanceKm, ageHours, read }, index) => {
    const sentAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    const sighting = createSighting(speciesId, HOME, distanceKm, placeName);
    return { ...sighting, id: String(100 - index), userId: '', observedOn: sentAt.slice(0, 10), sentAt, read };
  });
  return { alerts, nextCursor: null };
}

function respondWith(json: unknown): RouteHandler {
  return (route) => route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

const abortRequest: RouteHandler = (route) => route.abort();
const holdRequest: RouteHandler = () => undefined;

function createEnabledRoutes(): Record<string, RouteHandler> {
  return { '/alert-settings': respondWith(ENABLED_SETTINGS), '/alerts': respondWith(createInboxPage()) };
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function signInWithRoutes(page: Page, t: Translate, routes: Record<string, RouteHandler>): Promise<void> {
  for (const [path, handler] of Object.entries(routes)) await page.route(getApiUrl() + path, handler);
  await signIn(page, t);
}

async function openScreen(page: Page, t: Translate, screen: 'settings' | 'inbox', routes = {}): Promise<void> {
  await signInWithRoutes(page, t, routes);
  await pressButton(page, t(`alerts.${screen}.title`));
  await expect(page.getByRole('heading', { name: t(`alerts.${screen}.title`) })).toBeVisible();
}

function expectText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export const ALERTS_STATES: ScreenState[] = [
  { name: 'alerts/settings-guest', path: '/alerts/settings' },
  { name: 'alerts/inbox-guest', path: '/alerts' },
  {
    name: 'alerts/profile-card',
    ...ALLOWED,
    async prepare(page, t) {
      await signInWithRoutes(page, t, createEnabledRoutes());
      await expectText(page, t('alerts.card.unread', { count: 2 }));
    },
  },
  {
    name: 'alerts/settings-off',
    path: '/profile',
    async prepare(page, t) {
      await openScreen(page, t, 'settings');
      await expectText(page, t('alerts.settings.noHome'));
    },
  },
  {
    name: 'alerts/settings-on',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'settings', createEnabledRoutes());
      await expect(page.getByRole('switch')).toBeChecked();
    },
  },
  {
    name: 'alerts/settings-notifications-denied',
    path: '/profile',
    device: { promptAnswer: 'denied' },
    async prepare(page, t) {
      await openScreen(page, t, 'settings');
      await page.getByRole('switch').click();
      await expectText(page, t('alerts.permission.denied'));
    },
  },
  {
    name: 'alerts/settings-location-denied',
    path: '/profile',
    device: { locationPermission: 'denied' },
    async prepare(page, t) {
      await openScreen(page, t, 'settings');
      await page.getByRole('switch').click();
      await expectText(page, t('alerts.settings.homeProblems.denied'));
      await pressButton(page, t('common.save'));
      await expectText(page, t('alerts.settings.errors.homeRequired'));
    },
  },
  {
    name: 'alerts/settings-offline',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'settings');
      await page.getByRole('switch').click();
      await expect(page.getByText(t('alerts.settings.noHome'))).toBeHidden();
      await page.context().setOffline(true);
      await pressButton(page, t('common.save'));
      await expectText(page, t('alerts.settings.errors.unreachable'));
    },
  },
  {
    name: 'alerts/settings-load-failed',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'settings', { '/alert-settings': abortRequest });
      await expectText(page, t('alerts.settings.loadFailed'));
    },
  },
  {
    name: 'alerts/inbox',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'inbox', createEnabledRoutes());
      await expectText(page, t('alerts.inbox.markAllRead'));
    },
  },
  {
    name: 'alerts/inbox-offline',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'inbox', createEnabledRoutes());
      await expectText(page, t('alerts.inbox.markAllRead'));
      await page.context().setOffline(true);
      await expectText(page, t('alerts.inbox.offline'));
    },
  },
  {
    name: 'alerts/inbox-permission-needed',
    path: '/profile',
    async prepare(page, t) {
      await openScreen(page, t, 'inbox', createEnabledRoutes());
      await expectText(page, t('alerts.permission.undetermined'));
    },
  },
  {
    name: 'alerts/inbox-empty',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'inbox');
      await expectText(page, t('alerts.inbox.emptyTitle'));
    },
  },
  {
    name: 'alerts/inbox-loading',
    ...ALLOWED,
    prepare: (page, t) => openScreen(page, t, 'inbox', { '/alerts': holdRequest }),
  },
  {
    name: 'alerts/inbox-load-failed',
    ...ALLOWED,
    async prepare(page, t) {
      await openScreen(page, t, 'inbox', { '/alerts': abortRequest });
      await expectText(page, t('alerts.inbox.loadFailed'));
    },
  },
];
