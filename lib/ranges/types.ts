export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

/** In ascending order of the species' share of all bird reports. */
export const RANGE_CLASSES = ['occasional', 'regular', 'frequent'] as const;
export type RangeClass = (typeof RANGE_CLASSES)[number];

/** From south to north. */
export const COUNTRY_PARTS = ['gotaland', 'svealand', 'southern_norrland', 'northern_norrland'] as const;
export type CountryPart = (typeof COUNTRY_PARTS)[number];

export type RangeZone = 'coast' | 'mountains';

export type MapPoint = [x: number, y: number];

/** The facts of a map's text equivalent. */
export interface RangeSummary {
  /** Where the species is reported, from south to north. Empty when it is absent in the season. */
  parts: CountryPart[];
  /** The subset of `parts` where it is reported most. Empty when no part stands out. */
  mainParts: CountryPart[];
  /** Set when the reports are concentrated in one zone. */
  zone: RangeZone | null;
}

/** A species with enough reports for a smooth surface. */
export interface SurfaceRange {
  kind: 'surface';
  /** The species does not migrate, so a low month reflects the observers and not the bird. */
  isSedentary: boolean;
  /** Share of all bird reports by month, in percent of the peak month. */
  months: number[];
  /** `contours` has one string of encoded rings per range class. */
  seasons: Record<Season, RangeSummary & { contours: string[] }>;
}

/** A rarity or escape, shown as a point in each municipality that reported it. */
export interface PointRange {
  kind: 'points';
  months: number[];
  seasons: Record<Season, RangeSummary & { points: string }>;
}

/** A taxon without counts. */
export interface OriginRange {
  kind: 'origin';
  /** Keys of `WorldMap.regions`. */
  regionIds: string[];
}

export type SwedishRange = SurfaceRange | PointRange;
export type SpeciesRange = SwedishRange | OriginRange;

/** The format of `assets/catalog/ranges.json`: a JSON-encoded `SpeciesRange` by range map key. */
export type RangeTable = Record<string, string>;

/** The format of `assets/maps/sweden.json`. Paths use the even-odd fill rule. */
export interface SwedenMap {
  width: number;
  height: number;
  landPath: string;
  lakesPath: string;
}

export interface WorldRegion {
  swedishName: string;
  englishName: string;
  /** An ellipse around the region. */
  path: string;
}

/** The format of `assets/maps/world.json`. */
export interface WorldMap {
  width: number;
  height: number;
  landPath: string;
  regions: Record<string, WorldRegion>;
}
