import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { AlertPayload } from '@/lib/alerts/types';
import type { Schemas } from '@/services/api/types';
import { ACCOUNT_ROUTES, signInTestUser } from '@/test/account/support';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { TEST_TIME } from '@/test/support/fakes/device';
import { createFakeNotifications } from '@/test/support/fakes/notifications';
import { renderApp } from '@/test/support/renderApp';

export const ENABLED_SETTINGS = { enabled: true, homeLat: 59.326, homeLng: 18.142 };

const SIGHTING = { speciesId: 'pastor-roseus', lat: 56.2, lng: 16.4, observedOn: '2026-05-15', placeName: 'Ottenby' };

export function createPayload(id: number): AlertPayload {
  return { ...SIGHTING, alertId: String(id), sightingId: `sighting-${id}` };
}

export function createAlertEvent(id: number, overrides: Partial<Schemas['AlertEvent']> = {}): Schemas['AlertEvent'] {
  const { alertId, ...fields } = createPayload(id);
  return { ...fields, id: alertId, userId: 'user-1', sentAt: TEST_TIME.toISOString(), read: false, ...overrides };
}

interface ServerOptions {
  settings?: Partial<Schemas['AlertSettingsUpdate']>;
  /** Newest first. */
  alerts?: Schemas['AlertEvent'][];
  pageSize?: number;
}

/** The alert routes on state that a test can read and change. A route that is deleted fails as if offline. */
export function createAlertServer({ settings, alerts = [], pageSize = 50 }: ServerOptions = {}) {
  const defaults = { enabled: false, level: 'rare', homeLat: null, homeLng: null, radiusKm: 25 } as const;
  const state = { settings: { ...defaults, pushToken: null, ...settings } as Schemas['AlertSettingsUpdate'], alerts };
  const routes: FakeRoutes = {
    ...ACCOUNT_ROUTES,
    'GET /alert-settings': () => ({ data: state.settings }),
    'PUT /alert-settings': jest.fn(({ body }) => {
      state.settings = body as Schemas['AlertSettingsUpdate'];
      return { data: body };
    }),
    'PUT /push-token': jest.fn(({ body }) => {
      state.settings = { ...state.settings, ...(body as Schemas['PushRegistration']) };
      return { status: 204 };
    }),
    'GET /alerts': ({ parameters }) => {
      const { cursor = Infinity } = parameters as { cursor?: string };
      const remaining = state.alerts.filter((alert) => Number(alert.id) < Number(cursor));
      const page = remaining.slice(0, pageSize);
      return { data: { alerts: page, nextCursor: remaining.length > pageSize ? page.at(-1)?.id : null } };
    },
    'POST /alerts/read': ({ body }) => {
      const { ids } = body as Schemas['MarkReadRequest'];
      state.alerts = state.alerts.map((alert) => ({ ...alert, read: alert.read || ids.includes(alert.id) }));
      return { status: 204 };
    },
  };
  return Object.assign(state, { routes });
}

export async function renderSignedIn(
  url: string,
  server = createAlertServer(),
  adapters: NonNullable<Parameters<typeof renderApp>[1]>['adapters'] = {},
) {
  jest.mocked(AppState.addEventListener).mockClear();
  return renderApp(url, {
    api: server.routes,
    prepare: signInTestUser,
    adapters: { notifications: createFakeNotifications(), ...adapters },
  });
}

export async function returnToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener('active')));
}
