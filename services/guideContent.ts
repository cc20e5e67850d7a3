// The content of the species pages. Each JSON file is required on first use, so that start-up parses none of it.
import type { Language, Species } from '@/lib/catalog/types';
import { getSpeciesRange } from '@/lib/ranges/rangeMap';
import type { SpeciesRange, SwedenMap, WorldMap } from '@/lib/ranges/types';
import type { RecordingSources } from '@/lib/recordings/types';

export interface SpeciesText {
  identification: string;
  voice?: string;
}

export function getSpeciesText(speciesId: string, language: Language): SpeciesText | undefined {
  const texts: Record<string, SpeciesText> =
    language === 'sv'
      ? require('@/assets/catalog/species-texts.sv.json')
      : require('@/assets/catalog/species-texts.en.json');
  return texts[speciesId];
}

export function getSimilarSpeciesIds(speciesId: string): string[] {
  const similarIds: Record<string, string[]> = require('@/assets/catalog/similar-species.json');
  return similarIds[speciesId] ?? [];
}

export function loadSpeciesRange(species: Species): SpeciesRange {
  return getSpeciesRange(require('@/assets/catalog/ranges.json'), species.rangeMapKey);
}

export const getSwedenMap = (): SwedenMap => require('@/assets/maps/sweden.json');
export const getWorldMap = (): WorldMap => require('@/assets/maps/world.json');
export const getRecordingSources = (): RecordingSources => require('@/assets/catalog/recording-sources.json');
