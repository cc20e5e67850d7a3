import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useAccount } from '@/hooks/useAccount';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useColors } from '@/hooks/useTheme';
import { useRunWrite, useShowToast } from '@/hooks/useToast';

/** Syncs first, so that the dialog can say whether anything would be lost. */
export function SignOutRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const colors = useColors();
  const { syncBeforeSignOut, signOut } = useAccount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  const [openDialog, isSyncing] = useSingleFlight(() =>
    runWrite(async () => {
      setUnsyncedCount(await syncBeforeSignOut());
      setIsDialogVisible(true);
    }),
  );

  async function attemptSignOut() {
    const result = await signOut({ discardsUnsynced: unsyncedCount > 0 });
    if (result.isSignedOut) {
      showToast({ message: t('account.signOut.done') });
      router.dismissTo('/profile');
    } else {
      setUnsyncedCount(result.unsyncedCount);
    }
  }

  const [confirmSignOut, isSigningOut] = useSingleFlight(async () => {
    if (!(await runWrite(attemptSignOut))) setIsDialogVisible(false);
  });

  const dialogTexts =
    unsyncedCount > 0
      ? {
          title: t('account.signOut.warningTitle', { count: unsyncedCount }),
          message: t('account.signOut.warningMessage', { count: unsyncedCount }),
          confirmLabel: t('account.signOut.warningConfirm'),
          cancelLabel: t('account.signOut.warningCancel'),
        }
      : {
          title: t('account.signOut.confirmTitle'),
          message: t('account.signOut.confirmMessage'),
          confirmLabel: t('account.signOut.title'),
        };

  return (
    <>
      <Row
        title={t('account.signOut.title')}
        titleVariant="bodyStrong"
        leading={<IconTile icon={LogOut} />}
        subtitle={isSyncing && t('account.sync.phases.syncing')}
        trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.primary} />}
        aria-busy={isSyncing}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogTexts}
        isVisible={isDialogVisible}
        isDestructive={unsyncedCount > 0}
        isBusy={isSigningOut}
        onConfirm={confirmSignOut}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
