const PLUMAGES = ['adult', 'male', 'female', 'summer', 'winter', 'juvenile'] as const;
export type Plumage = (typeof PLUMAGES)[number];

/** Reads the plumage from an illustration key, which is `<species id>-<plumage>`. */
export function getPlumage(illustrationKey: string): Plumage {
  return PLUMAGES.find((plumage) => illustrationKey.endsWith(`-${plumage}`)) ?? 'adult';
}
