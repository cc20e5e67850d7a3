import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useAccount } from '@/hooks/useAccount';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRunWrite, useShowToast } from '@/hooks/useToast';

/** Asks once, and a second time when the last sync leaves changes that would be lost. */
export function SignOutRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const { signOut } = useAccount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  async function attemptSignOut() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const result = await signOut({ discardsUnsynced: unsyncedCount > 0, signal });
    if (result.isSignedOut) {
      showToast({ message: t('account.signOut.done') });
      router.dismissTo('/profile');
    } else if (!signal.aborted) {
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
        onPress={() => {
          setUnsyncedCount(0);
          setIsDialogVisible(true);
        }}
      />
      <ConfirmDialog
        {...dialogTexts}
        isVisible={isDialogVisible}
        isDestructive={unsyncedCount > 0}
        isBusy={isSigningOut}
        onConfirm={confirmSignOut}
        onCancel={() => {
          abortControllerRef.current?.abort();
          setIsDialogVisible(false);
        }}
      />
    </>
  );
}
