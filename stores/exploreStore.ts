import { createStore } from 'zustand';

import type { Coordinates } from '@/lib/catalog/types';
import { getDistanceKm } from '@/lib/geography';
import type { LayerFilter, NamedPlace } from '@/lib/explore/types';
import { readStoredValue, writeStoredValue } from '@/services/database/storedValues';

import type { StoreFactory } from './container';
import { createLocationStore, type LocationResult } from './locationStore';

const STORAGE_KEY = 'explorePreferences';
/** A fix that is nearer than this to the previous one is GPS jitter, and does not move the area. */
const MIN_MOVEMENT_KM = 0.05;

export interface ExplorePreferences {
  /** Null when the area follows the device. */
  chosenPlace: NamedPlace | null;
  /** The latest position of the device. It centres the map at start-up, before there is a fix. */
  devicePosition: Coordinates | null;
  radiusKm: number;
  layerFilter: LayerFilter;
  isMissingOnly: boolean;
}

const DEFAULT_PREFERENCES: ExplorePreferences = {
  chosenPlace: null,
  devicePosition: null,
  radiusKm: 25,
  layerFilter: 'both',
  isMissingOnly: false,
};

export type LocationStatus = LocationResult['status'];

interface ExploreState {
  preferences: ExplorePreferences;
  arePreferencesLoaded: boolean;
  /** Null until the first attempt to locate the device has finished. */
  locationStatus: LocationStatus | null;
  /** True while a request that the user made is waiting for a fix. */
  isLocating: boolean;
  updatePreferences(changes: Partial<ExplorePreferences>): void;
  choosePlace(place: NamedPlace): void;
  /** Updates the device's position without a permission prompt. A chosen place stays chosen. */
  refreshPosition(): Promise<void>;
  /** Asks for permission if necessary, and makes the area follow the device when there is a fix. */
  followDevice(): Promise<LocationStatus>;
}

export const createExploreStore: StoreFactory<ExploreState> = ({ database, resolve }) =>
  createStore((set, get) => {
    const locationStore = resolve(createLocationStore);
    const preferencesLoading = readStoredValue<Partial<ExplorePreferences>>(database, null, STORAGE_KEY)
      .catch(() => null)
      .then((stored) => set({ preferences: { ...DEFAULT_PREFERENCES, ...stored }, arePreferencesLoaded: true }));

    async function locateDevice(canPrompt: boolean): Promise<LocationStatus> {
      await preferencesLoading;
      const result = await locationStore.getState().locateDevice({ canPrompt });
      const { preferences, updatePreferences } = get();
      const { devicePosition } = preferences;
      if (result.status === 'located') {
        const { lat, lng } = result.fix;
        const hasMoved = devicePosition === null || getDistanceKm(devicePosition, result.fix) >= MIN_MOVEMENT_KM;
        if (hasMoved) updatePreferences({ devicePosition: { lat, lng } });
      } else if (result.status !== 'unavailable' && devicePosition !== null) {
        // The permission was withdrawn, so the stored position must go too.
        updatePreferences({ devicePosition: null });
      }
      set({ locationStatus: result.status });
      return result.status;
    }

    return {
      preferences: DEFAULT_PREFERENCES,
      arePreferencesLoaded: false,
      locationStatus: null,
      isLocating: false,

      updatePreferences(changes) {
        const preferences = { ...get().preferences, ...changes };
        set({ preferences });
        // The change is already applied in memory, and the next change stores it again.
        database
          .runTransaction((transaction) => writeStoredValue(transaction, null, STORAGE_KEY, preferences))
          .catch(() => undefined);
      },

      choosePlace({ name, lat, lng }) {
        get().updatePreferences({ chosenPlace: { name, lat, lng } });
        locationStore.getState().updateCounty({ lat, lng });
      },

      async refreshPosition() {
        await locateDevice(false);
      },

      async followDevice() {
        const { chosenPlace } = get().preferences;
        set({ isLocating: true });
        try {
          const status = await locateDevice(true);
          // A place that was chosen while the fix was pending is the later choice.
          const isCurrent = get().preferences.chosenPlace === chosenPlace;
          if (status === 'located' && isCurrent) get().updatePreferences({ chosenPlace: null });
          return status;
        } finally {
          set({ isLocating: false });
        }
      },
    };
  });
