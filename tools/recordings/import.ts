import { parseArgs } from 'node:util';

import { readSpeciesCatalog } from '../catalog/speciesFile';
import { ArchiveClient } from './archiveClient';
import { createArchiveTasks, type ArchiveImportOptions } from './archiveImport';
import { createCommonsArchive, createXenoCantoArchive } from './archives';
import { createDirectoryTasks } from './directoryImport';
import { runCommand } from './errors';
import { runFfmpeg } from './ffmpeg';
import { runImportTasks } from './importTasks';
import { readManifest } from './manifest';
import { CACHE_DIRECTORY, OUTPUT_DIRECTORY, resolveArgumentPath } from './paths';

function createArchives(): ArchiveImportOptions['archives'] {
  const {
    RECORDINGS_CONTACT: contact,
    XENO_CANTO_API_KEY: apiKey,
    XENO_CANTO_URL: xenoCantoUrl = 'https://xeno-canto.org',
    COMMONS_URL: commonsUrl = 'https://commons.wikimedia.org',
  } = process.env;
  if (!contact || !/^[!-~]+$/.test(contact)) {
    throw new Error(
      'Set RECORDINGS_CONTACT to your email address or URL (ASCII); the archives require it in User-Agent.',
    );
  }
  const clientOptions = { userAgent: `BlahakeRecordingImport/1.0 (${contact})`, requestIntervalMs: 1000 };
  return {
    'xeno-canto': createXenoCantoArchive(new ArchiveClient(clientOptions), xenoCantoUrl, apiKey),
    commons: createCommonsArchive(new ArchiveClient(clientOptions), commonsUrl),
  };
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'from-directory': { type: 'string' },
      'output-directory': { type: 'string', default: OUTPUT_DIRECTORY },
      'cache-directory': { type: 'string', default: CACHE_DIRECTORY },
      manifest: { type: 'string' },
    },
  });
  await runFfmpeg(['-version']);

  const outputDirectory = resolveArgumentPath(values['output-directory']);
  const tasks =
    values['from-directory'] === undefined
      ? await createArchiveTasks(await readManifest(values.manifest && resolveArgumentPath(values.manifest)), {
          archives: createArchives(),
          outputDirectory,
          cacheDirectory: resolveArgumentPath(values['cache-directory']),
        })
      : await createDirectoryTasks({
          inputDirectory: resolveArgumentPath(values['from-directory']),
          outputDirectory,
          catalog: readSpeciesCatalog(),
        });
  const { importedCount, unchangedCount } = await runImportTasks(tasks, console.log);
  if (importedCount + unchangedCount === 0) throw new Error('No recording was imported.');
});
