import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { ArchiveClient } from './archiveClient';
import { createArchiveTasks } from './archiveImport';
import { createCommonsArchive, createXenoCantoArchive } from './archives';
import { getClipPath, readClips } from './clipStore';
import { runImportTasks } from './importTasks';
import type { ManifestEntry } from './manifest';
import { createManifestEntry, createTemporaryDirectory, generateAudio } from './testing/fixtures';
import {
  sendBody,
  sendCommonsFile,
  sendJson,
  sendStatus,
  sendXenoCantoRecording,
  startMockArchive,
} from './testing/mockArchive';

vi.setConfig({ testTimeout: 60_000 });

const wavAudio = await generateAudio();
const oggAudio = await generateAudio({ format: 'ogg' });
const songEntry = createManifestEntry();
const callEntry = createManifestEntry({ type: 'call', sourceId: '2' });
const commonsEntry = createManifestEntry({ type: 'call', source: 'commons', sourceId: 'File:Great tit.ogg' });

async function setUpImport(apiKey?: string) {
  const xenoCanto = await startMockArchive({
    '/1/download': [sendBody(wavAudio)],
    '/2/download': [sendBody(wavAudio)],
  });
  const commons = await startMockArchive({ '/files/Talgoxe.ogg': [sendBody(oggAudio, 'application/ogg')] });
  commons.routes['/w/api.php'] = [sendCommonsFile(commons)];
  const directory = await createTemporaryDirectory();
  const outputDirectory = path.join(directory, 'recordings');
  const clientOptions = { userAgent: 'Test/1.0', requestIntervalMs: 0 };
  const archives = {
    'xeno-canto': createXenoCantoArchive(new ArchiveClient(clientOptions), xenoCanto.baseUrl, apiKey),
    commons: createCommonsArchive(new ArchiveClient(clientOptions), commons.baseUrl),
  };
  const logLines: string[] = [];
  async function runImport(manifest: ManifestEntry[]) {
    const options = { archives, outputDirectory, cacheDirectory: path.join(directory, 'cache') };
    return runImportTasks(await createArchiveTasks(manifest, options), (line) => logLines.push(line));
  }
  return { xenoCanto, commons, outputDirectory, logLines, runImport };
}

describe('archive import', () => {
  it('writes only the clips of both archives and their index', async () => {
    const { runImport, outputDirectory } = await setUpImport();

    await runImport([songEntry, commonsEntry]);

    expect(await readdir(outputDirectory)).toEqual(['index.json', 'parus-major-call.m4a', 'parus-major-song.m4a']);
  });

  it('logs progress and lists the skipped recordings', async () => {
    const { runImport, xenoCanto, logLines } = await setUpImport();
    xenoCanto.routes['/1/download'] = [sendStatus(404)];

    await runImport([songEntry, callEntry]);

    expect(logLines).toEqual([
      '[1/2] parus-major-song: skipped, HTTP 404',
      '[2/2] parus-major-call: imported',
      'Imported 1, unchanged 0, skipped 1.',
      '  Skipped parus-major-song: HTTP 404',
    ]);
  });

  it.each([
    ['corrupt audio', sendBody('not audio'), 'ffmpeg failed'],
    ['an HTML page', sendBody('<html></html>', 'text/html; charset=UTF-8'), 'HTML page'],
  ])('continues after %s', async (_description, responder, expectedReason) => {
    const { runImport, xenoCanto, outputDirectory } = await setUpImport();
    xenoCanto.routes['/1/download'] = [responder];

    const { skipped } = await runImport([songEntry, callEntry]);

    expect(skipped).toEqual([{ label: 'parus-major-song', reason: expect.stringContaining(expectedReason) }]);
    expect(await readdir(outputDirectory)).toEqual(['index.json', 'parus-major-call.m4a']);
  });

  it('resumes with only the recording that failed', async () => {
    const { runImport, xenoCanto } = await setUpImport();
    xenoCanto.routes['/2/download'] = [sendBody('not audio'), sendBody(wavAudio)];
    await runImport([songEntry, callEntry]);

    const report = await runImport([songEntry, callEntry]);

    expect(report).toEqual({ importedCount: 1, unchangedCount: 1, skipped: [] });
    expect(xenoCanto.requests.map(({ url }) => url.pathname)).toEqual(['/1/download', '/2/download', '/2/download']);
  });

  it('restores a deleted clip from the download cache', async () => {
    const { runImport, xenoCanto, outputDirectory } = await setUpImport();
    await runImport([songEntry]);
    await rm(getClipPath(outputDirectory, 'parus-major-song'));

    await runImport([songEntry]);

    expect(await readClips(outputDirectory)).toHaveLength(1);
    expect(xenoCanto.requests).toHaveLength(1);
  });

  it('replaces the credit when the manifest selects another recording', async () => {
    const { runImport, outputDirectory } = await setUpImport();
    await runImport([songEntry]);

    await runImport([createManifestEntry({ sourceId: '2', recordist: 'Second Recordist' })]);

    expect(await readClips(outputDirectory)).toMatchObject([
      { recordist: 'Second Recordist', pageUrl: 'https://xeno-canto.org/2' },
    ]);
  });

  it('keeps the clip and its credit when the replacement is corrupt', async () => {
    const { runImport, xenoCanto, outputDirectory } = await setUpImport();
    xenoCanto.routes['/2/download'] = [sendBody('not audio')];
    await runImport([songEntry]);

    await runImport([createManifestEntry({ sourceId: '2' })]);

    expect(await readClips(outputDirectory)).toMatchObject([{ pageUrl: 'https://xeno-canto.org/1' }]);
  });
});

