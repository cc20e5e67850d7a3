/** Taxon ids and names that identify a species in other services, beyond those in the catalogue. */
export interface TaxonIndexEntry {
  speciesId: string;
  taxonIds: number[];
  names: string[];
}

export interface TaxonIndex {
  entries: TaxonIndexEntry[];
  /** Scientific names of bird genera, families and orders. */
  higherTaxa: string[];
}
