import { foldText } from '../../lib/text';
import type { SiteRow } from './reference';

export interface NameCorrection {
  referenceName: string;
  municipality: string;
  name: string;
}

/** Property numbers, stages, extensions, sub-areas and lists: the names of legal decisions, not of destinations. */
const REGISTER_NAME_PATTERN =
  /[\d(/,:&]|\p{Lu}{2}| I$| o |\S- \p{Lu}|utvidgning|domänreservat|Domänreservat|havsområde|^Område /u;

export function isRegisterName(name: string): boolean {
  return REGISTER_NAME_PATTERN.test(name);
}

function tidyName(name: string): string {
  return name
    .replace(/^(Naturreservatet|Naturvårdsområdet) /, '')
    .replace(' Naturreservat', ' naturreservat')
    .replaceAll(' - ', '-');
}

export function correctNames(rows: SiteRow[], corrections: NameCorrection[]): SiteRow[] {
  const isMatch = (row: SiteRow, correction: NameCorrection) =>
    row.name === correction.referenceName && row.municipality === correction.municipality;
  const unusedCorrection = corrections.find((correction) => !rows.some((row) => isMatch(row, correction)));
  if (unusedCorrection) throw new Error(`Name correction ${JSON.stringify(unusedCorrection)} matches no reference row`);

  return rows.flatMap((row) => {
    const correction = corrections.find((candidate) => isMatch(row, candidate));
    // A lookout tower is a birding site only where a correction names it as one.
    if (row.type === 'observation_tower' && !correction) return [];
    return { ...row, name: correction?.name ?? tidyName(row.name) };
  });
}

export function createSlug(name: string): string {
  return foldText(name)
    .replaceAll('đ', 'd')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** Returns a key that is equal for "Getterön" and "Getteröns naturreservat". */
export function getNameKey(name: string): string {
  return createSlug(name)
    .replace(/-(naturreservat|naturvardsomrade|nationalpark)$/, '')
    .replace(/s$/, '');
}
