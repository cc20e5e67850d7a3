import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { resolveProjectPath } from '../catalog/projectFiles';

const openImage = (name: string) => sharp(resolveProjectPath(`assets/brand/${name}.png`));

async function readVisiblePixels(name: string) {
  const { data, info } = await openImage(name).raw().toBuffer({ resolveWithObject: true });
  return Array.from({ length: info.width * info.height }, (_, index) => index)
    .filter((index) => data.readUInt8(index * 4 + 3) > 127)
    .map((index) => ({
      x: (index % info.width) / info.width,
      y: Math.floor(index / info.width) / info.height,
      darkestChannel: Math.min(...data.subarray(index * 4, index * 4 + 3)),
    }));
}

describe('committed brand images', () => {
  it('has a 1024 px app icon without an alpha channel', async () => {
    expect(await openImage('icon').metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  it('keeps the monochrome icon inside the safe zone', async () => {
    const pixels = await readVisiblePixels('adaptive-monochrome');

    expect(pixels.length).toBeGreaterThan(0);
    expect(pixels.filter(({ x, y }) => Math.hypot(x - 0.5, y - 0.5) > 33 / 108)).toEqual([]);
  });

  it('has a notification icon that is white on transparent', async () => {
    const pixels = await readVisiblePixels('notification-icon');

    expect(pixels.length).toBeGreaterThan(0);
    expect(pixels.length).toBeLessThan((96 * 96) / 2);
    expect(pixels.filter(({ darkestChannel }) => darkestChannel < 250)).toEqual([]);
  });
});
