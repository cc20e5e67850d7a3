import type { Species } from '@/lib/catalog/types';

import { createNameKey } from './nameKey';
import type { TaxonIndex } from './taxonIndex';
import type { SkipReason } from './types';

export interface TaxonReference {
  speciesId?: string;
  taxonId?: string;
  commonName: string;
  scientificName?: string;
}

/** One id is a match, and several are ambiguous. */
export type SpeciesMatch = { speciesIds: readonly string[] } | { reason: SkipReason };
export type SpeciesMatcher = (reference: TaxonReference) => SpeciesMatch;

const HYBRID_PATTERN = /\s[x×]\s|×|hybrid|korsning/i;
const UNIDENTIFIED_PATTERN = /(^|\s)spp?(\.|\s|\)|$)|^ob\.?\s|obest/i;
const UNCERTAIN_PATTERN = /\?|(^|[\s(])(cf\.?|osäker|trolig|möjlig|probable|possible)([\s)]|$)/i;
const DOMESTIC_PATTERN = /domestic type/i;

function addEntry(index: Map<string, string[]>, key: string, speciesId: string): void {
  const speciesIds = index.get(key) ?? [];
  if (!speciesIds.includes(speciesId)) index.set(key, [...speciesIds, speciesId]);
}

function buildIndexes(catalog: readonly Species[], taxonIndex: TaxonIndex) {
  const currentNames = new Map<string, string[]>();
  const otherNames = new Map<string, string[]>();
  const taxonIds = new Map<string, string[]>();
  for (const { id, swedishName, englishName, scientificName, formerNames, externalTaxonId } of catalog) {
    for (const name of [swedishName, englishName, scientificName]) addEntry(currentNames, createNameKey(name), id);
    for (const name of formerNames) addEntry(otherNames, createNameKey(name), id);
    if (externalTaxonId !== null) addEntry(taxonIds, String(externalTaxonId), id);
  }
  for (const entry of taxonIndex.entries) {
    for (const name of entry.names) addEntry(otherNames, createNameKey(name), entry.speciesId);
    for (const taxonId of entry.taxonIds) addEntry(taxonIds, String(taxonId), entry.speciesId);
  }
  // A current name takes precedence over the same name in another species' history.
  return { names: new Map([...otherNames, ...currentNames]), taxonIds };
}

function detectExclusion(name: string): SkipReason | null {
  if (HYBRID_PATTERN.test(name)) return 'hybrid';
  if (UNIDENTIFIED_PATTERN.test(name)) return 'unidentified';
  if (DOMESTIC_PATTERN.test(name)) return 'domestic';
  return UNCERTAIN_PATTERN.test(name) ? 'uncertain' : null;
}

export function createSpeciesMatcher(catalog: readonly Species[], taxonIndex: TaxonIndex): SpeciesMatcher {
  const { names, taxonIds } = buildIndexes(catalog, taxonIndex);
  const catalogIds = new Set(catalog.map((species) => species.id));
  const higherTaxa = new Set(taxonIndex.higherTaxa.map(createNameKey));
  const findExactName = (name: string) => names.get(createNameKey(name));

  /** Also matches a name followed by a subspecies, an author or a remark. */
  function findName(name: string): readonly string[] | undefined {
    const exactMatch = findExactName(name);
    if (exactMatch || !name) return exactMatch;

    const [baseName = '', qualifier = ''] = name.split(/[([,]|\s[-–]\s/);
    const baseMatch = findExactName(baseName);
    const qualifierMatch = findExactName(qualifier.replace(/[)\]]/, ''));
    // "talgoxe, blåmes" names two species, whereas "talgoxe (Parus major)" names one.
    if (baseMatch && qualifierMatch) return [...new Set([...baseMatch, ...qualifierMatch])];
    if (baseMatch) return baseMatch;

    const [genus = '', epithet = '', subspecies = ''] = baseName.replace(/\s(ssp|subsp)\.?\s/i, ' ').split(/\s+/);
    if (!higherTaxa.has(createNameKey(genus)) || subspecies.startsWith('/')) return undefined;
    const speciesMatch = findExactName(genus + epithet);
    // A former subspecies can be a species today, as Anser fabalis serrirostris is.
    return speciesMatch && (findExactName(genus + subspecies) ?? speciesMatch);
  }

  function explainMismatch({ taxonId, commonName, scientificName = '' }: TaxonReference): SkipReason {
    if (!commonName && !scientificName && !taxonId) return 'missingSpecies';
    if (`${commonName}${scientificName}`.includes('/')) return 'unidentified';
    const [genus = '', epithet] = (scientificName || commonName).split(/\s+/);
    if (higherTaxa.has(createNameKey(genus))) return epithet ? 'notInGuide' : 'unidentified';
    return taxonId && scientificName ? 'notBird' : 'unknownSpecies';
  }

  function matchReference(reference: TaxonReference): SpeciesMatch {
    const { speciesId = '', taxonId = '', commonName, scientificName = '' } = reference;
    if (catalogIds.has(speciesId)) return { speciesIds: [speciesId] };

    const exclusion = findExactName(commonName) ? null : detectExclusion(commonName);
    const reason = exclusion ?? (findExactName(scientificName) ? null : detectExclusion(scientificName));
    if (reason) return { reason };

    const idMatch = taxonIds.get(taxonId.replace('urn:lsid:dyntaxa.se:Taxon:', ''));
    if (idMatch?.length === 1) return { speciesIds: idMatch };

    const commonMatch = findName(commonName);
    // After a split the old binomial stays with one successor, so it cannot settle an ambiguous id or name.
    if (idMatch) return { speciesIds: commonMatch ?? idMatch };

    // eBird and Artportalen name a species pair with a slash in one name and not always in the other.
    const isSpeciesPair = !commonMatch && commonName.includes('/');
    const scientificMatch = isSpeciesPair ? undefined : findName(scientificName);
    const speciesIds = [...new Set([...(commonMatch ?? []), ...(scientificMatch ?? [])])];
    return speciesIds.length > 0 ? { speciesIds } : { reason: explainMismatch(reference) };
  }

  // A history repeats a few hundred names thousands of times.
  const matchesByKey = new Map<string, SpeciesMatch>();
  return (reference) => {
    const key = [reference.speciesId, reference.taxonId, reference.commonName, reference.scientificName].join('\0');
    const match = matchesByKey.get(key) ?? matchReference(reference);
    matchesByKey.set(key, match);
    return match;
  };
}
