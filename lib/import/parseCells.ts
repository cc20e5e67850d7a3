const PLACEHOLDER_PATTERN = /^([-–—?]+|n\/?a|#n\/a|null|none|nan|okän[dt]|unknown|saknas)$/i;
const TRUE_PATTERN = /^(true|sant|ja|j|yes|y|x|1|✓|✔)$/i;
const FALSE_PATTERN = /^(false|falskt|nej|n|no|0|-)?$/i;
const UNKNOWN_COUNT_PATTERN = /^(x|noterad|noterat|noted|present)$/i;

/** Replaces a spreadsheet's marker for a missing value with the empty string. */
export function clearPlaceholder(text: string): string {
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function isTrue(text: string): boolean {
  return TRUE_PATTERN.test(text);
}

export function isFalse(text: string): boolean {
  return FALSE_PATTERN.test(text);
}

/** Returns null for an unknown count and NaN for text that is no whole number. */
export function parseCountCell(text: string): number | null {
  if (!clearPlaceholder(text) || UNKNOWN_COUNT_PATTERN.test(text)) return null;
  const digits = text
    .replace(/\s/g, '')
    .replace(/^(ca\.?|cirka|~|\+|')|(ex|st|ind)\.?$/gi, '')
    .replace(/[.,]0{1,2}$/, '');
  // A count is whole, so a mark before three digits separates thousands.
  return /^(\d+|[1-9]\d{0,2}([.,'’]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

/** Parses a number with either decimal mark and optional digit grouping; NaN when it is none. */
export function parseDecimal(text: string): number {
  const compactText = text.replace(/[\s'’]/g, '').replace('\u2212', '-');
  const grouped = /^(\d{1,3}([.,])\d{3}(?:\2\d{3})+)(?:[.,](\d+))?$/.exec(compactText);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  return /^[-+]?\d*[.,]?\d+(e[-+]?\d+)?$/i.test(compactText) ? Number(compactText.replace(',', '.')) : NaN;
}
