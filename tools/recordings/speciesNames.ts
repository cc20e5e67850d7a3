import type { Species } from '../../lib/catalog/types';

export type NamedSpecies = Pick<Species, 'id' | 'scientificName'>;

/**
 * Archive names that differ from the catalogue's. The catalogue's former names are not used, because they include
 * lumped and split taxa whose voices differ.
 */
const CATALOG_NAME_BY_ARCHIVE_NAME = new Map([
  ['Accipiter gentilis', 'Astur gentilis'],
  ['Bubulcus ibis', 'Ardea ibis'],
  ['Charadrius morinellus', 'Eudromias morinellus'],
  ['Corvus cornix', 'Corvus corone'],
  ['Nannus troglodytes', 'Troglodytes troglodytes'],
  ['Schoeniclus rusticus', 'Emberiza rustica'],
  ['Schoeniclus schoeniclus', 'Emberiza schoeniclus'],
  ['Sylvia curruca', 'Curruca curruca'],
]);

/** In the archives this name is the Carrion Crow. Sweden's kråka is the Hooded Crow, `Corvus cornix` there. */
export const CARRION_CROW_NAME = 'Corvus corone';

export function findSpeciesId(archiveName: string, catalog: readonly NamedSpecies[]): string | undefined {
  if (archiveName === CARRION_CROW_NAME) return undefined;
  const catalogName = CATALOG_NAME_BY_ARCHIVE_NAME.get(archiveName) ?? archiveName;
  return catalog.find((species) => species.scientificName === catalogName)?.id;
}
