import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { onTestFinished } from 'vitest';

export type Responder = (response: ServerResponse) => void;

export interface MockArchive {
  baseUrl: string;
  /** Responders by path. Each request consumes one, and the last is repeated. */
  routes: Record<string, Responder[]>;
  requests: { url: URL; userAgent: string | undefined }[];
}

/** Starts a loopback HTTP server for the current test. A path without a route answers 404. */
export async function startMockArchive(routes: MockArchive['routes'] = {}): Promise<MockArchive> {
  const archive: MockArchive = { baseUrl: '', routes, requests: [] };
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', archive.baseUrl);
    archive.requests.push({ url, userAgent: request.headers['user-agent'] });
    const responders = archive.routes[url.pathname] ?? [];
    const respond = (responders.length > 1 ? responders.shift() : responders[0]) ?? sendStatus(404);
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  archive.baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return archive;
}

export function sendStatus(status: number, headers: Record<string, string> = {}): Responder {
  return (response) => response.writeHead(status, headers).end();
}

export function sendBody(body: Buffer | string, contentType = 'audio/wav'): Responder {
  return (response) => response.writeHead(200, { 'Content-Type': contentType }).end(body);
}

export function sendJson(value: unknown): Responder {
  return sendBody(JSON.stringify(value), 'application/json');
}

export function sendXenoCantoRecording(overrides: Record<string, unknown> = {}): Responder {
  const recording = {
    id: '1',
    rec: 'Archive Recordist',
    lic: '//creativecommons.org/licenses/by-sa/4.0/',
    file: '/1/download',
    lat: null,
    length: '0:01',
    ...overrides,
  };
  return sendJson({ numRecordings: '1', numSpecies: '1', page: 1, numPages: 1, recordings: [recording] });
}

export function sendCommonsFile(archive: MockArchive, overrides: Record<string, unknown> = {}): Responder {
  const imageInfo = {
    url: `${archive.baseUrl}/files/Talgoxe.ogg?utm_content=original`,
    size: 5000,
    mime: 'application/ogg',
    mediatype: 'AUDIO',
    extmetadata: {
      Artist: { value: '<a href="/wiki/User:Example">Archive Recordist</a> &amp; Co' },
      LicenseShortName: { value: 'CC BY-SA 3.0' },
    },
    ...overrides,
  };
  return sendJson({
    batchcomplete: true,
    query: {
      redirects: [{ from: 'File:Great tit.ogg', to: 'File:Talgoxe.ogg' }],
      pages: [{ pageid: 1, ns: 6, title: 'File:Talgoxe.ogg', imageinfo: [imageInfo] }],
    },
  });
}
