import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const optionalNumber = z.union([z.literal('').transform(() => null), z.coerce.number<string>()]);
const redListStatus = z.enum(['RE', 'CR', 'EN', 'VU', 'NT', 'DD', 'LC', 'NA', 'NE', '']);

const speciesRowSchema = z.object({
  scientific_name: z.string().min(1),
  swedish_name: z.string().min(1),
  english_name: z.string().min(1),
  order_scientific: z.string().min(1),
  order_swedish: z.string().min(1),
  family_scientific: z.string().min(1),
  family_swedish: z.string().min(1),
  category: z.enum(['A', 'B', 'C', 'D', 'E']),
  status_code: z.enum(['H', 'h', 'F', 'T', 'R', '']),
  rarity_record_count: optionalNumber,
  rarity_review_end_year: optionalNumber,
  dyntaxa_id: optionalNumber,
  dyntaxa_id_alternative: optionalNumber,
  avilist_sequence: optionalNumber,
  ebird_english_name: z.string(),
  red_list_2025: redListStatus,
  red_list_2020: redListStatus,
  sensitive_grid_km: optionalNumber,
  report_count_2016_2025: optionalNumber,
  municipality_count_2016_2025: optionalNumber,
  survey_route_count_2016_2025: optionalNumber,
  body_length_cm: optionalNumber,
});
export type SpeciesRow = z.infer<typeof speciesRowSchema>;

const aliasRowSchema = z.object({
  scientific_name: z.string(),
  alias: z.string(),
  language: z.enum(['sv', 'en', 'scientific']),
  is_current_name_of_other_species: z.enum(['0', '1']),
});
export type AliasRow = z.infer<typeof aliasRowSchema>;

const subspeciesRowSchema = z.object({
  species: z.string(),
  scientific_name: z.string(),
  dyntaxa_id_2022: optionalNumber,
});
export type SubspeciesRow = z.infer<typeof subspeciesRowSchema>;

const dyntaxaRowSchema = z.object({
  dyntaxa_id: z.coerce.number(),
  parent_id: optionalNumber,
  rank: z.string(),
  scientific_name: z.string(),
});
export type DyntaxaRow = z.infer<typeof dyntaxaRowSchema>;

export interface TaxonomyTables {
  species: SpeciesRow[];
  aliases: AliasRow[];
  subspecies: SubspeciesRow[];
  dyntaxa: DyntaxaRow[];
}

/** Reads an unquoted tab-separated table with a header row. */
export function readTable<Row>(referenceDirectory: string, relativePath: string, rowSchema: z.ZodType<Row>): Row[] {
  // The list has names in decomposed Unicode, such as snögås.
  const content = readFileSync(path.join(referenceDirectory, relativePath), 'utf8').normalize('NFC');
  return z.array(rowSchema).parse(parse(content, { columns: true, delimiter: '\t', quote: false }));
}

export function readTaxonomyTables(referenceDirectory: string): TaxonomyTables {
  return {
    species: readTable(referenceDirectory, 'species/species.tsv', speciesRowSchema),
    aliases: readTable(referenceDirectory, 'species/species_aliases.tsv', aliasRowSchema),
    subspecies: readTable(referenceDirectory, 'species/subspecies.tsv', subspeciesRowSchema),
    dyntaxa: readTable(referenceDirectory, 'species/dyntaxa_birds_2022.tsv', dyntaxaRowSchema),
  };
}

/** Resolves the first command-line argument against the directory in which npm was started. */
export function getReferenceDirectoryArgument(scriptName: string): string {
  const argument = process.argv[2];
  if (!argument) {
    console.error(`Usage: npm --prefix tools run ${scriptName} -- <reference directory>`);
    process.exit(2);
  }
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
