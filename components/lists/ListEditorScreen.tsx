import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { useFinishingWrite } from '@/hooks/useFinishingWrite';
import { useCustomLists, useGetRecords } from '@/hooks/useRecords';
import { useRunWrite, useShowToast } from '@/hooks/useToast';
import { cleanListName, type ListErrors, MAX_LIST_NAME_LENGTH, validateList } from '@/lib/lists/listForm';
import { CUSTOM_LIST_TYPES, type CustomListInput } from '@/lib/lists/types';
import { countCodePoints } from '@/lib/text';
import { findSite, findSpecies } from '@/services/catalog';

import { ListFilterCard } from './ListFilterCard';
import { LIST_ICONS } from './listIcons';
import { ListScopeCard } from './ListScopeCard';

export interface ListEditorParameters {
  /** The list to edit. */
  listId?: string;
  /** Prefills a new site list. */
  siteId?: string;
  /** Prefills a new list of chosen species. */
  speciesId?: string;
}

function createNewList({ siteId = '', speciesId = '' }: ListEditorParameters): CustomListInput {
  const list: CustomListInput = {
    name: '',
    type: 'trip',
    startDate: null,
    endDate: null,
    siteId: null,
    speciesIds: null,
  };
  const site = siteId === '' ? undefined : findSite(siteId);
  if (site) return { ...list, type: 'site', name: site.name, siteId };
  return findSpecies(speciesId) ? { ...list, type: 'project', speciesIds: [speciesId] } : list;
}

function ListEditor({ initialList }: { initialList: CustomListInput }) {
  const { t } = useTranslation();
  const getRecords = useGetRecords();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const scrollRef = useRef<ScrollView>(null);
  const [runFinalWrite, isFinished] = useFinishingWrite();
  const [list, setList] = useState(initialList);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const otherLists = useCustomLists().filter(({ id }) => id !== list.id);
  const errors = validateList(list, otherLists);
  const updateList = (changes: Partial<CustomListInput>) => setList((currentList) => ({ ...currentList, ...changes }));

  function getErrorMessage(field: keyof ListErrors) {
    const errorCode = hasSubmitted ? errors[field] : null;
    return errorCode && t(`lists.editor.errors.${errorCode}`);
  }

  async function saveList() {
    const name = cleanListName(list.name);
    await getRecords().saveLists([{ ...list, name }]);
    showToast({ message: t('lists.saved', { name }) });
  }

  function submitForm() {
    const isValid = Object.values(errors).every((errorCode) => errorCode === null);
    // Errors stay hidden during the save, when the stored list would count as a clash with its own name.
    setHasSubmitted(!isValid);
    if (isValid) runFinalWrite(() => runWrite(saveList));
    else if (errors.name) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      isForm
      title={t(list.id ? 'lists.editList' : 'lists.newList')}
      scrollRef={scrollRef}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Card>
        <TextField
          label={t('lists.editor.name')}
          hint={`${countCodePoints(list.name)} / ${MAX_LIST_NAME_LENGTH}`}
          placeholder={t('lists.editor.namePlaceholder')}
          value={list.name}
          error={getErrorMessage('name')}
          onChangeText={(name) => updateList({ name })}
        />
      </Card>
      <Card>
        <Text variant="secondary">{t('lists.editor.type')}</Text>
        <ChipGroup>
          {CUSTOM_LIST_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`lists.types.${type}`)}
              icon={LIST_ICONS[type]}
              isSelected={list.type === type}
              onPress={() => updateList({ type })}
            />
          ))}
        </ChipGroup>
      </Card>
      <ListFilterCard list={list} dateError={getErrorMessage('dates')} onChange={updateList} />
      <ListScopeCard
        speciesIds={list.speciesIds}
        error={getErrorMessage('species')}
        onChange={(speciesIds) => updateList({ speciesIds })}
      />
      <DiscardGuard hasChanges={JSON.stringify(list) !== JSON.stringify(initialList)} isFinished={isFinished} />
    </Screen>
  );
}

export function ListEditorScreen(parameters: ListEditorParameters) {
  const getRecords = useGetRecords();
  const [initialList] = useState(() =>
    parameters.listId === undefined
      ? createNewList(parameters)
      : getRecords().lists.find(({ id }) => id === parameters.listId),
  );
  return initialList ? <ListEditor initialList={initialList} /> : <NotFoundScreen />;
}
