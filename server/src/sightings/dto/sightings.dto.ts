import { z } from 'zod';
import { createNumericTextSchema, latitudeSchema, longitudeSchema } from '../../common/field-schemas.js';

export const MAX_FEED_DAY_COUNT = 30;

export const sightingsQuerySchema = z.object({
  lat: createNumericTextSchema(latitudeSchema),
  lng: createNumericTextSchema(longitudeSchema),
  radiusKm: createNumericTextSchema(z.number().min(0.001).max(100)),
  days: createNumericTextSchema(z.int().min(1).max(MAX_FEED_DAY_COUNT))
    .optional()
    .describe('Number of calendar days in Sweden, today included. Defaults to 7.'),
});

export const nearbySightingSchema = z
  .object({
    sightingId: z.string(),
    speciesId: z.string(),
    observedOn: z.iso.date(),
    lat: z.number(),
    lng: z.number(),
    placeName: z.string(),
    count: z.int().nullable(),
  })
  .meta({ id: 'NearbySighting' });

export type SightingsQuery = z.infer<typeof sightingsQuerySchema>;
export type NearbySighting = z.infer<typeof nearbySightingSchema>;
