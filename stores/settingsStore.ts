import { createStore } from 'zustand';

import type { Language } from '@/lib/catalog/types';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import type { StoreFactory } from './container';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  speciesNameLanguage: Language;
  speciesLayout: 'grid' | 'rows';
  speciesOrder: 'alphabetical' | 'taxonomic';
  /** County of the latest known position or chosen place. It decides which species are likely. */
  countyCode: string | null;
  hasSeenIntroduction: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  speciesNameLanguage: 'sv',
  speciesLayout: 'grid',
  speciesOrder: 'alphabetical',
  countyCode: null,
  hasSeenIntroduction: false,
};

const STORAGE_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and then stores them. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export const createSettingsStore: StoreFactory<SettingsState> = ({ database }) =>
  createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      const storedSettings = await readStoredValue<Partial<Settings>>(database, null, STORAGE_KEY);
      set({ settings: { ...DEFAULT_SETTINGS, ...storedSettings } });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return database.runTransaction((transaction) => writeStoredValue(transaction, null, STORAGE_KEY, settings));
    },
  }));
