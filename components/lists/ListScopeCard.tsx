import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { FieldError } from '@/components/common/FieldError';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useGetSpeciesName } from '@/hooks/useSpecies';

import { SpeciesChecklist } from './SpeciesChecklist';

const NAMED_SPECIES_COUNT = 6;

interface ListScopeCardProps {
  /** Null for all species. */
  speciesIds: string[] | null;
  error: string | null;
  onChange(speciesIds: string[] | null): void;
}

export function ListScopeCard({ speciesIds, error, onChange }: ListScopeCardProps) {
  const { t } = useTranslation();
  const getSpeciesName = useGetSpeciesName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The choice survives a switch to all species and back.
  const [chosenIds, setChosenIds] = useState(speciesIds ?? []);
  const names = chosenIds.slice(0, NAMED_SPECIES_COUNT).map(getSpeciesName).join(', ');

  function chooseSpecies(ids: string[]) {
    setChosenIds(ids);
    onChange(ids);
  }

  function openPicker() {
    onChange(chosenIds);
    setIsPickerOpen(true);
  }

  return (
    <Card>
      <Text variant="secondary">{t('lists.editor.scope')}</Text>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('lists.editor.allSpecies')}
          isSelected={speciesIds === null}
          onPress={() => onChange(null)}
        />
        <Chip
          role="radio"
          label={t('lists.editor.chosenSpecies')}
          isSelected={speciesIds !== null}
          onPress={openPicker}
        />
      </ChipGroup>
      {speciesIds !== null && (
        <>
          {names !== '' && <Text>{chosenIds.length > NAMED_SPECIES_COUNT ? `${names} …` : names}</Text>}
          <Button
            label={t('lists.editor.changeSpecies', { count: chosenIds.length })}
            icon={Pencil}
            variant="secondary"
            isCompact
            onPress={openPicker}
          />
        </>
      )}
      <FieldError message={error} />
      <Sheet
        isTall
        title={t('lists.editor.chosenSpecies')}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        footer={
          <Button
            label={t('lists.editor.doneWithCount', { count: chosenIds.length })}
            onPress={() => setIsPickerOpen(false)}
          />
        }
      >
        <SpeciesChecklist selectedIds={chosenIds} onChange={chooseSpecies} />
      </Sheet>
    </Card>
  );
}
