import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The subpath import resolves to the same file from the sources and from either build.
const SERVER_DIRECTORY = dirname(createRequire(import.meta.url).resolve('#package.json'));

export function resolveServerPath(relativePath: string): string {
  return join(SERVER_DIRECTORY, relativePath);
}

/** Reads a generated file of `data/`. Its shape is checked where it is generated. */
export function readDataFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(resolveServerPath(join('data', fileName)), 'utf8')) as Content;
}
