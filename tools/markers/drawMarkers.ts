import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import sharp from 'sharp';

import type { RarityClass, SiteType } from '@/lib/catalog/types';
import {
  MARKER_ANCHOR,
  MARKER_SIZE,
  type MarkerLayer,
  PICTURE_CIRCLE,
  SITE_SQUARE_SIZE,
} from '@/lib/explore/markerImages';
import { COLORS } from '@/theme/colors';

import { resolveProjectPath } from '../catalog/projectFiles';

const FONT_PATH = 'node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';
const SITE_ICONS: Record<SiteType, string> = { birding_site: 'binoculars', tower: 'tower-control', reserve: 'trees' };
const RARITY_ICONS: Partial<Record<RarityClass, string>> = { unusual: 'sparkle', rare: 'gem' };
/** Embedded bitmaps have this many pixels for each point. */
const BITMAP_SCALE = 6;
const WHITE = '#FFFFFF';

// One set of images serves both themes: the white outline separates a marker from either map.
const colors = COLORS.light;
const { x: centreX, y: centreY, radius } = PICTURE_CIRCLE;
const innerRadius = radius - 2.5;

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${MARKER_SIZE.width}" height="${MARKER_SIZE.height}">
    <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%">
      <feDropShadow dx="0" dy="1" stdDeviation="1.3" flood-color="${colors.scrim}" flood-opacity="0.38"/>
    </filter>
    <clipPath id="picture"><circle cx="${centreX}" cy="${centreY}" r="${innerRadius}"/></clipPath>
    ${content}
  </svg>`;
}

function drawIcon(name: string, x: number, y: number, size: number, color: string): string {
  const source = readFileSync(createRequire(import.meta.url).resolve(`lucide-static/icons/${name}.svg`), 'utf8');
  const shapes = source.slice(source.indexOf('>', source.indexOf('<svg')) + 1, source.indexOf('</svg>'));
  return `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})" fill="none" stroke="${color}"
    stroke-width="2.3" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>`;
}

function drawBitmap(png: Buffer, x: number, y: number, width: number, height: number): string {
  return `<image x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}"
    href="data:image/png;base64,${png.toString('base64')}"/>`;
}

async function drawPicture(thumbnailPath: string): Promise<string> {
  const { data, info } = await sharp(thumbnailPath).trim().png().toBuffer({ resolveWithObject: true });
  // The corners of a figure's bounding box are mostly empty, so its diagonal can exceed the circle's diameter.
  const scale = Math.min(
    (innerRadius * 2.4) / Math.hypot(info.width, info.height),
    (innerRadius * 1.95) / Math.max(info.width, info.height),
  );
  return `<g clip-path="url(#picture)">${drawBitmap(data, centreX + 1, centreY + 1, info.width * scale, info.height * scale)}</g>`;
}

function drawRarityBadge(iconName: string): string {
  const [x, y] = [centreX - 17, centreY - 14];
  return `<rect x="${x - 8}" y="${y - 8}" width="16" height="16" rx="3.5" transform="rotate(45 ${x} ${y})"
    fill="${colors.rarityStrong}" stroke="${WHITE}" stroke-width="1.4"/>${drawIcon(iconName, x, y, 11, WHITE)}`;
}

/** Draws the generic bird when `thumbnailPath` is null. Unusual and rare birds get an amber ring and a badge. */
export async function drawBirdMarker(thumbnailPath: string | null, rarityClass: RarityClass): Promise<string> {
  const rarityIcon = RARITY_ICONS[rarityClass];
  return createSvg(`
    <g filter="url(#shadow)" fill="${rarityIcon ? colors.rangeMedium : WHITE}">
      <circle cx="${centreX}" cy="${centreY}" r="${radius}"/>
      <path d="M${centreX - 7} ${MARKER_ANCHOR.y - 8}h14l-6 7.5q-1 1 -2 0z"/>
    </g>
    <circle cx="${centreX}" cy="${centreY}" r="${innerRadius}" fill="${colors.illustrationBackground}"/>
    ${thumbnailPath ? await drawPicture(thumbnailPath) : drawIcon('bird', centreX, centreY, 22, colors.textSecondary)}
    ${rarityIcon ? drawRarityBadge(rarityIcon) : ''}`);
}

export function drawSiteMarker(siteType: SiteType): string {
  const { x, y } = MARKER_ANCHOR;
  const size = SITE_SQUARE_SIZE - 1.5;
  return createSvg(`
    <rect x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}" rx="8" fill="${colors.site}"
      stroke="${WHITE}" stroke-width="1.5" filter="url(#shadow)"/>
    ${drawIcon(SITE_ICONS[siteType], x, y, 15, WHITE)}`);
}

/** Draws a badge that lies over the top right corner of a marker of `layer`. */
export async function drawCountBadge(layer: MarkerLayer, label: string): Promise<string> {
  const { fill, textColor, fontSize, height, right, y } =
    layer === 'sites'
      ? { fill: WHITE, textColor: colors.site, fontSize: 10, height: 14, right: 51, y: MARKER_ANCHOR.y - 12 }
      : { fill: colors.primary, textColor: WHITE, fontSize: 11.5, height: 18, right: 57, y: 11 };
  const text = {
    text: `<span foreground="${textColor}">${label}</span>`,
    font: `Nunito Ultra-Bold ${fontSize}`,
    fontfile: resolveProjectPath(FONT_PATH),
    dpi: 72 * BITMAP_SCALE,
    rgba: true,
  };
  const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
  const textWidth = info.width / BITMAP_SCALE;
  const width = Math.max(height, textWidth + 9);
  return createSvg(`
    <rect x="${right - width}" y="${y - height / 2}" width="${width}" height="${height}" rx="${height / 2}"
      fill="${fill}" stroke="${textColor}" stroke-width="1.3"/>
    ${drawBitmap(data, right - width / 2, y, textWidth, info.height / BITMAP_SCALE)}`);
}

/** Draws the ring that lies under the marker of a focused sighting. */
export function drawHighlight(): string {
  const { x, y } = MARKER_ANCHOR;
  return createSvg(`
    <ellipse cx="${x}" cy="${y + 2}" rx="27" ry="12" fill="${colors.primary}" opacity="0.2"/>
    <ellipse cx="${x}" cy="${y + 2}" rx="15" ry="6.5" fill="${colors.primary}" opacity="0.45"/>
    <circle cx="${centreX}" cy="${centreY}" r="${radius + 4}" fill="${colors.primary}" stroke="${WHITE}" stroke-width="1.5"/>`);
}

export function drawUserPosition(): string {
  const { x, y } = MARKER_ANCHOR;
  return createSvg(`
    <circle cx="${x}" cy="${y}" r="15.5" fill="${colors.primary}" opacity="0.22"/>
    <circle cx="${x}" cy="${y}" r="7.5" fill="${colors.primary}" stroke="${WHITE}" stroke-width="3" filter="url(#shadow)"/>`);
}

export function drawPin(): string {
  const { x, y } = MARKER_ANCHOR;
  return createSvg(`
    <path d="M${x} ${y}c-5 -8 -15 -16 -15 -27a15 15 0 0 1 30 0c0 11 -10 19 -15 27z" fill="${colors.primary}"
      stroke="${WHITE}" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>
    <circle cx="${x}" cy="${y - 27}" r="5.5" fill="${WHITE}"/>`);
}
