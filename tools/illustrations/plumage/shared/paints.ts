import type { Color, Paint, PaintStyle, Pattern, PatternKind } from '../../core/types';

export const BLACK = '#17181b';
export const WHITE = '#fafaf6';

export const SOFT_BLACK = '#1a1a1e';
export const WARM_WHITE = '#f8f6f0';

export const resolvePaint = (paint: Paint): PaintStyle => (typeof paint === 'string' ? { color: paint } : paint);

export const softenEdge = (color: string, opacity = 1): PaintStyle => ({ color, edge: 'soft', opacity });
export const diffuseEdge = (color: string, opacity = 1): PaintStyle => ({ color, edge: 'diffuse', opacity });
export const sharpenEdge = (color: string): PaintStyle => ({ color, edge: 'sharp' });

/** Returns a paint of `groundColor` with one pattern. An undefined `groundColor` keeps the underlying paint. */
export const createPattern = (
  groundColor: string | undefined,
  kind: PatternKind,
  color: string,
  options: Omit<Pattern, 'kind' | 'color'> = {},
): PaintStyle => ({ color: groundColor, pattern: { kind, color, ...options } });

const bindPattern =
  (kind: PatternKind) =>
  (groundColor: Color | undefined, color: Color, size = 0.6, density = 1): PaintStyle =>
    createPattern(groundColor, kind, color, { size, density });

export const createStreaks = bindPattern('streaks');
export const createBars = bindPattern('bars');
export const createSpots = bindPattern('spots');
export const createDrops = bindPattern('drops');
export const createScales = bindPattern('scales');
export const createChevrons = bindPattern('chevrons');
export const createMottling = bindPattern('mottling');

/** Returns translucent streaks on `groundColor`; the default `size` suits the head. */
export const createFaintStreaks = (groundColor: Color, color: Color, size = 0.5, weight = 1) =>
  createPattern(groundColor, 'streaks', color, { size, weight, opacity: 0.75 });

/** Returns wide streaks on `groundColor`; the default `size` suits the mantle. */
export const createBoldStreaks = (groundColor: Color, color: Color, size = 1, weight = 1.3) =>
  createPattern(groundColor, 'streaks', color, { size, weight });

export const createVermiculation = (groundColor: string, color = '#55565a', opacity = 0.4) =>
  createPattern(groundColor, 'vermiculation', color, { opacity });
