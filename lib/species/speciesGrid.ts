import type { Species } from '../catalog/types';

/** One line of the species list. A `family` line is a header, and holds the family's first species. */
export interface GridLine {
  key: string;
  kind: 'family' | 'species';
  species: [Species, ...Species[]];
}

/** Splits `allSpecies` into lines of `columnCount`. With `hasFamilyHeaders`, each family starts with a header line. */
export function buildGridLines(
  allSpecies: readonly Species[],
  columnCount: number,
  hasFamilyHeaders: boolean,
): GridLine[] {
  const lines: GridLine[] = [];
  for (const species of allSpecies) {
    if (hasFamilyHeaders && lines.at(-1)?.species[0].family !== species.family) {
      lines.push({ key: `family-${species.id}`, kind: 'family', species: [species] });
    }
    const lastLine = lines.at(-1);
    if (lastLine?.kind === 'species' && lastLine.species.length < columnCount) lastLine.species.push(species);
    else lines.push({ key: species.id, kind: 'species', species: [species] });
  }
  return lines;
}
