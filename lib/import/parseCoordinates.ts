import type { Coordinates } from '@/lib/catalog/types';
import { roundCoordinate } from '@/lib/places/placeNames';

import { parseDecimal } from './parseCells';
import { isInSweden, RT_90, SWEREF_99_TM } from './swedishGeography';

const DEGREES_PATTERN =
  /^([NSEWOÖV]?) ?([\d.,]+) ?(?:[°º] ?(?:([\d.,]+) ?['′’] ?(?:([\d.,]+) ?(?:"|″|”|''))?)?)? ?([NSEWOÖV]?)$/i;

/** Parses metres, decimal degrees, or degrees with minutes, seconds and a compass letter. */
function parseAxis(text: string): number {
  const decimal = parseDecimal(text);
  const match = Number.isNaN(decimal) && text.length < 40 && DEGREES_PATTERN.exec(text);
  if (!match) return decimal;
  const [, prefix, degrees = '', minutes = '0', seconds = '0', suffix] = match;
  const sign = /[SWV]/i.test(`${prefix}${suffix}`) ? -1 : 1;
  return sign * (parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600);
}

/** The eastings of the two Swedish grids do not overlap, so the value identifies the grid. */
function convertGridPosition(northing: number, easting: number): Coordinates | null {
  if (northing < 6_000_000 || northing > 7_750_000 || easting < 150_000 || easting > 1_950_000) return null;
  const { x, y } = (easting < 1_100_000 ? SWEREF_99_TM : RT_90).inverse({ x: easting, y: northing });
  return { lat: roundCoordinate(y), lng: roundCoordinate(x) };
}

/** Parses WGS84, SWEREF 99 TM or RT90 coordinates; null when they are none of these. */
export function parseCoordinates(northText: string, eastText: string): Coordinates | null {
  const north = parseAxis(northText);
  // An easting has one group separator in SWEREF 99 TM, where it looks like a decimal mark.
  const east = parseAxis(north > 1e6 ? eastText.replace(/^(\d{3})[.,](\d{3})(?!\d)/, '$1$2') : eastText);
  if (Number.isNaN(north) || Number.isNaN(east)) return null;
  if (Math.abs(north) <= 90 && Math.abs(east) <= 180) return { lat: north, lng: east };
  return convertGridPosition(Math.max(north, east), Math.min(north, east));
}

/** X is the northing in Swedish surveying and the longitude in GIS, so the order that lies in Sweden is taken. */
export function parseUnorderedCoordinates(xText: string, yText: string): Coordinates | null {
  const candidates = [parseCoordinates(xText, yText), parseCoordinates(yText, xText)];
  return candidates.find((candidate) => candidate && isInSweden(candidate)) ?? null;
}

/** Parses both axes from one cell, north first: "59.33, 18.06" or "59,33 18,06". */
export function parsePosition(text: string): Coordinates | null {
  const parts = [/;|,\s/, /\s+/, /,/].map((separator) => text.split(separator)).find((values) => values.length === 2);
  return parts ? parseCoordinates(parts[0]?.trim() ?? '', parts[1]?.trim() ?? '') : null;
}
