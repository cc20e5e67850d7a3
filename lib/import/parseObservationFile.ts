import speciesCatalog from '@/assets/catalog/species.json';
import taxonIndex from '@/assets/catalog/taxon-index.json';
import type { Species } from '@/lib/catalog/types';

import { convertSheets } from './convertSheets';
import { readSheets } from './readSheets';
import { createSpeciesMatcher } from './speciesMatcher';
import type { ParsedObservationFile, ParseOptions } from './types';

/** Replaces an absent `options.today`, so that the result never depends on the clock. */
const DEFAULT_LATEST_DATE = '2049-12-31';

/**
 * Reads an Artportalen, eBird or Blåhake export, a spreadsheet or a list of species names.
 * Rejects with an `ImportError` when the file as a whole cannot be read.
 *
 * This module loads the taxon index and the file libraries, so only the import route may depend on it.
 */
export async function parseObservationFile(
  bytes: Uint8Array,
  fileName: string,
  options: ParseOptions = {},
): Promise<ParsedObservationFile> {
  const sheets = await readSheets(bytes, fileName);
  const matchSpecies = createSpeciesMatcher(speciesCatalog as Species[], taxonIndex);
  return convertSheets(sheets, matchSpecies, { ...options, today: options.today ?? DEFAULT_LATEST_DATE });
}
