import { add, mapPointList } from '../../core/geometry';
import type { BodyPlan, Point } from '../../core/types';

export const overrideHead = (bodyPlan: BodyPlan, overrides: Partial<BodyPlan['head']>): BodyPlan => ({
  ...bodyPlan,
  head: { ...bodyPlan.head, ...overrides },
});

export const overrideLegs = (bodyPlan: BodyPlan, overrides: Partial<NonNullable<BodyPlan['legs']>>): BodyPlan => ({
  ...bodyPlan,
  legs: bodyPlan.legs && { ...bodyPlan.legs, ...overrides },
});

/** Adds the far wing, raised from `root` in plan units, so that the figure shows its `underwing`. */
export const addRaisedWing = (bodyPlan: BodyPlan, root: Point): BodyPlan => ({
  ...bodyPlan,
  spreadWings: [
    {
      leadingEdge: mapPointList('-60,20 -56,-70 wrist:-40,-160 70,-260 240,-330', (point) => add(root, point)),
      trailingEdge: mapPointList('90,60 106,-30 wrist:124,-120 180,-220 240,-330', (point) => add(root, point)),
      surface: 'under',
      layer: 'behind',
    },
  ],
});
