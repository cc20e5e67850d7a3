import { z } from 'zod';
import {
  createBoundedArraySchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../common/field-schemas.js';

export const MAX_ALERT_RADIUS_KM = 100;

const alertIdSchema = z.string().regex(/^\d{1,18}$/);

const pushTokenSchema = z
  .string()
  .regex(/^[ -~]{1,1024}$/)
  .nullable();

/** The languages of the session's push messages. Both are Swedish until set, and an omitted one stays as it is. */
const pushLanguageFields = { language: languageSchema.optional(), speciesNameLanguage: languageSchema.optional() };

export const pushRegistrationSchema = z
  .object({ pushToken: pushTokenSchema, ...pushLanguageFields })
  .meta({ id: 'PushRegistration' });

export const alertSettingsSchema = z
  .object({
    enabled: z.boolean(),
    level: z.enum(['rare', 'unusual_and_rare']).meta({ id: 'AlertLevel' }),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    radiusKm: z.int().min(10).max(MAX_ALERT_RADIUS_KM),
    pushToken: pushTokenSchema.describe('Belongs to the calling session. The other fields belong to the account.'),
  })
  .meta({ id: 'AlertSettings' });

export const alertSettingsUpdateSchema = alertSettingsSchema
  .extend(pushLanguageFields)
  .refine(({ homeLat, homeLng }) => (homeLat === null) === (homeLng === null), 'homeLat and homeLng must both be set')
  .refine(({ enabled, homeLat }) => !enabled || homeLat !== null, 'enabled requires homeLat and homeLng')
  .meta({ id: 'AlertSettingsUpdate' });

const pushStatusSchema = z
  .enum(['pending', 'delivered', 'failed'])
  .describe(
    "The state of the alert's push message to the calling session, and absent when none was or will be sent. " +
      '`delivered` means that the gateway accepted it. A failed message is not retried.',
  )
  .meta({ id: 'PushStatus' });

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
    pushStatus: pushStatusSchema.optional(),
  })
  .meta({ id: 'AlertEvent' });

export const alertsQuerySchema = z.object({ cursor: alertIdSchema.optional() });

export const alertPageSchema = z
  .object({ alerts: z.array(alertEventSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AlertPage' });

export const markReadRequestSchema = z
  .object({ ids: createBoundedArraySchema(alertIdSchema, 1000) })
  .meta({ id: 'MarkReadRequest' });

export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type AlertSettingsDto = z.infer<typeof alertSettingsSchema>;
export type AlertSettingsUpdate = z.infer<typeof alertSettingsUpdateSchema>;
export type AlertEventDto = z.infer<typeof alertEventSchema>;
export type AlertsQuery = z.infer<typeof alertsQuerySchema>;
export type AlertPage = z.infer<typeof alertPageSchema>;
export type MarkReadRequest = z.infer<typeof markReadRequestSchema>;
