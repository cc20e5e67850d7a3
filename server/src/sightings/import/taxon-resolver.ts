import type { Catalog, Species } from '../../catalog/catalog.js';
import { readDataFile } from '../../common/server-files.js';
import type { Occurrence } from './read-occurrences.js';

interface TaxonAliases {
  /** Species id by Dyntaxa id, subspecies included. */
  taxonIds: Record<string, string>;
  /** Species id by former or subspecies name in lower case. */
  scientificNames: Record<string, string>;
}

// A bare number is not accepted, because other checklists number their taxa too.
const DYNTAXA_URN = /^urn:lsid:dyntaxa\.se:Taxon:(\d+)$/i;

/** Maps a species, subspecies or former name to a species of the catalogue. */
export class TaxonResolver {
  private readonly speciesIdsByTaxonId: Map<string, string>;
  private readonly speciesIdsByName: Map<string, string>;

  constructor(private readonly catalog: Catalog) {
    const aliases = readDataFile<TaxonAliases>('taxon-aliases.json');
    this.speciesIdsByTaxonId = new Map(Object.entries(aliases.taxonIds));
    this.speciesIdsByName = new Map(Object.entries(aliases.scientificNames));
    for (const { id, externalTaxonId, scientificName } of catalog.species) {
      if (externalTaxonId !== null) this.speciesIdsByTaxonId.set(String(externalTaxonId), id);
      this.speciesIdsByName.set(scientificName.toLowerCase(), id);
    }
  }

  findSpecies({ taxonID, scientificName }: Pick<Occurrence, 'taxonID' | 'scientificName'>): Species | undefined {
    const words = scientificName.toLowerCase().split(/\s+/);
    // The first two words name the species, whether a subspecies or an author follows.
    const speciesId =
      this.speciesIdsByTaxonId.get(DYNTAXA_URN.exec(taxonID)?.[1] ?? '') ??
      this.speciesIdsByName.get(words.slice(0, 3).join(' ')) ??
      this.speciesIdsByName.get(words.slice(0, 2).join(' '));
    return speciesId === undefined ? undefined : this.catalog.findSpecies(speciesId);
  }
}
