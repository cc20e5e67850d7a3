import { useTranslation } from 'react-i18next';

import { useAdapters } from './useContainer';
import { useShowToast } from './useToast';

/** Returns a function that opens a web page in the browser, and shows an error toast if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useShowToast();
  return (url) =>
    void system.openUrl(url).catch(() => showToast({ kind: 'error', message: t('common.openUrlFailed') }));
}
