import { sampleRange } from '../../core/geometry';
import type { FeatherStyle, Figure, Mark, Paint, Pattern, PointList } from '../../core/types';
import { body, plan, planFront } from './marks';
import { BLACK, createPattern, diffuseEdge, resolvePaint, WHITE } from './paints';

/** Flank outlines in plan units. `DIVING_FLANK` fits the plans `divingDuck` and `seaDuck`. */
export const DABBLING_FLANK = '350,520! 334,456 362,408 450,390 560,400 660,404 706,424 714,470 694,520!';
export const DIVING_FLANK = '362,520! 344,458 374,410 450,402 540,410 628,396 686,418 704,468 686,520!';
export const SAWBILL_FLANK = '340,520! 326,474 360,444 460,440 580,446 690,440 750,462 746,496 720,520!';

const FLANK_TEXTURE: Pattern[] = [
  { kind: 'streaks', color: '#ffffff', weight: 0.5, opacity: 0.09 },
  { kind: 'streaks', color: '#2a1c10', weight: 0.5, opacity: 0.06 },
];

/** Paints the flank over the lower edge of the wing, with a shadow at the waterline. */
export const createFlank = (outline: PointList, paint: Paint): Mark[] => [
  planFront.fillPolygon(outline, { edge: 'feathered', pattern: FLANK_TEXTURE, ...resolvePaint(paint) }),
  planFront.fillEllipse([500, 508, 205, 30], diffuseEdge('#2b2f3a', 0.2)),
];

export const createBreast = (paint: Paint): Mark =>
  plan.fillPolygon('120,380! 236,366 330,338! 372,330! 384,400 380,560! 120,560!', paint);
export const createStern = (paint: Paint): Mark => plan.fillBox([680, 300, 900, 560], paint);
export const createHood = (paint: Paint, endX = 1.7): Mark => body.fillBox([-1, -1, endX, 2], paint);

export const createSpeculum = (color: string, tip = WHITE): FeatherStyle => ({
  color,
  bands: [[0.8, 0.9, BLACK]],
  tip,
  tipLength: 0.1,
});

/** Returns four elongated scapulars, each with a shaft stripe. */
export const createScapularPlumes = (color: string, shaftColor: string): Mark[] =>
  sampleRange(4, (fraction) => {
    const [x, y] = [560 - 110 * fraction, 334 + 14 * fraction];
    const shaft = `${x},${y} ${x + 90},${y + 12} ${x + 180},${y + 46}`;
    return [planFront.drawStroke(shaft, 19, color), planFront.drawStroke(shaft, 7, shaftColor)];
  }).flat();

/** Returns the brown plumage of a female dabbling duck; `flankMarks` belongs first in `marks`. */
export function createMottledPlumage(groundColor: string, darkColor: string, headColor: string) {
  const paint = createPattern(groundColor, 'chevrons', darkColor, {
    size: 1.3,
    weight: 1.7,
    density: 1.2,
    opacity: 0.85,
  });
  const feathers = { color: darkColor, edge: groundColor, edgeWidth: 2.8 };
  const plumage = {
    upperparts: groundColor,
    underparts: groundColor,
    regions: {
      body: createPattern(undefined, 'chevrons', darkColor, { size: 0.75, weight: 1.7, density: 1.2, opacity: 0.8 }),
      hood: { ...createPattern(headColor, 'streaks', darkColor, { size: 0.4, opacity: 0.5 }), edge: 'soft' },
      crown: { color: darkColor, edge: 'soft', opacity: 0.85 },
    },
    wing: { all: feathers, scapulars: { ...feathers, edgeWidth: 3.5 } },
    tail: feathers,
  } satisfies Partial<Figure>;
  return { plumage, flankMarks: createFlank(DABBLING_FLANK, paint) };
}
