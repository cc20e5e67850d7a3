import { mapPointList, rotatePoint } from '../core/geometry';
import type { BodyPlan, Point, PointList, SpreadWing } from '../core/types';

/** Coordinates have x along the body axis and y along the wingspan, with the origin at the body centre. */
export interface FlightShape {
  wing: Omit<SpreadWing, 'layer'>;
  tail: Pick<BodyPlan['tail'], 'width' | 'tipWidth' | 'shape'> & { tipX: number };
  head?: Partial<BodyPlan['head']>;
}

const BODY_AXIS_DEGREES = 56;
const HEAD_TILT_DEGREES = 30;

const rotateToPlan = (point: Point) => rotatePoint(point, BODY_AXIS_DEGREES);

function transformPoints(points: PointList, spanSign = 1): PointList {
  return mapPointList(points, ([x, y]) => rotateToPlan([x, y * spanSign]));
}

/** Creates the plan of a bird seen from below or above, with `wing` mirrored across the body axis. */
export function createSoaringPlan({ wing, tail: { tipX, ...tail }, head }: FlightShape): BodyPlan {
  return {
    head: { center: rotateToPlan([-146, 4]), radius: 44, profile: 'raptor', tilt: HEAD_TILT_DEGREES, ...head },
    dorsal: transformPoints('nape:-116,-34 hindneck:-78,-44 mantle:-20,-54 back:45,-50 rump:105,-37 uppertail:160,-22'),
    ventral: transformPoints('throat:-128,46 foreneck:-84,48 breast:-20,56 belly:45,52 vent:105,38 undertail:160,22'),
    spreadWings: [-1, 1].map((spanSign) => ({
      ...wing,
      leadingEdge: transformPoints(wing.leadingEdge, spanSign),
      trailingEdge: transformPoints(wing.trailingEdge, spanSign),
      layer: 'behind',
    })),
    tail: { ...tail, base: rotateToPlan([95, 0]), tip: rotateToPlan([tipX, 0]), spread: true },
    setting: 'flight',
  };
}
