import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { CheckMark } from '@/components/common/CheckMark';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { useCustomLists, useGetRecords } from '@/hooks/useRecords';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import { useRunWrite, useShowToast } from '@/hooks/useToast';
import type { CustomList } from '@/lib/lists/types';
import { sortByName } from '@/lib/text';

import { LIST_ICONS } from './listIcons';

interface AddToListSheetProps {
  speciesId: string;
  isVisible: boolean;
  onClose(): void;
}

/** Adds a species to a list of chosen species. It logs no observation. */
export function AddToListSheet({ speciesId, isVisible, onClose }: AddToListSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getRecords = useGetRecords();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const name = useGetSpeciesName()(speciesId);
  const chosenSpeciesLists = useCustomLists().filter((list) => list.speciesIds !== null);

  function addToList(list: CustomList) {
    onClose();
    void runWrite(async () => {
      await getRecords().saveLists([{ ...list, speciesIds: [...(list.speciesIds ?? []), speciesId] }]);
      showToast({ message: t('lists.addToList.added', { name, list: list.name }) });
    });
  }

  function createList() {
    onClose();
    router.navigate({ pathname: '/lists/edit', params: { speciesId } });
  }

  return (
    <Sheet
      title={t('lists.addToList.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t('lists.newList')} icon={Plus} variant="secondary" onPress={createList} />}
    >
      {sortByName(chosenSpeciesLists, (list) => list.name).map((list) => {
        const isListed = list.speciesIds?.includes(speciesId) ?? false;
        return (
          <Row
            key={list.id}
            isCard
            title={list.name}
            subtitle={
              isListed
                ? t('lists.addToList.alreadyListed')
                : t('common.speciesCount', { count: list.speciesIds?.length })
            }
            leading={<IconTile icon={LIST_ICONS[list.type]} />}
            trailing={<CheckMark isChecked={isListed} />}
            onPress={isListed ? undefined : () => addToList(list)}
          />
        );
      })}
      {chosenSpeciesLists.length === 0 && (
        <EmptyState speciesId={speciesId} message={t('lists.addToList.empty')} isCompact />
      )}
    </Sheet>
  );
}
