import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { RECORDING_TYPES, type RecordingCredit, type RecordingType } from '../../lib/recordings/types';
import { resolveProjectPath } from '../catalog/projectFiles';
import { getErrorMessage } from './errors';
import { MANIFEST_PATH } from './paths';

/** An allow-list: ND licences forbid distributing an edited clip, and an unknown licence grants nothing. */
export const licenseSchema = z.string().regex(/^(CC BY(-NC)?(-SA)? \d\.\d|CC0 1\.0|Public domain)$/, {
  error: (issue) =>
    `"${String(issue.input)}" is not known to permit editing; expected CC BY[-NC][-SA] <version>, CC0 1.0 or Public domain`,
});

const commonFields = {
  speciesId: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  type: z.enum(RECORDING_TYPES),
  recordist: z.string().min(1),
  license: licenseSchema,
};

const entrySchema = z.discriminatedUnion('source', [
  z.object({ ...commonFields, source: z.literal('xeno-canto'), sourceId: z.string().regex(/^\d+$/) }),
  z.object({ ...commonFields, source: z.literal('commons'), sourceId: z.string().regex(/^File:[^|]+$/) }),
]);

export type ManifestEntry = z.infer<typeof entrySchema>;

export const manifestSchema = z.array(entrySchema).superRefine((entries, context) => {
  const keys = entries.map(getSoundKey);
  keys.forEach((key, index) => {
    if (keys.indexOf(key) !== index)
      context.addIssue({ code: 'custom', path: [index], message: `duplicate key ${key}` });
  });
});

export async function readManifest(manifestPath = resolveProjectPath(MANIFEST_PATH)): Promise<ManifestEntry[]> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  } catch (error) {
    throw new Error(`Cannot read manifest ${manifestPath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

export function getSoundKey({ speciesId, type }: { speciesId: string; type: RecordingType }): string {
  return `${speciesId}-${type}`;
}

export function getManifestCredit({ recordist, license, source, sourceId }: ManifestEntry): RecordingCredit {
  const pageUrl =
    source === 'xeno-canto'
      ? `https://xeno-canto.org/${sourceId}`
      : `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(sourceId.slice('File:'.length).replaceAll(' ', '_'))}`;
  return { recordist, license, source, pageUrl };
}
