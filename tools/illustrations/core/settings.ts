import {
  add,
  getBounds,
  getDirection,
  getItem,
  getSpindleWidths,
  interpolatePoint,
  outlineEllipse,
  outlineStroke,
  parseSpline,
  rotatePoint,
  samplePolyline,
  sampleRange,
  smoothPoints,
  type Bounds,
} from './geometry';
import { drawPattern } from './patterns';
import { darken, fillPolygons, lighten, strokeLines, type Canvas } from './svg';
import type { Color, PatternKind, Point, SettingKind } from './types';

interface Scene {
  canvas: Canvas;
  /** Midpoint of the feet, or of the waterline. */
  anchor: Point;
  /** Unit direction from the left foot to the right foot. */
  slope: Point;
  birdBounds: Bounds;
}
/** `extent` holds the points that must fit on the canvas. */
type Setting = { behind: string; front?: string; extent: Point[] };

const BARK = '#86705a';
const LEAF = '#7f9f62';
const WATER = '#6fa3bd';

const translatePoints = (origin: Point, points: string, isClosed = false) =>
  parseSpline(points, isClosed).map((point) => add(origin, point));

function drawSolid(
  canvas: Canvas,
  outline: Point[],
  color: Color,
  grain: Point,
  kind: PatternKind = 'streaks',
): string {
  const texture = [darken(color, 0.4), lighten(color, 0.3)].map((streakColor) =>
    drawPattern(canvas, outline, () => grain, { kind, color: streakColor, size: 1.3, weight: 0.65, opacity: 0.3 }),
  );
  const shadow = strokeLines(
    [[...outline, getItem(outline, 0)].map((point) => add(point, [-3, -5]))],
    darken(color, 0.6),
    10,
    0.2,
  );
  return fillPolygons([outline], color) + canvas.clip(texture.join('') + shadow, [outline]);
}

function drawLeaf(base: Point, degrees: number, length: number, width: number, color = LEAF): string {
  const midrib = parseSpline('0,0 0.5,-0.06 1,0').map((point) => add(base, rotatePoint(point, degrees), length));
  const widths = sampleRange(13, (t) => width * Math.sin(Math.PI * t ** 0.75));
  return fillPolygons([outlineStroke(midrib, widths)], color) + strokeLines([midrib], darken(color, 0.3), 1, 0.6);
}

function drawPerch({ canvas, anchor, slope }: Scene, width: number, foliage: 'leaves' | 'needles' | 'none'): Setting {
  const center = add(anchor, [0, width * 0.5 + 2]);
  const line = smoothPoints([
    add(add(center, slope, -235), [0, -6]),
    add(add(center, slope, -120), [0, 5]),
    center,
    add(center, slope, 70),
    add(add(center, slope, 165), [0, 22]),
  ]);
  const outline = outlineStroke(
    line,
    [0.3, 0.8, 1, 1.05, 1.1].map((factor) => factor * width),
  );
  const shoot = translatePoints(samplePolyline(line, 0.14), '0,0 -26,-26 -40,-62');
  const shootTip = samplePolyline(shoot, 1);
  const leaves =
    strokeLines([shoot], BARK, 4.5) +
    drawLeaf(shootTip, -112, 62, 28) +
    drawLeaf(samplePolyline(shoot, 0.55), -172, 54, 24, darken(LEAF, 0.12));
  const needles = sampleRange(70, (t, index) => {
    const base = samplePolyline(line, t * 0.3);
    return [base, add(base, rotatePoint([-canvas.random(26, 38), 0], canvas.random(25, 60) * (index % 2 ? 1 : -1)))];
  });
  const greenery = { leaves, needles: strokeLines(needles, '#557d58', 2.4), none: '' }[foliage];
  return {
    behind: greenery + drawSolid(canvas, outline, BARK, slope),
    extent: [...outline, add(shootTip, [-45, -60]), add(center, [0, 40])],
  };
}

function drawReed(scene: Scene): Setting {
  const { canvas, anchor, slope } = scene;
  const [start, end] = [add(add(anchor, slope, -250), [0, 8]), add(add(anchor, slope, 170), [0, 8])];
  const stem = outlineStroke([start, end], [9, 13]);
  const upright = translatePoints(start, '50,70 22,-80 -20,-250');
  const leaves =
    drawLeaf(samplePolyline(upright, 0.4), -128, 120, 15, '#a3ad6c') +
    drawLeaf(interpolatePoint(start, end, 0.3), 152, 130, 16, '#a3ad6c');
  const plume = sampleRange(12, (t) =>
    drawLeaf(samplePolyline(upright, 0.8 + t * 0.2), canvas.random(-160, -100), 48, 7, '#a58a6c'),
  );
  return {
    behind: strokeLines([upright], '#bba871', 5) + leaves + plume.join('') + drawSolid(canvas, stem, '#c4ae74', slope),
    extent: [...stem, ...upright, add(start, [-70, -295])],
  };
}

