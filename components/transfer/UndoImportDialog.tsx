import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useUndoImport } from '@/hooks/useImportHistory';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRunWrite, useShowToast } from '@/hooks/useToast';
import type { ImportRecord } from '@/stores/importHistoryStore';

interface UndoImportDialogProps {
  record: ImportRecord;
  isVisible: boolean;
  onClose(): void;
  onUndone?(): void;
}

export function UndoImportDialog({ record, isVisible, onClose, onUndone }: UndoImportDialogProps) {
  const { t } = useTranslation();
  const undoImport = useUndoImport();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const count = record.observationIds.length;

  const [confirmUndo, isUndoing] = useSingleFlight(async () => {
    const isUndone = await runWrite(() => undoImport(record));
    onClose();
    if (!isUndone) return;
    showToast({ message: t('transfer.undo.done') });
    onUndone?.();
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('transfer.undo.title')}
      message={t('transfer.undo.message', { count, fileName: record.fileName })}
      confirmLabel={t('transfer.undo.confirm', { count })}
      isDestructive
      isBusy={isUndoing}
      onConfirm={confirmUndo}
      onCancel={onClose}
    />
  );
}
