import path from 'node:path';

import { resolveProjectPath } from '../catalog/projectFiles';

/** Relative to the project root. */
export const MANIFEST_PATH = 'tools/recordings/manifest.json';
export const SOURCES_PATH = 'assets/catalog/recording-sources.json';

export const OUTPUT_DIRECTORY = resolveProjectPath('assets/recordings');
export const CACHE_DIRECTORY = resolveProjectPath('output/recording-cache');

/** npm runs scripts in `tools/`, so a relative argument is resolved against the directory where npm was invoked. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
