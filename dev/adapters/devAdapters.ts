import type { Adapters } from '@/services/device/adapters';
import { readApiUrl } from '@/services/device/apiUrl';
import { audioAdapter } from '@/services/device/audio';
import { bundledAssetsAdapter } from '@/services/device/bundledAssets';
import { openSqliteConnection } from '@/services/device/sqlite';

import { useDevSettings } from '../devSettings';
import { devConnectivityAdapter } from './connectivity';
import { devDatePickerAdapter } from './datePicker';
import { devFilesAdapter } from './files';
import { devLocationAdapter } from './location';
import { devMapAdapter } from './map';
import { devNotificationsAdapter } from './notifications';
import { devSecureStorageAdapter } from './secureStorage';
import { devSystemAdapter } from './system';

/** Real SQLite, assets and audio, with stand-ins for what a browser lacks. */
export function createDevAdapters(): Adapters {
  return {
    apiUrl: useDevSettings.getState().apiUrl ?? readApiUrl(),
    openConnection: openSqliteConnection,
    assets: bundledAssetsAdapter,
    audio: audioAdapter,
    connectivity: devConnectivityAdapter,
    datePicker: devDatePickerAdapter,
    files: devFilesAdapter,
    location: devLocationAdapter,
    map: devMapAdapter,
    notifications: devNotificationsAdapter,
    secureStorage: devSecureStorageAdapter,
    system: devSystemAdapter,
  };
}
