import { mapPointList, rotatePoint } from '../core/geometry';
import type { BodyPlan, Point, PointList, SpreadWing } from '../core/types';
import type { FlightShape } from './soaring';

const BODY_AXIS_DEGREES = 42;
/** Foreshortening of the lower wing. */
const LOWER_WING_SCALE = 0.72;

const rotateToPlan = (point: Point) => rotatePoint(point, BODY_AXIS_DEGREES);

function transformPoints(points: PointList, transformY = (y: number) => y): PointList {
  return mapPointList(points, ([x, y]) => rotateToPlan([x, transformY(y)]));
}

/** Creates the plan of a banking bird whose body is in profile and whose wings both show `wing.surface`. */
function createGlidingPlan({ wing, tail: { tipX, ...tail }, head }: FlightShape): BodyPlan {
  const isFromBelow = wing.surface === 'under';
  const nearRootOffset = isFromBelow ? 16 : -14;
  const createWing = (spanScale: number, isNear: boolean): SpreadWing => {
    const transformY = (y: number) => y * spanScale + (isNear ? nearRootOffset : 0);
    return {
      ...wing,
      leadingEdge: transformPoints(wing.leadingEdge, transformY),
      trailingEdge: transformPoints(wing.trailingEdge, transformY),
      layer: isNear ? 'front' : 'behind',
    };
  };
  return {
    head: { center: rotateToPlan([-178, -4]), radius: 53, profile: 'round', tilt: 24, stretch: 1.06, ...head },
    dorsal: transformPoints('nape:-132,-46 hindneck:-94,-50 mantle:-30,-56 back:45,-52 rump:115,-38 uppertail:175,-22'),
    ventral: transformPoints('throat:-168,46 foreneck:-110,56 breast:-30,66 belly:45,62 vent:115,44 undertail:175,22'),
    spreadWings: [createWing(-1, isFromBelow), createWing(LOWER_WING_SCALE, !isFromBelow)],
    tail: { ...tail, base: rotateToPlan([120, 0]), tip: rotateToPlan([tipX, 0]), spread: true },
    setting: 'flight',
  };
}

const shearwaterShape: FlightShape = {
  wing: {
    leadingEdge: '-78,10 -88,130 wrist:-94,260 -56,410 30,570',
    trailingEdge: '66,10 52,130 wrist:42,270 44,420 30,570',
    surface: 'under',
  },
  tail: { tipX: 262, width: 50, tipWidth: 62, shape: 'rounded' },
};

export const shearwater = createGlidingPlan(shearwaterShape);

export const fulmar = createGlidingPlan({
  wing: {
    leadingEdge: '-76,10 -84,120 wrist:-88,250 -58,390 14,530',
    trailingEdge: '76,10 64,120 wrist:54,256 48,400 14,530',
    surface: 'upper',
  },
  tail: { tipX: 256, width: 56, tipWidth: 84, shape: 'rounded' },
  head: { radius: 58, profile: 'steep' },
});

export const albatross = createGlidingPlan({
  wing: {
    leadingEdge: '-70,10 -76,170 wrist:-90,360 -54,530 30,690',
    trailingEdge: '56,10 42,170 wrist:24,370 28,540 30,690',
    surface: 'under',
  },
  tail: { tipX: 244, width: 52, tipWidth: 70, shape: 'rounded' },
  head: { radius: 57, profile: 'flat' },
});

export const frigatebird = createGlidingPlan({
  wing: {
    leadingEdge: '-76,10 -108,130 wrist:-166,270 -82,460 110,680',
    trailingEdge: '76,10 44,130 wrist:-10,280 26,470 110,680',
    surface: 'under',
  },
  tail: { tipX: 500, width: 44, tipWidth: 130, shape: 'streamers' },
  head: { radius: 46, profile: 'flat' },
});

export const gannetInFlight = createGlidingPlan({
  wing: {
    leadingEdge: '-66,10 -78,140 wrist:-100,290 -48,460 60,630',
    trailingEdge: '72,10 56,140 wrist:34,300 44,470 60,630',
    surface: 'upper',
  },
  tail: { tipX: 340, width: 64, tipWidth: 40, shape: 'pointed' },
  head: { radius: 48, profile: 'flat', tilt: 32, stretch: 1.2, eye: [-0.62, -0.14] },
});