describe('xeno-canto with an API key', () => {
  it('credits the recordist and licence that the API states', async () => {
    const { runImport, xenoCanto, outputDirectory } = await setUpImport('secret');
    xenoCanto.routes['/api/3/recordings'] = [sendXenoCantoRecording()];

    await runImport([songEntry]);

    expect(xenoCanto.requests[0]?.url.search).toBe('?query=nr%3A1&key=secret');
    expect(await readClips(outputDirectory)).toMatchObject([
      { recordist: 'Archive Recordist', license: 'CC BY-SA 4.0' },
    ]);
  });

  it.each([
    [{ lic: '//creativecommons.org/licenses/by-nc-nd/4.0/' }, '"CC BY-NC-ND 4.0" is not known to permit editing'],
    [{ file: null }, 'restricted species'],
    [{ file: '' }, 'restricted species'],
    [{ file: 'restricted_species' }, 'restricted species'],
    [{ id: '9' }, 'not in the archive'],
  ])('does not download a recording with %j', async (overrides, expectedReason) => {
    const { runImport, xenoCanto } = await setUpImport('secret');
    xenoCanto.routes['/api/3/recordings'] = [sendXenoCantoRecording(overrides)];

    const { skipped } = await runImport([songEntry]);

    expect(skipped[0]?.reason).toContain(expectedReason);
    expect(xenoCanto.requests).toHaveLength(1);
  });
});

describe('Wikimedia Commons', () => {
  it('credits the artist as plain text, with the licence that the API states', async () => {
    const { runImport, outputDirectory } = await setUpImport();

    await runImport([commonsEntry]);

    expect(await readClips(outputDirectory)).toMatchObject([
      {
        recordist: 'Archive Recordist & Co',
        license: 'CC BY-SA 3.0',
        pageUrl: 'https://commons.wikimedia.org/wiki/File:Great_tit.ogg',
      },
    ]);
  });

  it('credits the manifest recordist when the artist is absent', async () => {
    const { runImport, commons, outputDirectory } = await setUpImport();
    commons.routes['/w/api.php'] = [sendCommonsFile(commons, { extmetadata: { LicenseShortName: { value: 'CC0' } } })];

    await runImport([commonsEntry]);

    expect(await readClips(outputDirectory)).toMatchObject([{ recordist: 'Manifest Recordist', license: 'CC0 1.0' }]);
  });

  it.each([
    [{ mediatype: 'VIDEO' }, 'expected AUDIO'],
    [{ size: 200_000_000 }, 'exceeds'],
    [{ extmetadata: {} }, 'not known to permit editing'],
  ])('does not download a file with %j', async (overrides, expectedReason) => {
    const { runImport, commons } = await setUpImport();
    commons.routes['/w/api.php'] = [sendCommonsFile(commons, overrides)];

    const { skipped } = await runImport([commonsEntry]);

    expect(skipped[0]?.reason).toContain(expectedReason);
    expect(commons.requests).toHaveLength(1);
  });

  it.each([
    ['a missing page', { query: { pages: [{ title: 'File:Great tit.ogg', missing: true }] } }, 'not in the archive'],
    ['an error with status 200', { error: { code: 'ratelimited', info: 'Slow down' } }, 'ratelimited: Slow down'],
  ])('reports %s', async (_description, body, expectedReason) => {
    const { runImport, commons } = await setUpImport();
    commons.routes['/w/api.php'] = [sendJson(body)];

    const { skipped } = await runImport([commonsEntry]);

    expect(skipped[0]?.reason).toContain(expectedReason);
  });
});
