import * as Location from 'expo-location';

import type { Coordinates } from '@/lib/catalog/types';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PositionFix extends Coordinates {
  accuracyMeters: number | null;
  /** When the position was measured, in milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationAdapter {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location services are off. It can stay pending for as long as there is no signal. */
  getCurrentFix(): Promise<PositionFix>;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

export const locationAdapter: LocationAdapter = {
  getPermissionStatus,

  async requestPermission() {
    // After the user has chosen approximate location, Android answers each request with a dialog for precise location.
    if ((await getPermissionStatus()) === 'granted') return 'granted';
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getCurrentFix() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // By default, Android asks to enable network location on each call and rejects on refusal, although GPS works.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy, timestamp };
  },
};
