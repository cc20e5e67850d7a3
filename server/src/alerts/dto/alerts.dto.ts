import { z } from 'zod';
import {
  createBoundedArraySchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../common/field-schemas.js';

export const MAX_ALERT_RADIUS_KM = 100;

const alertIdSchema = z.string().regex(/^\d{1,18}$/);

export const alertSettingsSchema = z
  .object({
    enabled: z.boolean(),
    level: z.enum(['rare', 'unusual_and_rare']).meta({ id: 'AlertLevel' }),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    radiusKm: z.int().min(10).max(MAX_ALERT_RADIUS_KM),
    pushToken: z
      .string()
      .regex(/^[ -~]{1,1024}$/)
      .nullable()
      .describe('Belongs to the calling session. The other fields belong to the account.'),
  })
  .meta({ id: 'AlertSettings' });

export const alertSettingsUpdateSchema = alertSettingsSchema
  .extend({ language: languageSchema.optional() })
  .refine(({ homeLat, homeLng }) => (homeLat === null) === (homeLng === null), 'homeLat and homeLng must both be set')
  .refine(({ enabled, homeLat }) => !enabled || homeLat !== null, 'enabled requires homeLat and homeLng')
  .meta({ id: 'AlertSettingsUpdate' });

const alertEventSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    sightingId: z.string(),
    speciesId: z.string(),
    lat: z.number(),
    lng: z.number(),
    observedOn: z.iso.date(),
    placeName: z.string(),
    sentAt: z.iso.datetime(),
    read: z.boolean(),
  })
  .meta({ id: 'AlertEvent' });

export const alertsQuerySchema = z.object({ cursor: alertIdSchema.optional() });

export const alertPageSchema = z
  .object({ alerts: z.array(alertEventSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AlertPage' });

export const markReadRequestSchema = z
  .object({ ids: createBoundedArraySchema(alertIdSchema, 1000) })
  .meta({ id: 'MarkReadRequest' });

export type AlertSettingsDto = z.infer<typeof alertSettingsSchema>;
export type AlertSettingsUpdate = z.infer<typeof alertSettingsUpdateSchema>;
export type AlertEventDto = z.infer<typeof alertEventSchema>;
export type AlertsQuery = z.infer<typeof alertsQuerySchema>;
export type AlertPage = z.infer<typeof alertPageSchema>;
export type MarkReadRequest = z.infer<typeof markReadRequestSchema>;