function drawGround({ canvas, anchor }: Scene, color: Color, hasGrass: boolean): Setting {
  const { random } = canvas;
  const outline = translatePoints(anchor, '-230,10 -140,-12 20,-16 170,-10 235,10 120,30 -90,32', true);
  const details = sampleRange(hasGrass ? 14 : 18, () => {
    const base = add(anchor, [random(70, 200) * (random() < 0.5 ? -1 : 1), random(-2, 18)]);
    if (!hasGrass)
      return fillPolygons([outlineEllipse(base, random(4, 11), random(2.5, 5))], darken(color, random(0.08, 0.4)));
    const blades = sampleRange(5, (t) => {
      const [lean, height] = [(t - 0.5) * 44 + random(-6, 6), random(20, 52)];
      return outlineStroke(
        smoothPoints([base, add(base, [lean * 0.3, -height * 0.6]), add(base, [lean, -height])]),
        [3.4, 2.4, 0],
      );
    });
    return fillPolygons(blades, darken(LEAF, random(0, 0.25)));
  });
  const shadow = fillPolygons([outlineEllipse(add(anchor, [10, 8]), 105, 11)], darken(color, 0.5), 0.22);
  return { behind: fillPolygons([outline], color, 0.75) + shadow + details.join(''), extent: outline };
}

function drawWater({ canvas, anchor }: Scene, halfWidth: number): Setting {
  const outline = outlineEllipse(add(anchor, [0, 8]), halfWidth, 38, 0, 65);
  const drawRipples = (count: number, minY: number, maxY: number, color: Color, opacity: number) => {
    const ripples = sampleRange(count, (t) => {
      const start = add(anchor, [(t - 0.5) * halfWidth * 1.5, canvas.random(minY, maxY)]);
      return outlineStroke(translatePoints(start, '-62,-1 0,3 62,-1'), getSpindleWidths(canvas.random(2.5, 5)));
    });
    return fillPolygons(ripples, color, opacity);
  };
  const reflection = fillPolygons(
    [outlineEllipse(add(anchor, [0, 6]), halfWidth * 0.72, 17)],
    darken(WATER, 0.45),
    0.3,
  );
  return {
    behind: fillPolygons([outline], WATER, 0.4) + reflection + drawRipples(8, 10, 30, '#e8f3f7', 0.55),
    front: drawRipples(8, -3, 0, lighten(WATER, 0.45), 0.95),
    extent: outline,
  };
}

function drawBlock({ canvas, anchor }: Scene, points: string, color: Color, grain: Point, kind?: PatternKind): Setting {
  const outline = translatePoints(anchor, points, true);
  return { behind: drawSolid(canvas, outline, color, grain, kind), extent: outline };
}

function drawTrunk(scene: Scene): Setting {
  const [top, bottom] = [
    scene.birdBounds.minY - scene.anchor[1] + 10,
    scene.birdBounds.maxY - scene.anchor[1] + 15,
  ].map(Math.round) as [number, number];
  const points = `-130,${top - 14}! -108,${top + 6}! -88,${top - 10}! -62,${top + 22}! -8,${top + 160} 34,0 44,${bottom}! -130,${bottom}! -122,0`;
  return drawBlock(scene, points, '#8d7d6b', [0, 1]);
}

const SETTINGS: Record<SettingKind, (scene: Scene) => Setting> = {
  twig: (scene) => drawPerch(scene, 19, 'leaves'),
  conifer: (scene) => drawPerch(scene, 18, 'needles'),
  branch: (scene) => drawPerch(scene, 36, 'none'),
  reed: drawReed,
  grass: (scene) => drawGround(scene, '#aebb88', true),
  shore: (scene) => drawGround(scene, '#c9bc9f', false),
  water: (scene) => drawWater(scene, (scene.birdBounds.maxX - scene.birdBounds.minX) * 0.54),
  shallows: (scene) => ({
    ...drawWater(scene, 220),
    front: fillPolygons([outlineEllipse(add(scene.anchor, [-16, 4]), 135, 22)], lighten(WATER, 0.3), 0.6),
  }),
  rock: (scene) =>
    drawBlock(
      scene,
      '-185,62! -160,26! -128,16 -104,-8! 10,-14 100,-4! 128,26! 160,36 176,64! 70,76 -70,74',
      '#9b9c98',
      [1, 0],
      'mottling',
    ),
  post: (scene) => drawBlock(scene, '-78,2! 0,-8 74,2! 76,104! 0,112 -76,104!', '#9a8a74', [0, 1]),
  trunk: drawTrunk,
  flight: () => ({ behind: '', extent: [] }),
};

export function drawSetting(canvas: Canvas, kind: SettingKind, feet: Point[], waterline: number | undefined): Setting {
  const birdBounds = getBounds(canvas.silhouette.flat());
  const sortedFeet = feet.toSorted((a, b) => a[0] - b[0]);
  const fallback: Point = [(birdBounds.minX + birdBounds.maxX) / 2, waterline ?? birdBounds.maxY];
  const [left = fallback, right = left] = kind === 'water' ? [] : sortedFeet;
  return SETTINGS[kind]({
    canvas,
    anchor: interpolatePoint(left, right, 0.5),
    slope: getDirection(left, right),
    birdBounds,
  });
}
