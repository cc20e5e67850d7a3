import { rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { addClip, getClipPath, MAX_DIRECTORY_BYTES, readClips } from './clipStore';
import { getManifestCredit } from './manifest';
import { findReleaseProblems } from './releaseProblems';
import { createManifestEntry, createTemporaryDirectory, generateAudio } from './testing/fixtures';

vi.setConfig({ testTimeout: 60_000 });

const audio = await generateAudio();
const entry = createManifestEntry();
const KEY = 'parus-major-song';

async function importSong(directory: string, maxDirectoryBytes?: number): Promise<void> {
  const inputPath = path.join(await createTemporaryDirectory(), 'input.wav');
  await writeFile(inputPath, audio);
  const description = { key: KEY, speciesId: entry.speciesId, type: entry.type, ...getManifestCredit(entry) };
  await addClip(directory, description, inputPath, maxDirectoryBytes);
}

async function createImportedDirectory(): Promise<string> {
  const directory = await createTemporaryDirectory();
  await importSong(directory);
  return directory;
}

describe('findReleaseProblems', () => {
  it('finds none when every manifest recording is imported', async () => {
    expect(await findReleaseProblems([entry], await createImportedDirectory())).toEqual([]);
  });

  it('names the missing recordings of a fresh clone', async () => {
    expect(await findReleaseProblems([entry], await createTemporaryDirectory())).toEqual([
      expect.stringMatching(/^1 of 1 manifest recordings are missing.*parus-major-song$/),
    ]);
  });

  it('counts an indexed clip without its audio as missing', async () => {
    const directory = await createImportedDirectory();
    await rm(getClipPath(directory, KEY));

    expect(await findReleaseProblems([entry], directory)).toEqual([expect.stringContaining('missing')]);
  });

  it('reports audio without a credit', async () => {
    const directory = await createImportedDirectory();
    await writeFile(getClipPath(directory, 'pica-pica-call'), 'audio');

    expect(await findReleaseProblems([entry], directory)).toEqual([expect.stringContaining('pica-pica-call.m4a')]);
  });

  it('reports a directory over 100 MB', async () => {
    const directory = await createImportedDirectory();
    await truncate(getClipPath(directory, KEY), MAX_DIRECTORY_BYTES);

    expect(await findReleaseProblems([entry], directory)).toEqual([expect.stringContaining('the limit is 100000000')]);
  });
});

describe('addClip', () => {
  it('rejects a clip that would take the directory over its limit', async () => {
    const directory = await createTemporaryDirectory();

    await expect(importSong(directory, 1000)).rejects.toThrow('would exceed 1000 bytes');
    expect(await readClips(directory)).toEqual([]);
  });
});
