import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const BACKGROUNDS = { light: '#E9EFF0', dark: '#4A5866' };
export interface SheetCell {
  image: Buffer | string;
  label: string;
  theme: keyof typeof BACKGROUNDS;
}
export interface SheetLayout {
  cellWidth: number;
  columnCount: number;
  rowCount: number;
}
const LABEL_HEIGHT = 20;

/** Writes `<name>-<n>.png` files into `outputDirectory` and prints their paths. */
export async function writeSheets(cells: SheetCell[], layout: SheetLayout, outputDirectory: string, name: string) {
  const { cellWidth, columnCount, rowCount } = layout;
  const imageHeight = Math.round(cellWidth * 0.75);
  const cellHeight = imageHeight + LABEL_HEIGHT;
  const pageSize = columnCount * rowCount;
  await mkdir(outputDirectory, { recursive: true });
  for (let start = 0; start < cells.length; start += pageSize) {
    const page = cells.slice(start, start + pageSize).map((cell, index) => ({
      ...cell,
      left: (index % columnCount) * cellWidth,
      top: Math.floor(index / columnCount) * cellHeight,
    }));
    const backgrounds = page.map(
      ({ left, top, label, theme }) =>
        `<rect x="${left}" y="${top}" width="${cellWidth}" height="${cellHeight}" fill="${BACKGROUNDS[theme]}" stroke="#999"/>` +
        `<text x="${left + 6}" y="${top + cellHeight - 6}" font-family="sans-serif" font-size="${cellWidth < 300 ? 11 : 16}" fill="${theme === 'dark' ? '#fff' : '#000'}">${label}</text>`,
    );
    const size = `width="${Math.min(columnCount, page.length) * cellWidth}" height="${Math.ceil(page.length / columnCount) * cellHeight}"`;
    const images = await Promise.all(
      page.map(async ({ image, left, top }) => ({
        input: await sharp(image).resize(cellWidth, imageHeight).png().toBuffer(),
        left,
        top,
      })),
    );
    const filePath = path.join(outputDirectory, `${name}-${start / pageSize + 1}.png`);
    await sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${backgrounds.join('')}</svg>`))
      .composite(images)
      .toFile(filePath);
    console.log(filePath);
  }
}
