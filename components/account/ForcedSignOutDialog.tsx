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
  const sentences = [t('account.forcedSignOut.message', { email })];
  if (unsyncedCount > 0) sentences.push(t('account.forcedSignOut.unsynced', { count: unsyncedCount, email }));

  return (
    <ConfirmDialog
      isVisible
      title={t('account.forcedSignOut.title')}
      message={sentences.join('\n\n')}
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
