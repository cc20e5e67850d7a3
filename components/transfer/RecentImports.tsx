import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useLiveImports } from '@/hooks/useImportHistory';
import { joinDetails } from '@/lib/formatting';
import type { ImportRecord } from '@/stores/importHistoryStore';

import { UndoImportDialog } from './UndoImportDialog';

function ImportRow({ record }: { record: ImportRecord }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        title={record.fileName}
        titleVariant="bodyStrong"
        subtitle={joinDetails(
          formatRelativeDate(record.importedOn),
          t('common.observationCount', { count: record.observationIds.length }),
        )}
        action={
          <Button
            label={t('common.undo')}
            aria-label={t('transfer.undo.actionFor', { fileName: record.fileName })}
            variant="secondary"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <UndoImportDialog record={record} isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}

export function RecentImports() {
  const { t } = useTranslation();
  const imports = useLiveImports();
  if (imports.length === 0) return null;
  return (
    <Card isFlush title={t('transfer.undo.history')}>
      {imports.map((record) => (
        <ImportRow key={record.id} record={record} />
      ))}
    </Card>
  );
}
