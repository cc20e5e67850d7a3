import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Archive } from './archives';
import { addClip, readClips } from './clipStore';
import type { ImportTask } from './importTasks';
import { getManifestCredit, getSoundKey, licenseSchema, type ManifestEntry } from './manifest';

export interface ArchiveImportOptions {
  archives: Record<ManifestEntry['source'], Archive>;
  outputDirectory: string;
  cacheDirectory: string;
}

/** The index is the resume state: an entry whose clip is indexed with the same page URL is not requested again. */
export async function createArchiveTasks(
  manifest: readonly ManifestEntry[],
  options: ArchiveImportOptions,
): Promise<ImportTask[]> {
  const pageUrlByKey = new Map((await readClips(options.outputDirectory)).map((clip) => [clip.key, clip.pageUrl]));
  return manifest.map((entry) => ({
    label: getSoundKey(entry),
    run: async () => {
      if (pageUrlByKey.get(getSoundKey(entry)) === getManifestCredit(entry).pageUrl) return 'unchanged';
      await importEntry(entry, options);
      return 'imported';
    },
  }));
}

async function importEntry(entry: ManifestEntry, options: ArchiveImportOptions): Promise<void> {
  const { client, locateFile } = options.archives[entry.source];
  const { downloadUrl, recordist, license } = await locateFile(entry);
  const credit = { ...getManifestCredit(entry), recordist, license: licenseSchema.parse(license) };

  const cachePath = path.join(options.cacheDirectory, createHash('sha256').update(credit.pageUrl).digest('hex'));
  if (!existsSync(cachePath)) {
    await mkdir(options.cacheDirectory, { recursive: true });
    await client.download(downloadUrl, cachePath);
  }
  try {
    const description = { key: getSoundKey(entry), speciesId: entry.speciesId, type: entry.type, ...credit };
    await addClip(options.outputDirectory, description, cachePath);
  } catch (error) {
    // The download can be corrupt, so the next run requests it again.
    await rm(cachePath);
    throw error;
  }
}
