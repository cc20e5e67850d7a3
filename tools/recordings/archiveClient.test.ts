import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { ArchiveClient, MAX_DOWNLOAD_BYTES } from './archiveClient';
import { createTemporaryDirectory } from './testing/fixtures';
import { sendBody, sendStatus, startMockArchive, type Responder } from './testing/mockArchive';

async function setUpClient(responders: Responder[]) {
  const archive = await startMockArchive({ '/1/download': responders, '/upload.wav': [sendBody('audio')] });
  const directory = await createTemporaryDirectory();
  const filePath = path.join(directory, 'download');
  // The interval is a whole minute and delays are rounded to minutes, so that elapsed time does not affect them.
  const delayMinutes: number[] = [];
  const client = new ArchiveClient({
    userAgent: 'Test/1.0',
    requestIntervalMs: 60_000,
    wait: async (delayMs) => void delayMinutes.push(Math.round(delayMs / 60_000)),
  });
  const download = () => client.download(new URL('/1/download?key=secret', archive.baseUrl), filePath);
  return { archive, directory, filePath, delayMinutes, download };
}

describe('ArchiveClient', () => {
  it('follows a redirect', async () => {
    const { download, filePath } = await setUpClient([sendStatus(302, { Location: '/upload.wav' })]);

    await download();

    expect(await readFile(filePath, 'utf8')).toBe('audio');
  });

  it('waits one interval between requests', async () => {
    const { download, delayMinutes } = await setUpClient([sendBody('audio')]);

    await download();
    await download();

    expect(delayMinutes).toEqual([0, 1]);
  });

  it('retries 429 and 5xx with exponential backoff', async () => {
    const { download, delayMinutes } = await setUpClient([
      ...[500, 429, 503].map((status) => sendStatus(status)),
      sendBody('audio'),
    ]);

    await download();

    expect(delayMinutes).toEqual([0, 1, 2, 4]);
  });

  it('waits for Retry-After', async () => {
    const { download, delayMinutes } = await setUpClient([
      sendStatus(429, { 'Retry-After': '420' }),
      sendBody('audio'),
    ]);

    await download();

    expect(delayMinutes).toEqual([0, 7]);
  });

  it('restarts a download whose connection closes early', async () => {
    const sendTruncatedBody: Responder = (response) =>
      response.writeHead(200, { 'Content-Length': '100' }).write('aud', () => response.destroy());
    const { download, filePath } = await setUpClient([sendTruncatedBody, sendBody('audio')]);

    await download();

    expect(await readFile(filePath, 'utf8')).toBe('audio');
  });

  it.each([401, 403])('reports HTTP %i without a retry', async (status) => {
    const { download, archive } = await setUpClient([sendStatus(status)]);

    await expect(download()).rejects.toThrow(`HTTP ${status}: the archive denied access`);
    expect(archive.requests).toHaveLength(1);
  });

  it('keeps the URL out of its error', async () => {
    const { download } = await setUpClient([sendStatus(500)]);

    await expect(download()).rejects.toThrow(/^HTTP 500$/);
  });

  it('rejects a file over the size limit and leaves nothing on disk', async () => {
    const sendLargeBody: Responder = (response) =>
      response.writeHead(200, { 'Content-Length': String(MAX_DOWNLOAD_BYTES + 1) }).write('audio');
    const { download, directory } = await setUpClient([sendLargeBody]);

    await expect(download()).rejects.toThrow('exceeds 100000000 bytes');
    expect(await readdir(directory)).toEqual([]);
  });

  it.each([
    { title: 'stops requesting after five consecutive denials', status: 403, expectedRequestCount: 5 },
    { title: 'keeps requesting after missing files', status: 404, expectedRequestCount: 7 },
  ])('$title', async ({ status, expectedRequestCount }) => {
    const { download, archive } = await setUpClient([sendStatus(status)]);

    for (let index = 0; index < 7; index += 1) await expect(download()).rejects.toThrow(`HTTP ${status}`);

    expect(archive.requests).toHaveLength(expectedRequestCount);
  });
});
