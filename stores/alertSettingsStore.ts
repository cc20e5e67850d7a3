import { createStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import type { AlertSettings, NotificationLanguages } from '@/lib/alerts/types';
import { createI18n } from '@/locales/i18n';
import { fetchAlertSettings, putAlertSettings, putPushToken } from '@/services/api/alerts';
import { createSignedOutError, type Session } from '@/services/api/Session';
import { readStoredValue } from '@/services/database/storedValues';
import type { PermissionStatus } from '@/services/device/location';
import { createTaskQueue, serializeRuns } from '@/lib/async';

import { getNotificationLanguages } from './alertLanguages';
import type { StoreFactory } from './container';
import { createSessionStore, getSession, provideAuthenticatedClient } from './sessionStore';
import { updateSessionValue } from './sessionValues';
import { createSettingsStore } from './settingsStore';

const STORAGE_KEY = 'alertSettings';

interface StoredSettings {
  settings: AlertSettings;
  /** The languages of push messages that this session last sent to the server. */
  languages: NotificationLanguages;
}

interface AlertSettingsState {
  /** The latest settings from the server. Null for a guest, and until they have been loaded once. */
  settings: AlertSettings | null;
  hasLoadFailed: boolean;
  /** This device's notification permission. Null until it has been read. */
  permission: PermissionStatus | null;
  /** Loads the settings, and registers this device's push token and languages if they have changed. Never rejects. */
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
    // One exchange runs at a time, so that the result of an earlier refresh cannot replace that of a save.
    const enqueueTask = createTaskQueue();

    resolve(createSessionStore).subscribe(() => set({ settings: null, hasLoadFailed: false }));
    resolve(createSettingsStore).subscribe(({ settings }, { settings: previousSettings }) => {
      if (settings.speciesNameLanguage !== previousSettings.speciesNameLanguage) void get().refreshSettings();
    });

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
      const languages = getNotificationLanguages(container);
      const isRegistered = pushToken === current.pushToken && shallow(languages, stored?.languages);
      if (changes) await putAlertSettings(client, { settings, pushToken }, languages);
      else if (pushToken !== null && !isRegistered) await putPushToken(client, pushToken, languages);

      assertCurrent(session);
      set({ settings, hasLoadFailed: false });
      // The server has the settings, and the next refresh stores them again.
      await updateSessionValue<StoredSettings>(container, session, STORAGE_KEY, () => ({ settings, languages })).catch(
        () => undefined,
      );
    }

    function configureChannel(): Promise<void> {
      return notifications.configureChannel(createI18n(getNotificationLanguages(container).language).t('alerts.title'));
    }

    return {
      settings: null,
      hasLoadFailed: false,
      permission: null,

      refreshSettings: serializeRuns(async () => {
        const session = getSession(container);
        if (!session) return;
        try {
          await enqueueTask(() => exchangeSettings(session, null));
        } catch {
          if (getSession(container) === session) set({ hasLoadFailed: true });
        }
      }),

      async saveSettings(changes) {
        const session = getSession(container);
        if (!session) throw createSignedOutError();
        await enqueueTask(() => exchangeSettings(session, changes));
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
