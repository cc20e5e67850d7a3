import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import type { TopList } from '../../lib/catalog/types';

import { resolveProjectPath } from '../catalog/projectFiles';
import { readSpeciesCatalog } from '../catalog/speciesFile';
import { assignSoundKeys, buildRecordingSources } from './catalogLinks';
import { manifestSchema, readManifest } from './manifest';
import { SOURCES_PATH } from './paths';
import { createManifestEntry } from './testing/fixtures';

const manifest = await readManifest();
const coveredSpeciesIds = new Set(manifest.map((entry) => entry.speciesId));

function readProjectJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(resolveProjectPath(relativePath), 'utf8'));
}

describe('manifest.json', () => {
  it('covers at least 540 species', () => {
    expect(coveredSpeciesIds.size).toBeGreaterThanOrEqual(540);
  });

  it('covers at least 295 species of the 300 list', () => {
    const list300 = (readProjectJson('assets/catalog/top-lists.json') as TopList[]).find(({ id }) => id === 'list300');

    expect(list300?.speciesIds.filter((id) => coveredSpeciesIds.has(id)).length).toBeGreaterThanOrEqual(295);
  });

  it('gives kråka the voice of the Hooded Crow', () => {
    expect(manifest.filter(({ speciesId }) => speciesId === 'corvus-corone')).toMatchObject([
      { sourceId: expect.stringContaining('Corvus cornix') },
    ]);
  });

  it('matches the soundKeys of species.json (update with recordings:link)', () => {
    const catalog = readSpeciesCatalog();

    expect(catalog).toEqual(assignSoundKeys(catalog, manifest));
  });

  it('matches recording-sources.json (update with recordings:link)', () => {
    expect(readProjectJson(SOURCES_PATH)).toEqual(buildRecordingSources(manifest));
  });
});

describe('manifestSchema', () => {
  it('rejects an ND licence', () => {
    expect(() => manifestSchema.parse([createManifestEntry({ license: 'CC BY-ND 4.0' })])).toThrow('permit editing');
  });

  it('rejects two recordings with one sound key', () => {
    const entries = [createManifestEntry(), createManifestEntry({ sourceId: '2' })];

    expect(() => manifestSchema.parse(entries)).toThrow('duplicate key parus-major-song');
  });
});
