import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps } from 'react';

import type { IconTile } from '@/components/common/IconTile';
import type { SyncPhase } from '@/hooks/useSyncStatus';

export const SYNC_PHASE_STYLES: Record<SyncPhase, Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'>> = {
  syncing: { icon: RefreshCw, tone: 'primary' },
  offline: { icon: CloudOff, tone: 'rarity' },
  failed: { icon: CloudAlert, tone: 'rarity' },
  waiting: { icon: CloudUpload, tone: 'primary' },
  rejected: { icon: CloudAlert, tone: 'error' },
  synced: { icon: CloudCheck, tone: 'site' },
};
