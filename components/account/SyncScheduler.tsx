import { useSyncScheduling } from '@/hooks/useSyncScheduling';

import { ForcedSignOutDialog } from './ForcedSignOutDialog';

/** Keeps the account in sync. It shows nothing unless the session is ended from outside. */
export function SyncScheduler() {
  useSyncScheduling();
  return <ForcedSignOutDialog />;
}
