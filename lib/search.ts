import { foldText, normalizeWords } from './text';

export interface SearchEntry<Item> {
  item: Item;
  /** The displayed name with its diacritics. */
  primaryName: string;
  /** Every name without diacritics, as `|first name|second name|`, so that one `includes` call tests them all. */
  foldedNames: string;
  /** A weaker description of the item, such as its family or municipality, without diacritics. */
  foldedGroup: string;
}

const RANK = { exact: 0, primaryPrefix: 1, prefix: 2, wordPrefix: 3, primarySubstring: 4, substring: 5, group: 6 };
const RANK_COUNT = Object.keys(RANK).length;

/** The first of `names` is the one that the user sees. */
export function createSearchEntry<Item>(item: Item, names: readonly string[], group: string): SearchEntry<Item> {
  return {
    item,
    primaryName: normalizeWords(names[0] ?? ''),
    foldedNames: `|${names.map(foldText).join('|')}|`,
    foldedGroup: foldText(group),
  };
}

function hasWordPrefixes(foldedNames: string, words: readonly string[]): boolean {
  return foldedNames
    .split('|')
    .some((name) => words.every((word) => name.startsWith(word) || name.includes(` ${word}`)));
}

/**
 * Returns the items that match `query`: exact names first, then prefixes, word prefixes, substrings and groups. A prefix
 * or substring of the displayed name ranks above one of another name. Items of one rank keep the order of `entries`.
 */
export function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return entries.map((entry) => entry.item);

  const typedQuery = normalizeWords(query);
  const words = foldedQuery.split(' ');
  const firstWord = words[0] ?? '';
  const [exactPattern, prefixPattern, wordPattern] = [`|${foldedQuery}|`, `|${foldedQuery}`, ` ${foldedQuery}`];

  function getRank({ primaryName, foldedNames, foldedGroup }: SearchEntry<Item>): number | null {
    if (foldedNames.includes(firstWord)) {
      if (foldedNames.includes(exactPattern)) return RANK.exact;
      if (primaryName.startsWith(typedQuery)) return RANK.primaryPrefix;
      if (foldedNames.includes(prefixPattern)) return RANK.prefix;
      if (words.length === 1 ? foldedNames.includes(wordPattern) : hasWordPrefixes(foldedNames, words)) {
        return RANK.wordPrefix;
      }
      if (primaryName.includes(typedQuery)) return RANK.primarySubstring;
      if (foldedNames.includes(foldedQuery)) return RANK.substring;
    }
    return foldedGroup.includes(foldedQuery) ? RANK.group : null;
  }

  const itemsByRank = Array.from({ length: RANK_COUNT }, (): Item[] => []);
  for (const entry of entries) {
    const rank = getRank(entry);
    if (rank !== null) itemsByRank[rank]?.push(entry.item);
  }
  return itemsByRank.flat();
}
