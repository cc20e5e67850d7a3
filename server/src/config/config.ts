import { existsSync } from 'node:fs';
import { z } from 'zod';
import { resolveServerPath } from '../common/server-files.js';

const secretSchema = z.string().min(32);
const positiveIntegerSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
});

export const apiConfigSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  JWT_SECRET: secretSchema,
  HMAC_SECRET: secretSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ACCESS_TOKEN_TTL_SECONDS: positiveIntegerSchema.default(900),
  CODE_REQUESTS_PER_ADDRESS_PER_HOUR: positiveIntegerSchema.default(5),
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: positiveIntegerSchema.default(60),
  REQUESTS_PER_IP_PER_MINUTE: positiveIntegerSchema.default(240),
  SHARED_SIGHTINGS_PER_USER_PER_DAY: positiveIntegerSchema.default(50),
});

const pushConfigSchema = z.object({
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
});

export const importConfigSchema = databaseConfigSchema.extend(pushConfigSchema.shape);

export const productionConfigSchema = apiConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  ...pushConfigSchema.shape,
});

export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
export type ApiConfig = z.infer<typeof apiConfigSchema>;
export type PushConfig = z.infer<typeof pushConfigSchema>;

export const API_CONFIG = Symbol('API_CONFIG');

/** Adds the variables of a file in the server directory, if it exists. Variables already set are kept. */
export function loadEnvironmentFile(relativePath: string): void {
  const path = resolveServerPath(relativePath);
  if (existsSync(path)) process.loadEnvFile(path);
}

/** Validates the environment. The error names each invalid variable and never quotes a value. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, { error: (issue) => (issue.input === undefined ? 'not set' : undefined) });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  loadEnvironmentFile('.env');
  return parseConfig(schema, process.env);
}
