import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useAdapters } from '@/hooks/useContainer';
import type { ImportRecord } from '@/stores/importHistoryStore';

import { NewSpeciesCard } from './NewSpeciesCard';
import { UndoImportDialog } from './UndoImportDialog';

interface ImportResultProps {
  record: ImportRecord;
  newSpeciesIds: readonly string[];
  onUndone(): void;
}

export function ImportResult({ record, newSpeciesIds, onUndone }: ImportResultProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { system } = useAdapters();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const title = t('transfer.result.title', { count: record.observationIds.length });
  const message =
    newSpeciesIds.length > 0
      ? t('transfer.result.message', { count: newSpeciesIds.length })
      : t('transfer.result.noNewSpecies');

  useEffect(() => {
    system.announceMessage(title);
    system.playHaptic('success');
  }, [system, title]);

  return (
    <Screen
      title={t('transfer.import.title')}
      footer={
        <>
          <Button label={t('transfer.result.openLists')} onPress={() => router.dismissTo('/lists')} />
          <Button label={t('transfer.undo.action')} variant="plain" onPress={() => setIsConfirmingUndo(true)} />
        </>
      }
    >
      <EmptyState speciesId="luscinia-svecica" title={title} message={message} isCompact={newSpeciesIds.length > 0} />
      <NewSpeciesCard speciesIds={newSpeciesIds} />
      <UndoImportDialog
        record={record}
        isVisible={isConfirmingUndo}
        onClose={() => setIsConfirmingUndo(false)}
        onUndone={onUndone}
      />
    </Screen>
  );
}
