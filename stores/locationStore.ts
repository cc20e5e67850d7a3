import { createStore } from 'zustand';

import { awaitWithTimeout } from '@/lib/async';
import type { Coordinates } from '@/lib/catalog/types';
import { findCountyCode } from '@/lib/places/placeNames';
import { getAllTowns } from '@/services/catalog';
import type { PositionFix } from '@/services/device/location';

import type { StoreFactory } from './container';
import { createSettingsStore } from './settingsStore';

const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 120_000;

export type LocationResult =
  { status: 'located'; fix: PositionFix } | { status: 'undetermined' | 'denied' | 'unavailable' };

interface LocationState {
  /** The latest fix. It can be old: use it for distances and ordering, never as an observation's place. */
  lastFix: PositionFix | null;
  /** Resolves to a fresh fix or the reason there is none. The permission prompt appears only with `canPrompt`. */
  locateDevice(options: { canPrompt: boolean }): Promise<LocationResult>;
  /** Makes the county at `position` the one whose species count as likely. */
  updateCounty(position: Coordinates): void;
}

export const createLocationStore: StoreFactory<LocationState> = ({ adapters: { location, system }, resolve }) =>
  createStore((set, get) => ({
    lastFix: null,

    async locateDevice({ canPrompt }) {
      const permission = await (canPrompt ? location.requestPermission() : location.getPermissionStatus());
      if (permission !== 'granted') return { status: permission };

      const fix = await awaitWithTimeout(location.getCurrentFix(), FIX_TIMEOUT_MS).catch(() => null);
      const isFresh = fix !== null && system.getCurrentTime().getTime() - fix.timestamp <= MAX_FIX_AGE_MS;
      if (!isFresh) return { status: 'unavailable' };

      set({ lastFix: fix });
      get().updateCounty(fix);
      return { status: 'located', fix };
    },

    updateCounty(position) {
      const { settings, updateSettings } = resolve(createSettingsStore).getState();
      const countyCode = findCountyCode(position, getAllTowns());
      // The county is already applied in memory, and the next position stores it again.
      if (countyCode !== settings.countyCode) updateSettings({ countyCode }).catch(() => undefined);
    },
  }));
