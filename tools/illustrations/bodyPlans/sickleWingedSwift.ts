import { createSoaringPlan, type FlightShape } from './soaring';

const shape: FlightShape = {
  wing: {
    leadingEdge: '-84,20 wrist:-112,110 -66,250 30,400 150,530',
    trailingEdge: '50,20 wrist:14,125 32,250 82,390 150,530',
    surface: 'under',
  },
  tail: { tipX: 325, width: 52, tipWidth: 120, shape: 'forked' },
  head: { profile: 'flat', tilt: 42, eyeRadius: 0.18 },
};

export const swiftFromBelow = createSoaringPlan(shape);

export const swiftFromAbove = createSoaringPlan({ ...shape, wing: { ...shape.wing, surface: 'upper' } });
