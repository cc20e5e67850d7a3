import type { Adapters } from './adapters';
import { readApiUrl } from './apiUrl';
import { audioAdapter } from './audio';
import { bundledAssetsAdapter } from './bundledAssets';
import { connectivityAdapter } from './connectivity';
import { datePickerAdapter } from './datePicker';
import { filesAdapter } from './files';
import { locationAdapter } from './location';
import { mapAdapter } from './map';
import { notificationsAdapter } from './notifications';
import { secureStorageAdapter } from './secureStorage';
import { openSqliteConnection } from './sqlite';
import { systemAdapter } from './system';

export function createProductionAdapters(): Adapters {
  return {
    apiUrl: readApiUrl(),
    openConnection: openSqliteConnection,
    assets: bundledAssetsAdapter,
    audio: audioAdapter,
    connectivity: connectivityAdapter,
    datePicker: datePickerAdapter,
    files: filesAdapter,
    location: locationAdapter,
    map: mapAdapter,
    notifications: notificationsAdapter,
    secureStorage: secureStorageAdapter,
    system: systemAdapter,
  };
}
