import { writeJson } from '../catalog/projectFiles';
import { readSpeciesCatalog, writeSpeciesCatalog } from '../catalog/speciesFile';
import { assignSoundKeys, buildRecordingSources } from './catalogLinks';
import { runCommand } from './errors';
import { readManifest } from './manifest';
import { SOURCES_PATH } from './paths';

await runCommand(async () => {
  const manifest = await readManifest();
  writeSpeciesCatalog(assignSoundKeys(readSpeciesCatalog(), manifest));
  writeJson(SOURCES_PATH, buildRecordingSources(manifest));
  console.log(`Linked ${manifest.length} recordings to the catalogue.`);
});
