import { countUnreadAlerts } from '@/lib/alerts/inbox';
import { createAlertInboxStore } from '@/stores/alertInboxStore';

import { useAppStore } from './useContainer';

export function useUnreadAlertCount(): number {
  return useAppStore(createAlertInboxStore, (state) => countUnreadAlerts(state.alerts));
}
