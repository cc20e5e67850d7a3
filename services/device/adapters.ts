import type { SqlConnection } from '@/services/database/Database';

import type { AudioAdapter } from './audio';
import type { BundledAssetsAdapter } from './bundledAssets';
import type { ConnectivityAdapter } from './connectivity';
import type { DatePickerAdapter } from './datePicker';
import type { FilesAdapter } from './files';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NotificationsAdapter } from './notifications';
import type { SecureStorageAdapter } from './secureStorage';
import type { SystemAdapter } from './system';

/** Everything the app needs from the device and the build. An entry point constructs it. */
export interface Adapters {
  apiUrl: string;
  openConnection(): Promise<SqlConnection>;
  assets: BundledAssetsAdapter;
  audio: AudioAdapter;
  connectivity: ConnectivityAdapter;
  datePicker: DatePickerAdapter;
  files: FilesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  secureStorage: SecureStorageAdapter;
  system: SystemAdapter;
}
