export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateToCodePoints(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** PostgreSQL's text type holds neither NUL nor a lone surrogate. */
export function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}
