import { listFileNames, MAX_DIRECTORY_BYTES, measureDirectoryBytes, readClips } from './clipStore';
import { getSoundKey, type ManifestEntry } from './manifest';

const MAX_LISTED_NAME_COUNT = 20;

/** Returns one message for each reason why the recordings in `directory` are not ready for a release. */
export async function findReleaseProblems(manifest: readonly ManifestEntry[], directory: string): Promise<string[]> {
  const clipKeys = (await readClips(directory)).map((clip) => clip.key);
  const problems: string[] = [];

  const missingKeys = manifest.map(getSoundKey).filter((key) => !clipKeys.includes(key));
  if (missingKeys.length > 0) {
    problems.push(
      `${missingKeys.length} of ${manifest.length} manifest recordings are missing (run "npm run recordings:import"): ${formatNames(missingKeys)}`,
    );
  }
  const uncreditedFileNames = (await listFileNames(directory)).filter(
    (fileName) => fileName.endsWith('.m4a') && !clipKeys.includes(fileName.slice(0, -'.m4a'.length)),
  );
  if (uncreditedFileNames.length > 0) {
    problems.push(`Audio files without a credit in index.json: ${formatNames(uncreditedFileNames)}`);
  }
  const totalBytes = await measureDirectoryBytes(directory);
  if (totalBytes > MAX_DIRECTORY_BYTES) {
    problems.push(`${directory} holds ${totalBytes} bytes; the limit is ${MAX_DIRECTORY_BYTES}`);
  }
  return problems;
}

function formatNames(names: string[]): string {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}
