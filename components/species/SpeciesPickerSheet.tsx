import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { useSpeciesByLikelihood } from '@/hooks/useSpecies';

import { RarityBadge } from './RarityBadge';
import { SpeciesRow } from './SpeciesRow';
import { SpeciesSearchList } from './SpeciesSearchList';

interface SpeciesPickerSheetProps {
  isVisible: boolean;
  likelihoods: ReadonlyMap<string, number>;
  onSelect(speciesId: string): void;
  onClose(): void;
}

/** Picks one species. The likeliest come first. */
export function SpeciesPickerSheet({ isVisible, likelihoods, onSelect, onClose }: SpeciesPickerSheetProps) {
  const { t } = useTranslation();
  const speciesByLikelihood = useSpeciesByLikelihood(likelihoods);
  return (
    <Sheet title={t('species.choose')} isVisible={isVisible} isTall onClose={onClose}>
      <SpeciesSearchList
        autoFocus
        defaultSpecies={speciesByLikelihood}
        likelihoods={likelihoods}
        renderSpecies={(species) => (
          <SpeciesRow
            speciesId={species.id}
            badges={<RarityBadge rarityClass={species.rarityClass} />}
            onPress={() => {
              onSelect(species.id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
