import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import { Sheet } from '@/components/common/Sheet';
import { SpeciesRow } from '@/components/species/SpeciesRow';

const INLINE_SPECIES_COUNT = 3;

export function NewSpeciesCard({ speciesIds }: { speciesIds: readonly string[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (speciesIds.length === 0) return null;
  return (
    <Card isFlush title={t('transfer.newSpecies.title')}>
      {speciesIds.slice(0, INLINE_SPECIES_COUNT).map((speciesId) => (
        <SpeciesRow key={speciesId} speciesId={speciesId} isCard={false} />
      ))}
      {speciesIds.length > INLINE_SPECIES_COUNT && (
        <Button
          label={t('transfer.newSpecies.showAll', { count: speciesIds.length })}
          variant="plain"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        title={t('transfer.newSpecies.title')}
        isTall
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <CardList
          tabIndex={0}
          data={speciesIds}
          keyExtractor={(speciesId) => speciesId}
          renderItem={({ item }) => <SpeciesRow speciesId={item} />}
        />
      </Sheet>
    </Card>
  );
}
