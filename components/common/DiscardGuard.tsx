import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set it after a save or a deletion. The guard is lifted, and the screen then closes. */
  isFinished: boolean;
}

/** Asks before any navigation, including Android's back button and the iOS swipe, discards a form's changes. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) goBack();
  }, [goBack, isFinished]);

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
