import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateBadge } from '@/components/account/SyncStateBadge';
import { Row } from '@/components/common/Row';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatting';
import type { Observation } from '@/lib/observations/types';
import { findSpecies } from '@/services/catalog';

const NOTE_PREVIEW_LENGTH = 80;

function createNotePreview(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  return characters.slice(0, NOTE_PREVIEW_LENGTH).join('') + (characters.length > NOTE_PREVIEW_LENGTH ? '…' : '');
}

interface ObservationRowProps {
  observation: Observation;
  /** The field that the surrounding screen or section already states. */
  omit?: 'species' | 'date' | 'place';
  action?: ReactNode;
}

/** One of the user's observations. It opens the edit form. */
export function ObservationRow({ observation, omit, action }: ObservationRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRelativeDate } = useFormatters();
  const { id, speciesId, observedOn, placeName, count, note } = observation;
  const dateText = formatRelativeDate(observedOn);
  const details = joinDetails(
    count !== null && t('observations.birdCount', { count }),
    omit !== 'place' && placeName,
    omit !== 'date' && omit !== 'species' && dateText,
  );
  const rowProps = {
    subtitle: [details, createNotePreview(note)].filter(Boolean).join('\n') || undefined,
    hasChevron: !action,
    action,
    accessibilityHint: t('observations.editTitle'),
    onPress: () => router.navigate(`/observations/${id}`),
  };

  const syncBadge = <SyncStateBadge record={observation} />;
  if (omit === 'species') return <Row title={dateText} titleVariant="bodyStrong" badges={syncBadge} {...rowProps} />;
  return (
    <SpeciesRow
      speciesId={speciesId}
      badges={
        <>
          <RarityBadge rarityClass={findSpecies(speciesId)?.rarityClass} />
          {syncBadge}
        </>
      }
      {...rowProps}
    />
  );
}
