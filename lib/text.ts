export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns `text` trimmed, in NFC and in lower case: the form in which names compare equal. */
export function normalizeName(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** Returns the lower-case words of `text` in NFC, separated by single spaces and without punctuation. */
export function normalizeWords(text: string): string {
  return normalizeName(text)
    .replace(/['’]/g, '')
    .replace(/[\s\-–.,;:()/|]+/g, ' ')
    .trim();
}

/** Like `normalizeWords`, and also removes diacritics, so that "rodhake" equals "RÖDHAKE". */
export function foldText(text: string): string {
  return normalizeWords(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns a key whose code-unit order is Swedish alphabetical order, in which å, ä and ö follow z. */
function getSwedishSortKey(text: string): string {
  return foldText(normalizeName(text).replace(/å/g, 'z{').replace(/ä/g, 'z}').replace(/ö/g, 'z~'));
}

export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes NUL and unpaired surrogates, which neither SQLite nor PostgreSQL stores as text. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

/** Sorts in Swedish alphabetical order, whatever the device locale. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSwedishSortKey(getName(item)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
