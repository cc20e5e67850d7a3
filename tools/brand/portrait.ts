import { COLORS, type ColorScheme } from '../../theme/colors';
import { drawFigure } from '../illustrations/core/drawFigure';
import { ARTWORK_SIZE, createDocument, getBluethroat } from './document';

/** A square in the coordinates of the rendered figure. */
interface Crop {
  centerX: number;
  centerY: number;
  size: number;
}

/** Android shows the central 72 of an adaptive layer's 108 units. */
export const BLEED_SCALE = 108 / 72;

const ICON_CROP: Crop = { centerX: 216, centerY: 168, size: 366 };
const CIRCLE_CROP: Crop = { centerX: 212, centerY: 168, size: 392 };
/** Hides the renderer's grey contour, which is a halo at this magnification. */
const CONTOUR_STYLE = '<style>[stroke="#97a1a6"] { display: none }</style>';
const GRADIENT_STOPS = { light: ['#FFE9A8', '#FFBE45'], dark: ['#FAD08A', '#F0A73E'] };

function drawPortrait({ centerX, centerY, size }: Crop): string {
  const transform = `scale(${ARTWORK_SIZE / size}) translate(${size / 2 - centerX} ${size / 2 - centerY})`;
  return `${CONTOUR_STYLE}<g transform="${transform}">${drawFigure(getBluethroat())}</g>`;
}

function drawBackground(colorScheme: ColorScheme = 'light'): string {
  const [topColor, bottomColor] = GRADIENT_STOPS[colorScheme];
  return (
    `<linearGradient id="background" x2="0" y2="1"><stop stop-color="${topColor}"/>` +
    `<stop offset="1" stop-color="${bottomColor}"/></linearGradient>` +
    `<rect width="100%" height="100%" fill="url(#background)"/>`
  );
}

export const drawIconBackground = () => createDocument(drawBackground());

/** Includes a bleed to cut off, because blurred plumage fades at the edge of the document. */
export const drawIconForeground = () =>
  createDocument(drawPortrait({ ...ICON_CROP, size: ICON_CROP.size * BLEED_SCALE }));

/** The head and bib lie in the safe zone. The body continues to the edge, so that no mask shows where it ends. */
export const drawAdaptiveForeground = () =>
  createDocument(drawPortrait({ ...CIRCLE_CROP, size: CIRCLE_CROP.size * BLEED_SCALE }));

/** A disc, because Android masks the splash image with a circle. */
export function drawSplash(colorScheme: ColorScheme): string {
  const ring = `<circle cx="50%" cy="50%" r="49%" fill="none" stroke="${COLORS[colorScheme].surface}" stroke-width="2%"/>`;
  return createDocument(
    `<clipPath id="disc"><circle cx="50%" cy="50%" r="49%"/></clipPath>` +
      `<g clip-path="url(#disc)">${drawBackground(colorScheme)}${drawPortrait(CIRCLE_CROP)}</g>${ring}`,
  );
}
