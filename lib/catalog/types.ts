export const RARITY_CLASSES = ['common', 'scarce', 'unusual', 'rare'] as const;
export type RarityClass = (typeof RARITY_CLASSES)[number];

export type Language = 'sv' | 'en';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A to C are wild, D is of doubtful origin and E is escaped. */
export type SpeciesCategory = 'A' | 'B' | 'C' | 'D' | 'E';

export type SpeciesStatus = 'breeding' | 'irregular_breeding' | 'passage' | 'scarce_visitor' | 'rarity';

export type RedListStatus = 'RE' | 'CR' | 'EN' | 'VU' | 'NT' | 'DD' | 'LC';

export interface Species {
  /** Slug of the scientific name at first release. It never changes. */
  id: string;
  swedishName: string;
  englishName: string;
  scientificName: string;
  /** Earlier and alternative names in all three languages, including those of lumped taxa. */
  formerNames: string[];
  /** Scientific name of the family. */
  family: string;
  familySwedishName: string;
  familyEnglishName: string;
  /** Scientific name of the order. */
  order: string;
  orderSwedishName: string;
  /** Index in taxonomic order, from 1. */
  sortOrder: number;
  category: SpeciesCategory;
  status: SpeciesStatus | null;
  rarityClass: RarityClass;
  /** Dyntaxa id. */
  externalTaxonId: number | null;
  redListStatus: RedListStatus | null;
  /** Grid size to which a sensitive species' position is generalized; null when it is not sensitive. */
  sensitiveGridKm: number | null;
  lengthCm: number | null;
  /** Public reports in Sweden over ten years. */
  reportCount: number;
  /** Accepted Swedish records of a rarity. */
  swedishRecordCount: number | null;
  /** Each key is `<id>-<plumage>`. The first is the primary figure. */
  illustrationKeys: string[];
  /** Each key is `<id>-<recording type>`. */
  soundKeys: string[];
  rangeMapKey: string;
}

export type TopListId = 'top100' | 'list300' | 'sweden';

export interface TopList {
  id: TopListId;
  name: string;
  speciesIds: string[];
}

export type SiteType = 'birding_site' | 'tower' | 'reserve';

export interface Site extends Coordinates {
  /** It never changes after release. */
  id: string;
  name: string;
  type: SiteType;
  municipality: string;
  /** Two-digit county code, such as `01`. */
  countyCode: string;
  /** In English. */
  description: string;
  swedishDescription: string;
  /** One of the best-known birding sites, with a description of its own. */
  isFeatured: boolean;
}

export interface Town extends Coordinates {
  name: string;
  municipality: string;
  county: string;
  countyCode: string;
  population: number;
}
