import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { createToastStore, type Toast } from '@/stores/toastStore';

import { useAppStore } from './useContainer';

export function useShowToast(): (toast: Toast) => void {
  return useAppStore(createToastStore, (state) => state.showToast);
}

/** Returns a function that runs a database write and resolves to whether it succeeded. A failure shows an error toast. */
export function useRunWrite(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch {
        showToast({ kind: 'error', message: t('common.writeFailed') });
        return false;
      }
    },
    [showToast, t],
  );
}
