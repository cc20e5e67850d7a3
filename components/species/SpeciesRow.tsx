import { Row, type RowProps } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useLanguage } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSettings';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import type { Species } from '@/lib/catalog/types';
import { getSpeciesName } from '@/lib/species/speciesNames';
import { findSpecies } from '@/services/catalog';

import { SpeciesThumbnail } from './SpeciesImage';

/** The scientific name, and the name in the app's language when birds are named in the other one. */
function SecondaryNames({ species }: { species: Species }) {
  const language = useLanguage();
  const isNamedInOtherLanguage = useSetting('speciesNameLanguage') !== language;
  return (
    <>
      <Text variant="secondary" isItalic>
        {species.scientificName}
      </Text>
      {isNamedInOtherLanguage && ` · ${getSpeciesName(species, language)}`}
    </>
  );
}

export interface SpeciesRowProps extends Omit<RowProps, 'title' | 'leading'> {
  speciesId: string;
}

/** A card row with a species' thumbnail and name. Its subtitle defaults to the other names. */
export function SpeciesRow({ speciesId, subtitle, ...rowProps }: SpeciesRowProps) {
  const species = findSpecies(speciesId);
  return (
    <Row
      isCard
      title={useGetSpeciesName()(speciesId)}
      subtitle={subtitle ?? (species && <SecondaryNames species={species} />)}
      leading={<SpeciesThumbnail speciesId={speciesId} />}
      {...rowProps}
    />
  );
}
