import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, vi } from 'vitest';

import { resolveProjectPath } from '../catalog/projectFiles';
import { readClips } from './clipStore';
import { createManifestEntry, createTemporaryDirectory, generateAudio } from './testing/fixtures';
import { sendBody, startMockArchive } from './testing/mockArchive';

vi.setConfig({ testTimeout: 60_000 });

const audio = await generateAudio();

/** The command runs as if npm had been invoked in a temporary directory, with both archives on a loopback mock. */
async function setUpCommand(contact = 'test@example.org') {
  const directory = await createTemporaryDirectory();
  const archive = await startMockArchive({ '/1/download': [sendBody(audio)] });
  await writeFile(path.join(directory, 'manifest.json'), JSON.stringify([createManifestEntry()]));
  const env = {
    PATH: process.env.PATH,
    INIT_CWD: directory,
    RECORDINGS_CONTACT: contact,
    XENO_CANTO_URL: archive.baseUrl,
    COMMONS_URL: archive.baseUrl,
  };
  const pathArguments = ['--manifest', 'manifest.json', '--output-directory', 'output', '--cache-directory', 'cache'];

  function runImport(...extraArguments: string[]) {
    const nodeArguments = ['--import', 'tsx', 'recordings/import.ts', ...pathArguments, ...extraArguments];
    return promisify(execFile)(process.execPath, nodeArguments, { cwd: resolveProjectPath('tools'), env });
  }

  async function importLocalClips(rows: [file: string, scientificName: string, recordist: string][]) {
    const lines = rows.map((fields) => [...fields, 'song', 'CC0 1.0', 'other', 'https://example.org/clip'].join('\t'));
    const header = 'file\tscientific_name\trecordist\ttype\tlicence\tsource\tpage_url';
    await mkdir(path.join(directory, 'clips'));
    await writeFile(path.join(directory, 'clips/tone.wav'), audio);
    await writeFile(path.join(directory, 'clips/credits.tsv'), [header, ...lines].join('\n'));
    return runImport('--from-directory', 'clips');
  }

  return { archive, runImport, importLocalClips, readOutputClips: () => readClips(path.join(directory, 'output')) };
}

describe('recordings:import', () => {
  it('names the operator’s contact in User-Agent', async () => {
    const { runImport, archive } = await setUpCommand();

    await runImport();

    expect(archive.requests).toMatchObject([{ userAgent: 'BlahakeRecordingImport/1.0 (test@example.org)' }]);
  });

  it('sends no request without a contact', async () => {
    const { runImport, archive } = await setUpCommand('');

    await expect(runImport()).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('RECORDINGS_CONTACT') });
    expect(archive.requests).toEqual([]);
  });

  it('exits with 1 when every recording is skipped', async () => {
    const { runImport, archive } = await setUpCommand();
    archive.routes = {};

    await expect(runImport()).rejects.toMatchObject({ code: 1, stderr: 'No recording was imported.\n' });
  });
});

describe('recordings:import --from-directory', () => {
  it('replaces the credit of a manifest clip with that of the local clip', async () => {
    const { runImport, importLocalClips, readOutputClips } = await setUpCommand();
    await runImport();

    await importLocalClips([['tone.wav', 'Parus major', 'Local Recordist']]);

    expect(await readOutputClips()).toEqual([
      {
        key: 'parus-major-song',
        speciesId: 'parus-major',
        type: 'song',
        durationSeconds: 1,
        waveform: expect.any(Array),
        recordist: 'Local Recordist',
        license: 'CC0 1.0',
        source: 'other',
        pageUrl: 'https://example.org/clip',
      },
    ]);
  });

  it('imports the first usable of several clips with one key', async () => {
    const { importLocalClips, readOutputClips } = await setUpCommand();

    const { stdout } = await importLocalClips([
      ['absent.wav', 'Parus major', 'First'],
      ['tone.wav', 'Parus major', 'Second'],
      ['tone.wav', 'Parus major', 'Third'],
    ]);

    expect(await readOutputClips()).toMatchObject([{ recordist: 'Second' }]);
    expect(stdout).toContain('Imported 1, unchanged 0, skipped 2.');
  });

  it('imports the Hooded Crow as kråka and skips the Carrion Crow', async () => {
    const { importLocalClips, readOutputClips } = await setUpCommand();

    await importLocalClips([
      ['tone.wav', 'Corvus corone', 'First'],
      ['tone.wav', 'Corvus cornix', 'Second'],
    ]);

    expect(await readOutputClips()).toMatchObject([{ key: 'corvus-corone-song', recordist: 'Second' }]);
  });
});
