import { z } from 'zod';
import { createTextSchema } from '../../common/field-schemas.js';

export const placesQuerySchema = z.object({ q: createTextSchema(100).min(1) });

export const placeResultSchema = z
  .object({ name: z.string(), municipality: z.string(), lat: z.number(), lng: z.number() })
  .meta({ id: 'Place' });

export type PlacesQuery = z.infer<typeof placesQuerySchema>;
export type PlaceResult = z.infer<typeof placeResultSchema>;
