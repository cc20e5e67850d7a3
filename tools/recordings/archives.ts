import { convert as convertHtmlToText } from 'html-to-text';
import { z } from 'zod';

import { MAX_DOWNLOAD_BYTES, type ArchiveClient } from './archiveClient';
import type { ManifestEntry } from './manifest';

/** Where a recording is, and its credit as the archive states it now. */
export interface ArchiveFile {
  downloadUrl: URL;
  recordist: string;
  license: string;
}

export interface Archive {
  client: ArchiveClient;
  locateFile: (entry: ManifestEntry) => Promise<ArchiveFile>;
}

const xenoCantoResponseSchema = z.object({
  recordings: z.array(z.object({ id: z.string(), rec: z.string(), lic: z.string(), file: z.string().nullable() })),
});

/** Without `apiKey` the metadata API is unavailable, and the manifest's credit stands. */
export function createXenoCantoArchive(client: ArchiveClient, baseUrl: string, apiKey?: string): Archive {
  async function locateFile({ sourceId, recordist, license }: ManifestEntry): Promise<ArchiveFile> {
    const downloadUrl = new URL(`/${sourceId}/download`, baseUrl);
    if (!apiKey) return { downloadUrl, recordist, license };

    const query = new URLSearchParams({ query: `nr:${sourceId}`, key: apiKey });
    const response = await client.getJson(new URL(`/api/3/recordings?${query}`, baseUrl));
    const recording = xenoCantoResponseSchema.parse(response).recordings.find(({ id }) => id === sourceId);
    if (!recording) throw new Error(`XC${sourceId} is not in the archive`);
    if (!recording.file || recording.file === 'restricted_species') {
      throw new Error(`XC${sourceId} is of a restricted species`);
    }
    return { downloadUrl, recordist: recording.rec || recordist, license: convertLicenseUrlToName(recording.lic) };
  }
  return { client, locateFile };
}

function convertLicenseUrlToName(licenseUrl: string): string {
  if (licenseUrl.includes('/publicdomain/zero/')) return 'CC0 1.0';
  const [, terms, version] = /\/licenses\/([a-z-]+)\/([\d.]+)/.exec(licenseUrl) ?? [];
  return terms ? `CC ${terms.toUpperCase()} ${version}` : licenseUrl;
}

const metadataFieldSchema = z.object({ value: z.string() }).optional();
const imageInfoSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  size: z.number(),
  mediatype: z.string(),
  extmetadata: z.object({ Artist: metadataFieldSchema, LicenseShortName: metadataFieldSchema }),
});
const commonsResponseSchema = z.object({
  error: z.object({ code: z.string(), info: z.string() }).optional(),
  query: z.object({ pages: z.array(z.object({ imageinfo: z.array(imageInfoSchema).optional() })) }).optional(),
});

export function createCommonsArchive(client: ArchiveClient, baseUrl: string): Archive {
  async function locateFile({ sourceId, recordist }: ManifestEntry): Promise<ArchiveFile> {
    // With one title per request, the only page is that title's, whatever normalization or redirect was applied.
    const query = new URLSearchParams({
      action: 'query',
      format: 'json',
      formatversion: '2',
      redirects: '1',
      prop: 'imageinfo',
      iiprop: 'url|size|mime|mediatype|extmetadata',
      titles: sourceId,
    });
    const response = commonsResponseSchema.parse(await client.getJson(new URL(`/w/api.php?${query}`, baseUrl)));
    if (response.error) throw new Error(`Commons API error ${response.error.code}: ${response.error.info}`);
    const info = response.query?.pages[0]?.imageinfo?.[0];
    if (!info) throw new Error(`"${sourceId}" is not in the archive`);
    if (info.mediatype !== 'AUDIO') throw new Error(`"${sourceId}" has mediatype ${info.mediatype}; expected AUDIO`);
    if (info.size > MAX_DOWNLOAD_BYTES) throw new Error(`the file exceeds ${MAX_DOWNLOAD_BYTES} bytes`);

    const license = info.extmetadata.LicenseShortName?.value ?? '';
    return {
      downloadUrl: new URL(info.url),
      recordist: convertArtistToText(info.extmetadata.Artist?.value ?? '') || recordist,
      license: license === 'CC0' ? 'CC0 1.0' : license,
    };
  }
  return { client, locateFile };
}

function convertArtistToText(html: string): string {
  const selectors = [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ];
  return convertHtmlToText(html, { selectors }).replace(/\s+/g, ' ').trim();
}
