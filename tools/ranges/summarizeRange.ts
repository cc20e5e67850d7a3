import { COUNTRY_PARTS, type RangeSummary, type RangeZone } from '@/lib/ranges/types';

import { sumValues } from './countTables';
import type { LandCell, LocatedMunicipality } from './landGrid';
import { CLASS_THRESHOLDS } from './traceContours';

/** A part is named when its painted fraction is at least this fraction of the best part's. */
const MIN_RELATIVE_COVERAGE = 0.04;
/** A main part has at least this fraction of the best part's mean share. */
const MIN_RELATIVE_SHARE = 0.3;
/** A zone is named when it holds this fraction of the surface's volume. Each covers about a sixth of the land. */
const MIN_ZONE_FRACTION = 0.7;
const ZONES: readonly RangeZone[] = ['coast', 'mountains'];

/** Summarizes a surface. `shares` has one value per entry of `cells`. */
export function summarizeSurface(cells: readonly LandCell[], shares: readonly number[]): RangeSummary {
  const paintedShares = shares.map((share) => (share >= CLASS_THRESHOLDS.occasional ? share : 0));
  const selectShares = (predicate: (cell: LandCell) => boolean) =>
    cells.flatMap((cell, index) => (predicate(cell) ? [paintedShares[index] ?? 0] : []));

  const statistics = COUNTRY_PARTS.map((part) => {
    const partShares = selectShares((cell) => cell.part === part);
    return {
      part,
      coverage: partShares.filter((share) => share > 0).length / partShares.length,
      meanShare: sumValues(partShares) / partShares.length,
    };
  });
  const maxCoverage = Math.max(...statistics.map(({ coverage }) => coverage));
  const maxMeanShare = Math.max(...statistics.map(({ meanShare }) => meanShare));
  const named = statistics.filter(({ coverage }) => coverage > maxCoverage * MIN_RELATIVE_COVERAGE);
  const main = named.filter(({ meanShare }) => meanShare >= maxMeanShare * MIN_RELATIVE_SHARE);
  const zoneThreshold = sumValues(paintedShares) * MIN_ZONE_FRACTION;
  const zone =
    ZONES.find((candidate) => sumValues(selectShares((cell) => cell.zone === candidate)) > zoneThreshold) ?? null;

  return {
    parts: named.map(({ part }) => part),
    mainParts: zone === null && main.length < named.length ? main.map(({ part }) => part) : [],
    zone,
  };
}

/** Summarizes the municipalities that reported a rarity. So few records support no main part or zone. */
export function summarizePoints(municipalities: readonly LocatedMunicipality[]): RangeSummary {
  return {
    parts: COUNTRY_PARTS.filter((part) => municipalities.some((municipality) => municipality.part === part)),
    mainParts: [],
    zone: null,
  };
}
