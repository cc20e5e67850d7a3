import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/lib/dates';
import { formatTime } from '@/lib/formatting';
import { createConnectivityStore } from '@/stores/connectivityStore';
import { createSyncStore, type SyncStatus } from '@/stores/syncStore';

import { useAppStore } from './useContainer';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

export type SyncPhase = 'syncing' | 'offline' | 'failed' | 'waiting' | 'rejected' | 'synced';

function getSyncPhase(status: SyncStatus, isOnline: boolean): SyncPhase {
  if (!isOnline) return 'offline';
  if (status.isSyncing) return 'syncing';
  if (status.failure) return 'failed';
  if (status.waitingCount > 0 || status.lastSyncedAt === null) return 'waiting';
  return status.rejectedRecords.length > 0 ? 'rejected' : 'synced';
}

/** The sync store's state, with its localized texts. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const status = useAppStore(createSyncStore, (state) => state);
  const isOnline = useAppStore(createConnectivityStore, (state) => state.isOnline);
  const phase = getSyncPhase(status, isOnline);
  const { waitingCount, rejectedRecords, lastSyncedAt, failure, isSyncing, syncNow } = status;

  function getLastSyncText() {
    if (lastSyncedAt === null) return t('account.sync.neverSynced');
    const instant = new Date(lastSyncedAt);
    const date = toCalendarDate(instant);
    const time = formatTime(instant);
    if (date === today) return t('account.sync.lastSyncedToday', { time });
    return t('account.sync.lastSynced', { date: formatDate(date), time });
  }

  function getAdvice() {
    if (phase === 'offline') return t('account.sync.advice.offline');
    if (phase !== 'failed') return null;
    return t(failure?.code === 'device_error' ? 'account.sync.advice.device' : 'account.sync.advice.server');
  }

  return {
    phase,
    title: t(`account.sync.phases.${phase}`, { count: rejectedRecords.length }),
    waitingText: waitingCount > 0 ? t('account.sync.waitingCount', { count: waitingCount }) : null,
    lastSyncText: getLastSyncText(),
    advice: getAdvice(),
    rejectedRecords,
    isSyncing,
    syncNow,
  };
}
