import { groupItems } from '../collections';
import { sortByName } from '../text';
import type { RecordingCredit } from './types';

/** Lists each recordist once under each licence that they use, in alphabetical order. */
export function listRecordistsByLicense(
  credits: readonly RecordingCredit[],
): { license: string; recordists: string[] }[] {
  const groups = Array.from(
    groupItems(credits, ({ license }) => license),
    ([license, licenseCredits]) => ({
      license,
      recordists: sortByName([...new Set(licenseCredits.map(({ recordist }) => recordist))], (recordist) => recordist),
    }),
  );
  return sortByName(groups, ({ license }) => license);
}
