import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckMark } from '@/components/common/CheckMark';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import { joinDetails } from '@/lib/formatting';
import type { getLogPrefill } from '@/lib/lists/tickLists';
import type { Observation } from '@/lib/observations/types';
import { findSpecies } from '@/services/catalog';

interface ListSpeciesRowProps {
  speciesId: string;
  tick: Observation | undefined;
  logPrefill: ReturnType<typeof getLogPrefill>;
}

/** A ticked row tells when and where, and opens the species. An unticked row opens the log form. */
export function ListSpeciesRow({ speciesId, tick, logPrefill }: ListSpeciesRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRelativeDate } = useFormatters();
  const species = findSpecies(speciesId);
  const name = useGetSpeciesName()(speciesId);
  const tickDetails = tick && joinDetails(formatRelativeDate(tick.observedOn), tick.placeName);
  const rarityLabel = species && species.rarityClass !== 'common' && t(`species.rarity.${species.rarityClass}`);

  function openRow() {
    if (!tick) router.navigate({ pathname: '/observations/new', params: { speciesId, ...logPrefill } });
    else router.navigate(species ? `/species/${speciesId}` : `/observations/${tick.id}`);
  }

  return (
    <SpeciesRow
      speciesId={speciesId}
      aria-label={joinDetails(name, rarityLabel, t(tick ? 'lists.ticked' : 'lists.notTicked'), tickDetails)}
      subtitle={tickDetails}
      badges={<RarityBadge rarityClass={species?.rarityClass} />}
      trailing={<CheckMark isChecked={tick !== undefined} />}
      onPress={openRow}
    />
  );
}
