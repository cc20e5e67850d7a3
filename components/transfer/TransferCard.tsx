import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';

export function TransferCard() {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <LinkRow
        icon={FileInput}
        title={t('transfer.import.title')}
        subtitle={t('transfer.import.hint')}
        href="/import"
      />
      <LinkRow
        icon={FileOutput}
        title={t('transfer.export.title')}
        subtitle={t('transfer.export.hint')}
        href="/export"
      />
    </Card>
  );
}
