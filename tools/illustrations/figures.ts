import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { drawFigure, getFigureKey } from './core/drawFigure';
import type { Figure } from './core/types';

const PLUMAGE_DIRECTORY = path.join(import.meta.dirname, 'plumage');
export const ILLUSTRATION_DIRECTORY = path.join(import.meta.dirname, '../../assets/illustrations');
export const THUMBNAIL_SIZE = { width: 320, height: 240 };

export async function listFamilyNames(): Promise<string[]> {
  const fileNames = await readdir(PLUMAGE_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort();
}

/** Imports the `figures` export of each named file in the plumage directory. */
export async function loadFigures(familyNames: string[]): Promise<Figure[]> {
  const families = await Promise.all(
    familyNames.map(async (name) => {
      const { figures } = (await import(pathToFileURL(path.join(PLUMAGE_DIRECTORY, `${name}.ts`)).href)) as {
        figures?: Figure[];
      };
      if (!figures) throw new Error(`plumage/${name}.ts does not export "figures"`);
      return figures;
    }),
  );
  return families.flat();
}

export async function rasterizeFigure(figure: Figure, showsGrids = false): Promise<Buffer> {
  try {
    return await sharp(Buffer.from(drawFigure(figure, showsGrids)))
      .png({ compressionLevel: 1 })
      .toBuffer();
  } catch (error) {
    throw new Error(`Cannot draw ${getFigureKey(figure)}`, { cause: error });
  }
}

export async function encodeFigure(figure: Figure): Promise<{ image: Buffer; thumbnail: Buffer }> {
  const raster = await rasterizeFigure(figure);
  const [image, thumbnail] = await Promise.all([
    sharp(raster).webp({ quality: 78, alphaQuality: 70 }).toBuffer(),
    sharp(raster).resize(THUMBNAIL_SIZE).webp({ quality: 76, alphaQuality: 60 }).toBuffer(),
  ]);
  return { image, thumbnail };
}
