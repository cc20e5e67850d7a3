import { TextInput } from 'react-native';

import type { BundledAssetsAdapter } from '@/services/device/bundledAssets';
import type { ConnectivityAdapter } from '@/services/device/connectivity';
import type { DatePickerAdapter } from '@/services/device/datePicker';
import type { LocationAdapter } from '@/services/device/location';
import type { SecureStorageAdapter } from '@/services/device/secureStorage';
import type { SystemAdapter } from '@/services/device/system';

import { createTestId, TEST_POSITION } from '../factories';

/** Noon on 15 May 2026 in the test's time zone. */
export const TEST_TIME = new Date(2026, 4, 15, 12);

export function createFakeSystem(): SystemAdapter {
  return {
    getCurrentTime: jest.fn(() => TEST_TIME),
    createId: createTestId,
    getLocales: jest.fn(() => [{ languageCode: 'en', decimalSeparator: '.' }]),
    useFontScale: jest.fn(() => 1),
    announceMessage: jest.fn(),
    isScreenReaderEnabled: jest.fn(async () => false),
    playHaptic: jest.fn(),
    setColorScheme: jest.fn(),
    hideSplashScreen: jest.fn(),
    openUrl: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}

export function createFakeLocation(overrides: Partial<LocationAdapter> = {}): LocationAdapter {
  return {
    getPermissionStatus: jest.fn(async () => 'granted' as const),
    requestPermission: jest.fn(async () => 'granted' as const),
    getCurrentFix: jest.fn(async () => ({ ...TEST_POSITION, accuracyMeters: 12, timestamp: TEST_TIME.getTime() })),
    ...overrides,
  };
}

export function createFakeConnectivity(
  isInitiallyOnline = true,
): ConnectivityAdapter & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createFakeSecureStorage(): SecureStorageAdapter {
  const items = new Map<string, string>();
  return {
    readItem: async (key) => items.get(key) ?? null,
    writeItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** A test picks a date by changing the text of the input that has the picker's label. */
export const fakeDatePicker: DatePickerAdapter = {
  presentation: 'dialog',
  Picker: ({ label, value, onSelect }) => <TextInput aria-label={label} value={value} onChangeText={onSelect} />,
};

export function createFakeAssets(overrides: Partial<BundledAssetsAdapter> = {}): BundledAssetsAdapter {
  return {
    getIllustration: () => 1,
    getThumbnail: () => 1,
    getRecording: () => 1,
    listRecordings: () => [],
    ...overrides,
  };
}
