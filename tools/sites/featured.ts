import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { GazetteerRow, Reference, SiteRow } from './reference';

const featuredEntrySchema = z.strictObject({
  name: z.string().min(1),
  /** Identifies the reference row that supplies the coordinates and the municipality. */
  source: z.strictObject({
    name: z.string(),
    type: z.string(),
    municipality: z.string(),
    geonameId: z.number().optional(),
  }),
  swedishDescription: z.string().min(1),
  description: z.string().min(1),
});

export type FeaturedEntry = z.infer<typeof featuredEntrySchema>;

export function readFeaturedEntries(featuredDirectory: string): FeaturedEntry[] {
  return readdirSync(featuredDirectory)
    .sort()
    .flatMap((fileName) =>
      z.array(featuredEntrySchema).parse(JSON.parse(readFileSync(join(featuredDirectory, fileName), 'utf8'))),
    );
}

export function findSourceRow({ name, source }: FeaturedEntry, reference: Reference): SiteRow | GazetteerRow {
  const rows = [...reference.siteRows, ...reference.gazetteerRows].filter(
    (row) =>
      row.name === source.name &&
      row.type === source.type &&
      row.municipality === source.municipality &&
      (source.geonameId === undefined || ('geoname_id' in row && row.geoname_id === source.geonameId)),
  );
  const [row] = rows;
  if (!row || rows.length > 1) {
    throw new Error(`Source ${JSON.stringify(source)} of "${name}" matches ${rows.length} rows; expected 1`);
  }
  return row;
}
