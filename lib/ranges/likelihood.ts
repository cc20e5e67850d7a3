/** The format of `assets/catalog/likelihood.json` and `server/data/likelihood.json`. */
export interface LikelihoodTable {
  speciesIds: string[];
  /**
   * Twelve rows, January first, by two-digit county code or `SE`. A row is a comma-separated list in the order of
   * `speciesIds`: the species' reports per 100,000 bird reports, with an empty field for zero.
   */
  rowsByArea: Record<string, string[]>;
}

export const NATIONAL_AREA_CODE = 'SE';
export const LIKELIHOOD_SCALE = 100_000;

/** One report in 2,000. */
const LIKELY_THRESHOLD = 0.0005;

/**
 * Returns each species' share (0 to 1) of the bird reports in a county and month (1 to 12). Species with a share of
 * zero are omitted. A `countyCode` that is null or unknown selects all of Sweden.
 */
export function getLikelihoods(
  table: LikelihoodTable,
  countyCode: string | null,
  month: number,
): ReadonlyMap<string, number> {
  const rows = table.rowsByArea[countyCode ?? NATIONAL_AREA_CODE] ?? table.rowsByArea[NATIONAL_AREA_CODE];
  const row = rows?.[month - 1];
  if (row === undefined) throw new RangeError(`month must be an integer from 1 to 12, received ${month}`);

  const fields = row.split(',');
  const likelihoods = new Map<string, number>();
  table.speciesIds.forEach((speciesId, index) => {
    if (fields[index]) likelihoods.set(speciesId, Number(fields[index]) / LIKELIHOOD_SCALE);
  });
  return likelihoods;
}

/** Tells whether a value of `getLikelihoods` passes the "Likely here now" filter. */
export function isLikely(likelihood: number | undefined): boolean {
  return likelihood !== undefined && likelihood >= LIKELY_THRESHOLD;
}
