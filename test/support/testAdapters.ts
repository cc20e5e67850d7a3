import type { Adapters } from '@/services/device/adapters';

import { createFakeAudio } from './fakes/audio';
import {
  createFakeAssets,
  createFakeConnectivity,
  createFakeLocation,
  createFakeSecureStorage,
  createFakeSystem,
  fakeDatePicker,
} from './fakes/device';
import { createFakeFiles } from './fakes/files';
import { createFakeMap } from './fakes/map';
import { createFakeNotifications } from './fakes/notifications';
import { openMemoryConnection } from './sqlite';

/** Real SQLite in memory, and fakes for the rest of the device. */
export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiUrl: 'http://127.0.0.1',
    openConnection: openMemoryConnection,
    assets: createFakeAssets(),
    audio: createFakeAudio(),
    connectivity: createFakeConnectivity(),
    datePicker: fakeDatePicker,
    files: createFakeFiles(),
    location: createFakeLocation(),
    map: createFakeMap(),
    notifications: createFakeNotifications(),
    secureStorage: createFakeSecureStorage(),
    system: createFakeSystem(),
    ...overrides,
  };
}
