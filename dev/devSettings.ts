import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Coordinates } from '@/lib/catalog/types';
import type { PermissionStatus } from '@/services/device/location';

/** The state of the simulated phone. The development menu changes it, and browser tests preset it in localStorage. */
export interface DevSettings {
  position: Coordinates;
  accuracyMeters: number;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** What the simulated user answers to a permission prompt. */
  promptAnswer: 'granted' | 'denied';
  isOffline: boolean;
  fontScale: number;
  /** Overrides the address from the app config. */
  apiUrl: string | null;
  isMenuVisible: boolean;
  /** How many sample observations to add at the next start. */
  sampleObservationCount: number;
  sampleYearCount: number;
  skipsIntroduction: boolean;
}

const DEFAULT_DEV_SETTINGS: DevSettings = {
  // Djurgården, Stockholm.
  position: { lat: 59.3257, lng: 18.1416 },
  accuracyMeters: 12,
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
  promptAnswer: 'granted',
  isOffline: false,
  fontScale: 1,
  apiUrl: null,
  isMenuVisible: true,
  sampleObservationCount: 0,
  sampleYearCount: 6,
  skipsIntroduction: false,
};

export const useDevSettings = create<DevSettings>()(persist(() => DEFAULT_DEV_SETTINGS, { name: 'dev-settings' }));

/** Simulates the system prompt, which appears only while the permission is undetermined. */
export function answerPermissionPrompt(key: 'locationPermission' | 'notificationPermission'): PermissionStatus {
  const settings = useDevSettings.getState();
  if (settings[key] === 'undetermined') useDevSettings.setState({ [key]: settings.promptAnswer });
  return useDevSettings.getState()[key];
}
