import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAccount } from '@/hooks/useAccount';
import { useRunWrite } from '@/hooks/useToast';

export function ForcedSignOutDialog() {
  const { t } = useTranslation();
  const router = useRouter();
  const runWrite = useRunWrite();
  const { forcedSignOut, acknowledgeForcedSignOut } = useAccount();
  if (!forcedSignOut || forcedSignOut.isAcknowledged) return null;

  const { email, unsyncedCount } = forcedSignOut;
  const message =
    unsyncedCount > 0
      ? t('account.forcedSignOut.unsynced', { count: unsyncedCount, email })
      : t('account.forcedSignOut.message', { email });

  return (
    <ConfirmDialog
      isVisible
      title={t('account.forcedSignOut.title')}
      message={message}
      confirmLabel={t('account.forcedSignOut.confirm')}
      cancelLabel={t('account.forcedSignOut.cancel')}
      onConfirm={() => {
        void runWrite(acknowledgeForcedSignOut);
        router.navigate('/account/sign-in');
      }}
      onCancel={() => void runWrite(acknowledgeForcedSignOut)}
    />
  );
}
