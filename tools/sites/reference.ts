import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const locationSchema = z.object({
  name: z.string().min(1),
  municipality: z.string().min(1),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

const siteRowSchema = locationSchema.extend({
  type: z.enum([
    'national_park',
    'nature_reserve',
    'nature_conservation_area',
    'ramsar_site',
    'bird_sanctuary',
    'bird_observatory',
    'bird_tower',
    'bird_hide',
    'observation_tower',
  ]),
});

const gazetteerRowSchema = locationSchema.extend({ type: z.string(), geoname_id: z.coerce.number() });

export type SiteRow = z.infer<typeof siteRowSchema>;
export type GazetteerRow = z.infer<typeof gazetteerRowSchema>;

export interface Reference {
  siteRows: SiteRow[];
  gazetteerRows: GazetteerRow[];
}

function readTable<Row>(path: string, rowSchema: z.ZodType<Row>): Row[] {
  return z.array(rowSchema).parse(parse(readFileSync(path), { columns: true, delimiter: '\t', quote: false }));
}

export function readReference(referenceDirectory: string): Reference {
  return {
    siteRows: readTable(join(referenceDirectory, 'geography/sites.tsv'), siteRowSchema),
    gazetteerRows: readTable(join(referenceDirectory, 'geography/gazetteer.tsv'), gazetteerRowSchema),
  };
}
