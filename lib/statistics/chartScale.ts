/** Returns a round, even maximum for an axis that must reach `maxValue`, so that its midpoint is an integer. */
export function getAxisMaximum(maxValue: number): number {
  const halfValue = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(halfValue));
  const halfMaximum = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10]
    .map((factor) => factor * magnitude)
    .find((candidate) => candidate >= halfValue && Number.isInteger(candidate));
  return 2 * (halfMaximum ?? halfValue);
}

/** Keeps evenly spaced `labels`, at most `maxCount` and always the last, so that they never overlap. */
export function thinLabels<Label>(labels: readonly Label[], maxCount: number): Label[] {
  const step = Math.ceil(labels.length / Math.max(1, maxCount));
  return labels.filter((_, index) => (labels.length - 1 - index) % step === 0);
}
