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

export const locationAdapter: LocationAdapter = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentFix() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy, timestamp };
  },
};
