import { z } from 'zod';
import { apiConfigSchema, loadEnvironmentFile, parseConfig } from '../src/config/config.js';

const developmentConfigSchema = apiConfigSchema.extend({ SAMPLE_SIGHTINGS: z.stringbool() });

/** Reads the environment, then `.env`, then the committed fallback settings. The first value of a variable wins. */
export function loadDevelopmentConfig(): z.infer<typeof developmentConfigSchema> {
  loadEnvironmentFile('.env');
  loadEnvironmentFile('dev/development.env');
  return parseConfig(developmentConfigSchema, process.env);
}
