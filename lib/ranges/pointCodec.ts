import type { MapPoint } from './types';

// A point is four characters: x and y as two base-36 digits each. A space separates rings.
const RADIX = 36;
const DIGIT_COUNT = 2;
const RING_SEPARATOR = ' ';

function encodeCoordinate(coordinate: number): string {
  const rounded = Math.round(coordinate);
  if (!(rounded >= 0 && rounded < RADIX ** DIGIT_COUNT)) {
    throw new RangeError(`coordinate must be from 0 to ${RADIX ** DIGIT_COUNT - 1}, received ${coordinate}`);
  }
  return rounded.toString(RADIX).padStart(DIGIT_COUNT, '0');
}

export function encodePoints(points: readonly MapPoint[]): string {
  return points.flat().map(encodeCoordinate).join('');
}

export function decodePoints(encoded: string): MapPoint[] {
  const decodeCoordinate = (offset: number) => parseInt(encoded.slice(offset, offset + DIGIT_COUNT), RADIX);
  const points: MapPoint[] = [];
  for (let offset = 0; offset < encoded.length; offset += 2 * DIGIT_COUNT) {
    points.push([decodeCoordinate(offset), decodeCoordinate(offset + DIGIT_COUNT)]);
  }
  return points;
}

export function encodeRings(rings: readonly (readonly MapPoint[])[]): string {
  return rings.map(encodePoints).join(RING_SEPARATOR);
}

export function decodeRings(encoded: string): MapPoint[][] {
  return encoded === '' ? [] : encoded.split(RING_SEPARATOR).map(decodePoints);
}
