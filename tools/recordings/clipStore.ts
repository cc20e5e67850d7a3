import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { RECORDING_PUBLISHERS, RECORDING_TYPES, type RecordingClip } from '../../lib/recordings/types';
import { encodeClip, type ClipProperties } from './audio';
import { getErrorMessage } from './errors';

export const MAX_DIRECTORY_BYTES = 100_000_000;

const indexSchema = z.array(
  z.object({
    key: z.string(),
    speciesId: z.string(),
    type: z.enum(RECORDING_TYPES),
    durationSeconds: z.number(),
    waveform: z.array(z.int()),
    recordist: z.string(),
    license: z.string(),
    source: z.enum(RECORDING_PUBLISHERS),
    pageUrl: z.string(),
  }),
);

/** Returns the indexed clips of `directory` whose audio file exists. */
export async function readClips(directory: string): Promise<RecordingClip[]> {
  const indexPath = getIndexPath(directory);
  if (!existsSync(indexPath)) return [];
  try {
    const clips = indexSchema.parse(JSON.parse(await readFile(indexPath, 'utf8')));
    return clips.filter((clip) => existsSync(getClipPath(directory, clip.key)));
  } catch (error) {
    throw new Error(`Cannot read ${indexPath}; delete it to import every clip again: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
}

/** Encodes `inputPath` into `directory`, replacing the clip with the same key. A failure leaves that clip intact. */
export async function addClip(
  directory: string,
  description: Omit<RecordingClip, keyof ClipProperties>,
  inputPath: string,
  maxDirectoryBytes = MAX_DIRECTORY_BYTES,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const clipPath = getClipPath(directory, description.key);
  // The app bundles `*.m4a` and `index.json`, so temporary files match neither.
  const temporaryPath = path.join(directory, 'clip.partial');
  try {
    const clip = { ...description, ...(await encodeClip(inputPath, temporaryPath)) };
    const replacedBytes = existsSync(clipPath) ? (await stat(clipPath)).size : 0;
    const totalBytes =
      (await measureDirectoryBytes(directory)) - replacedBytes + Buffer.byteLength(JSON.stringify(clip));
    if (totalBytes > maxDirectoryBytes) throw new Error(`the output directory would exceed ${maxDirectoryBytes} bytes`);

    // The old credit is removed first, so that an interruption cannot leave it on the new audio.
    const otherClips = (await readClips(directory)).filter(({ key }) => key !== clip.key);
    await writeIndex(directory, otherClips);
    await rename(temporaryPath, clipPath);
    await writeIndex(directory, [...otherClips, clip]);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export async function listFileNames(directory: string): Promise<string[]> {
  return existsSync(directory) ? readdir(directory, { recursive: true }) : [];
}

export async function measureDirectoryBytes(directory: string): Promise<number> {
  const fileNames = await listFileNames(directory);
  const fileStats = await Promise.all(fileNames.map((fileName) => stat(path.join(directory, fileName))));
  return fileStats.reduce((sum, { size }) => sum + size, 0);
}

export function getClipPath(directory: string, key: string): string {
  return path.join(directory, `${key}.m4a`);
}

function getIndexPath(directory: string): string {
  return path.join(directory, 'index.json');
}

async function writeIndex(directory: string, clips: RecordingClip[]): Promise<void> {
  const temporaryPath = path.join(directory, 'index.partial');
  await writeFile(temporaryPath, JSON.stringify(clips.toSorted((first, second) => (first.key < second.key ? -1 : 1))));
  await rename(temporaryPath, getIndexPath(directory));
}
