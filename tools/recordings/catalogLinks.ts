import type { Species } from '../../lib/catalog/types';
import type { RecordingSources } from '../../lib/recordings/types';
import { getManifestCredit, getSoundKey, type ManifestEntry } from './manifest';

export function buildRecordingSources(manifest: readonly ManifestEntry[]): RecordingSources {
  return Object.fromEntries(
    manifest.map((entry) => [getSoundKey(entry), { type: entry.type, ...getManifestCredit(entry) }]),
  );
}

export function assignSoundKeys(catalog: readonly Species[], manifest: readonly ManifestEntry[]): Species[] {
  const unknownEntry = manifest.find((entry) => !catalog.some((species) => species.id === entry.speciesId));
  if (unknownEntry) throw new Error(`Manifest speciesId "${unknownEntry.speciesId}" is not in the catalogue`);
  return catalog.map((species) => ({
    ...species,
    soundKeys: manifest.filter((entry) => entry.speciesId === species.id).map(getSoundKey),
  }));
}
