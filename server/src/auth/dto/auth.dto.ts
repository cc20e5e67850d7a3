import { z } from 'zod';
import { languageSchema } from '../../common/field-schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'must be an email address')
  .describe('Trimmed and compared case-insensitively.');

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) })
  .meta({ id: 'VerifyRequest' });

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(1024) }).meta({ id: 'RefreshRequest' });

export const authTokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), userId: z.string() })
  .meta({ id: 'AuthTokens' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
export type AuthTokens = z.infer<typeof authTokensSchema>;
