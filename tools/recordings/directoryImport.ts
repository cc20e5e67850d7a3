import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { addClip } from './clipStore';
import { parseCredits, type CreditLine, type CreditRow } from './creditsFile';
import { getErrorMessage } from './errors';
import type { ImportTask } from './importTasks';
import { getSoundKey } from './manifest';
import { CARRION_CROW_NAME, findSpeciesId, type NamedSpecies } from './speciesNames';

export interface DirectoryImportOptions {
  inputDirectory: string;
  outputDirectory: string;
  catalog: readonly NamedSpecies[];
}

/** Creates a task for each row of `credits.tsv`. Of several rows with one sound key, the first usable one is imported. */
export async function createDirectoryTasks(options: DirectoryImportOptions): Promise<ImportTask[]> {
  const importedFileByKey = new Map<string, string>();

  async function importRow(row: CreditRow): Promise<void> {
    const speciesId = getSpeciesId(row.scientific_name, options.catalog);
    const { type, recordist, licence: license, source, page_url: pageUrl } = row;
    const key = getSoundKey({ speciesId, type });
    const importedFile = importedFileByKey.get(key);
    if (importedFile) throw new Error(`${key} was already imported from ${importedFile}`);
    const description = { key, speciesId, type, recordist, license, source, pageUrl };
    await addClip(options.outputDirectory, description, path.join(options.inputDirectory, row.file));
    importedFileByKey.set(key, row.file);
  }

  return (await readCredits(path.join(options.inputDirectory, 'credits.tsv'))).map((line) => ({
    label: 'row' in line ? line.row.file : `credits.tsv line ${line.lineNumber}`,
    run: async () => {
      if ('error' in line) throw new Error(line.error);
      await importRow(line.row);
      return 'imported';
    },
  }));
}

async function readCredits(creditsPath: string): Promise<CreditLine[]> {
  try {
    return parseCredits(await readFile(creditsPath));
  } catch (error) {
    throw new Error(`Cannot read ${creditsPath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

function getSpeciesId(scientificName: string, catalog: readonly NamedSpecies[]): string {
  const speciesId = findSpeciesId(scientificName, catalog);
  if (speciesId) return speciesId;
  throw new Error(
    scientificName === CARRION_CROW_NAME
      ? `"${scientificName}" is the Carrion Crow in the archives; kråka takes recordings of "Corvus cornix"`
      : `scientific_name "${scientificName}" is not in the catalogue`,
  );
}
