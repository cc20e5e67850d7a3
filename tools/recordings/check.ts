import { runCommand } from './errors';
import { readManifest } from './manifest';
import { OUTPUT_DIRECTORY } from './paths';
import { findReleaseProblems } from './releaseProblems';

await runCommand(async () => {
  const manifest = await readManifest();
  const problems = await findReleaseProblems(manifest, OUTPUT_DIRECTORY);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log(`All ${manifest.length} manifest recordings are present.`);
});
