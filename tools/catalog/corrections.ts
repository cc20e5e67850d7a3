import type { SpeciesStatus } from '@/lib/catalog/types';

/** Our additions to the published tables. Every record is keyed by the species' current scientific name. */

export const SWEDISH_NAME_CORRECTIONS: Readonly<Record<string, string>> = {
  'Chloris ambigua': 'svarthuvad grönfink',
};

/** The crow that lives in Sweden is the hooded form. */
export const ENGLISH_NAME_CORRECTIONS: Readonly<Record<string, string>> = {
  'Corvus corone': 'Hooded Crow',
};

export const STATUS_CORRECTIONS: Readonly<Record<string, SpeciesStatus>> = {
  'Falco vespertinus': 'scarce_visitor',
};

export const ADDITIONAL_SENSITIVE_GRID_KM: Readonly<Record<string, number>> = {
  'Remiz pendulinus': 5,
};

/** Lumped taxa and everyday names that the alias table lacks. */
export const ADDITIONAL_FORMER_NAMES: Readonly<Record<string, readonly string[]>> = {
  'Corvus corone': ['gråkråka', 'svartkråka', 'Carrion Crow', 'Corvus cornix'],
  'Acanthis flammea': ['snösiska', 'brunsiska', 'Common Redpoll', 'Arctic Redpoll', 'Lesser Redpoll'],
  'Anas crecca': ['amerikansk kricka', 'Anas carolinensis'],
  'Anser fabalis': ['sädgås', 'Bean Goose'],
  'Anser serrirostris': ['sädgås', 'Bean Goose'],
  'Columba livia': ['stadsduva'],
  'Calcarius lapponicus': ['Lapland Bunting'],
  'Eremophila alpestris': ['Shore Lark'],
  'Panurus biarmicus': ['Bearded Tit'],
  'Podiceps auritus': ['Slavonian Grebe'],
};

/** Dyntaxa ids that cover more than one species of the list: the former sädgås and rostgumpsvala, and a flycatcher genus pair. */
export const AMBIGUOUS_TAXON_IDS: ReadonlySet<number> = new Set([100009, 205748, 6006020]);

/** The current species of each lumped species name. */
export const LUMPED_SCIENTIFIC_NAMES: Readonly<Record<string, string>> = {
  'Acanthis cabaret': 'Acanthis flammea',
  'Acanthis hornemanni': 'Acanthis flammea',
  'Anas carolinensis': 'Anas crecca',
  'Corvus cornix': 'Corvus corone',
};
