import type {
  BodyPlan,
  FrameName,
  Mark,
  Paint,
  PaintStyle,
  Pattern,
  PatternKind,
  PointList,
  Shape,
} from '../../core/types';

export const BLACK = '#17181b';
export const WHITE = '#fafaf6';

export const resolvePaint = (paint: Paint): PaintStyle => (typeof paint === 'string' ? { color: paint } : paint);

/** Returns mark constructors bound to `frame` and `layer`. */
function createMarkFactory(frame: FrameName, layer?: Mark['layer']) {
  const createMark = (shape: Shape, paint: Paint): Mark => ({ frame, layer, ...shape, ...resolvePaint(paint) });
  return {
    fillPolygon: (polygon: PointList, paint: Paint) => createMark({ polygon }, paint),
    fillEllipse: (ellipse: Shape['ellipse'], paint: Paint) => createMark({ ellipse }, paint),
    fillBox: (box: Shape['box'], paint: Paint) => createMark({ box }, paint),
    drawStroke: (stroke: PointList, width: Shape['width'], paint: Paint) => createMark({ stroke, width }, paint),
  };
}

export const bill = createMarkFactory('bill');
export const billFront = createMarkFactory('bill', 'front');
export const body = createMarkFactory('body');
export const head = createMarkFactory('head');
export const headBehind = createMarkFactory('head', 'behind');
export const headFront = createMarkFactory('head', 'front');
export const plan = createMarkFactory('plan');
export const planBehind = createMarkFactory('plan', 'behind');
export const planFront = createMarkFactory('plan', 'front');
export const tail = createMarkFactory('tail');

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

export const overrideHead = (bodyPlan: BodyPlan, overrides: Partial<BodyPlan['head']>): BodyPlan => ({
  ...bodyPlan,
  head: { ...bodyPlan.head, ...overrides },
});

/** Returns `count` items, passing `createItem` a fraction from 0 to 1. */
export const createSeries = <Item>(count: number, createItem: (fraction: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => createItem(index / (count - 1)));
