import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { resolveProjectPath } from '../catalog/projectFiles';
import { ARTWORK_SIZE } from './document';
import { drawGlyph } from './glyph';
import { BLEED_SCALE, drawAdaptiveForeground, drawIconBackground, drawIconForeground, drawSplash } from './portrait';

const OUTPUT_DIRECTORY = resolveProjectPath('assets/brand');
/** No launcher mask cuts the central circle of 66 of an adaptive layer's 108 units. */
const SAFE_ZONE_EXTENT = 66 / 108;

const rasterize = (svg: string) => sharp(Buffer.from(svg));

async function rasterizeIcon() {
  const bleed = (ARTWORK_SIZE * (BLEED_SCALE - 1)) / 2;
  const foreground = await rasterize(drawIconForeground())
    .resize(ARTWORK_SIZE * BLEED_SCALE)
    .extract({ left: bleed, top: bleed, width: ARTWORK_SIZE, height: ARTWORK_SIZE })
    .toBuffer();
  return rasterize(drawIconBackground()).composite([{ input: foreground }]);
}

const images = {
  // The App Store rejects an icon with an alpha channel.
  icon: (await rasterizeIcon()).removeAlpha(),
  'adaptive-background': rasterize(drawIconBackground()).removeAlpha(),
  'adaptive-foreground': rasterize(drawAdaptiveForeground()),
  'adaptive-monochrome': rasterize(drawGlyph('circle', SAFE_ZONE_EXTENT * 0.92)),
  'splash-light': rasterize(drawSplash('light')),
  'splash-dark': rasterize(drawSplash('dark')),
  'notification-icon': rasterize(drawGlyph('square', 0.98)).resize(96),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, image] of Object.entries(images)) {
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
console.log(`Rendered ${Object.keys(images).length} images to ${OUTPUT_DIRECTORY}`);
