/** Names that differ only in case, diacritics, spacing or punctuation have the same key. */
export function createNameKey(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u2015\s'‘’´`"“”.,_-]/g, '');
}
