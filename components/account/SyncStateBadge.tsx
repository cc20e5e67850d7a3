import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { RecordMetadata } from '@/lib/records';

/** Whether the server has `record`. A guest's record has no badge. */
export function SyncStateBadge({ record }: { record: Pick<RecordMetadata, 'userId' | 'syncState'> }) {
  const { t } = useTranslation();
  if (record.userId === null) return null;
  if (record.syncState === 'synced')
    return <Badge icon={CloudCheck} tone="neutral" label={t('account.state.synced')} />;
  return <Badge icon={CloudUpload} tone="primary" label={t('account.state.local')} />;
}
