import { createStore } from 'zustand';

import type { AlertSettings } from '@/lib/alerts/types';
import type { Language } from '@/lib/catalog/types';
import { createI18n } from '@/locales/i18n';
import { fetchAlertSettings, putAlertSettings } from '@/services/api/alerts';
import { createSignedOutError, type Session } from '@/services/api/Session';
import { readStoredValue } from '@/services/database/storedValues';
import type { PermissionStatus } from '@/services/device/location';
import { serializeRuns } from '@/services/sync/serializeRuns';

import { getLanguage, getSession, updateSessionValue } from './alertSession';
import type { StoreFactory } from './container';
import { createSessionStore, provideAuthenticatedClient } from './sessionStore';

const STORAGE_KEY = 'alertSettings';

interface StoredSettings {
  settings: AlertSettings;
  /** The language of push messages that this session last sent to the server. */
  language: Language;
}

interface AlertSettingsState {
  /** The latest settings from the server. Null for a guest, and until they have been loaded once. */
  settings: AlertSettings | null;
  hasLoadFailed: boolean;
  /** This device's notification permission. Null until it has been read. */
  permission: PermissionStatus | null;
  /** Loads the settings, and registers this device's push token and language if they have changed. Never rejects. */
  refreshSettings(): Promise<void>;
  /** Applies `changes` to the server's current settings, so that another device's changes to other fields stay. */
  saveSettings(changes: Partial<AlertSettings>): Promise<void>;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
}

export const createAlertSettingsStore: StoreFactory<AlertSettingsState> = (container) =>
  createStore((set, get) => {
    const { database, adapters, resolve } = container;
    const { notifications } = adapters;
    const client = resolve(provideAuthenticatedClient);
    let lastExchange: Promise<unknown> = Promise.resolve();

    resolve(createSessionStore).subscribe(() => set({ settings: null, hasLoadFailed: false }));

    function assertCurrent(session: Session): void {
      if (getSession(container) !== session) throw createSignedOutError();
    }

    async function exchangeSettings(session: Session, changes: Partial<AlertSettings> | null): Promise<void> {
      const stored = await readStoredValue<StoredSettings>(database, session.userId, STORAGE_KEY);
      assertCurrent(session);
      if (stored && !get().settings) set({ settings: stored.settings });

      // The token can take seconds, so it is requested before the read that the write is based on.
      const deviceToken = await notifications.register();
      assertCurrent(session);
      const current = await fetchAlertSettings(client);
      const settings = { ...current.settings, ...changes };
      // A failure to get a token does not make the registered one invalid.
      const pushToken = deviceToken ?? current.pushToken;
      const language = getLanguage(container);
      const needsRegistration =
        pushToken !== null && (pushToken !== current.pushToken || language !== stored?.language);
      if (changes || needsRegistration) await putAlertSettings(client, { settings, pushToken }, language);

      assertCurrent(session);
      set({ settings, hasLoadFailed: false });
      // The server has the settings, and the next refresh stores them again.
      await updateSessionValue<StoredSettings>(container, session, STORAGE_KEY, () => ({ settings, language })).catch(
        () => undefined,
      );
    }

    /** One exchange runs at a time, so that a registration cannot undo a save. */
    function enqueueExchange(session: Session, changes: Partial<AlertSettings> | null): Promise<void> {
      const exchange = lastExchange.then(() => exchangeSettings(session, changes));
      lastExchange = exchange.catch(() => undefined);
      return exchange;
    }

    function configureChannel(): Promise<void> {
      return notifications.configureChannel(createI18n(getLanguage(container)).t('alerts.title'));
    }

    return {
      settings: null,
      hasLoadFailed: false,
      permission: null,

      refreshSettings: serializeRuns(async () => {
        const session = getSession(container);
        if (!session) return;
        try {
          await enqueueExchange(session, null);
        } catch {
          if (getSession(container) === session) set({ hasLoadFailed: true });
        }
      }),

      async saveSettings(changes) {
        const session = getSession(container);
        if (!session) throw createSignedOutError();
        await enqueueExchange(session, changes);
      },

      async refreshPermission() {
        const permission = await notifications.getPermissionStatus();
        // Android may allow another prompt after a refusal. The screen keeps explaining the refusal until it is reversed.
        if (permission !== 'undetermined' || get().permission !== 'denied') set({ permission });
        if (permission === 'granted') await configureChannel();
      },

      async requestPermission() {
        await configureChannel();
        const permission = await notifications.requestPermission();
        set({ permission });
        return permission;
      },
    };
  });
