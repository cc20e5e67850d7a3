import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { runFfmpeg } from '../ffmpeg';
import type { ManifestEntry } from '../manifest';

export const TONE_EXPRESSION = '0.1*sin(2*PI*3000*t)';

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'recordings-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Generates stereo audio from an ffmpeg `aevalsrc` expression of the time `t`. */
export async function generateAudio({
  expression = TONE_EXPRESSION,
  seconds = 1,
  format = 'wav',
} = {}): Promise<Buffer> {
  const source = `aevalsrc='${expression}':s=44100:d=${seconds}`;
  return (await runFfmpeg(['-f', 'lavfi', '-i', source, '-ac', '2', '-f', format, 'pipe:1'])).stdout;
}

export function createManifestEntry(overrides: Partial<ManifestEntry> = {}): ManifestEntry {
  return {
    speciesId: 'parus-major',
    type: 'song',
    source: 'xeno-canto',
    sourceId: '1',
    recordist: 'Manifest Recordist',
    license: 'CC BY-NC-SA 4.0',
    ...overrides,
  };
}
