import { ADDITIONAL_FORMER_NAMES } from './corrections';
import type { AliasRow, SpeciesRow } from './referenceTables';

/** Matches descriptive labels such as "sädgås, rasen rossicus", which nobody types as a name. */
const RANK_LABEL_PATTERN = /, (rasen|underarte)/;

/** Names that differ only in case, spaces, hyphens or apostrophes have the same key. */
function createComparisonKey(name: string): string {
  return name.toLowerCase().replace(/[\s'’´-]/g, '');
}

function formatAlias({ alias, language }: AliasRow): string {
  return language === 'sv' ? alias.toLowerCase() : alias;
}

/** Lists the other names of `row`, without spelling variants and without any name in `allRows` that is current. */
export function createFormerNameLister(
  allRows: readonly SpeciesRow[],
  aliases: readonly AliasRow[],
): (row: SpeciesRow) => string[] {
  const currentKeys = new Set(
    allRows.flatMap((row) => [row.swedish_name, row.english_name, row.scientific_name].map(createComparisonKey)),
  );

  return (row) => {
    const aliasNames = aliases
      .filter((alias) => alias.scientific_name === row.scientific_name)
      .filter((alias) => alias.is_current_name_of_other_species === '0' && !RANK_LABEL_PATTERN.test(alias.alias))
      .map(formatAlias);
    const namesByKey = new Map<string, string>();
    for (const name of [
      ...(ADDITIONAL_FORMER_NAMES[row.scientific_name] ?? []),
      ...aliasNames,
      row.ebird_english_name,
    ]) {
      const key = createComparisonKey(name);
      if (key && !currentKeys.has(key) && !namesByKey.has(key)) {
        namesByKey.set(key, name.replace(/['´]/g, '’'));
      }
    }
    return [...namesByKey.values()];
  };
}
