import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { useGetRecords } from '@/hooks/useRecords';
import { useRunWrite, useShowToast } from '@/hooks/useToast';
import type { CustomList } from '@/lib/lists/types';

export function CustomListActions({ list }: { list: CustomList }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const getRecords = useGetRecords();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteList() {
    if (!isConfirming) return;
    setIsConfirming(false);
    void runWrite(async () => {
      await getRecords().deleteLists([list.id]);
      showToast({ message: t('lists.deleted', { name: list.name }) });
      goBack();
    });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('lists.editList')}
        onPress={() => router.navigate({ pathname: '/lists/edit', params: { listId: list.id } })}
      />
      <IconButton icon={Trash} label={t('lists.deleteList')} color="error" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('lists.deleteTitle', { name: list.name })}
        message={t('lists.deleteMessage')}
        confirmLabel={t('lists.deleteList')}
        isDestructive
        onConfirm={deleteList}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
