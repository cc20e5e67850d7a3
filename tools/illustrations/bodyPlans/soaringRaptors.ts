import { createSoaringPlan, type FlightShape } from './soaring';

const kiteWing: FlightShape['wing'] = {
  leadingEdge: '-72,20 -88,120 wrist:-118,240 -94,370 -40,490',
  trailingEdge: '96,20 92,130 wrist:74,290 66,400 26,464 -40,490',
  surface: 'under',
  fingerCount: 5,
};

export const soaringKite = createSoaringPlan({
  wing: kiteWing,
  tail: { tipX: 390, width: 64, tipWidth: 230, shape: 'forked' },
});

export const soaringBuzzard = createSoaringPlan({
  wing: {
    leadingEdge: '-72,20 -84,110 wrist:-108,225 -104,335 -76,440',
    trailingEdge: '104,20 122,130 wrist:108,280 64,382 2,428 -76,440',
    surface: 'under',
    fingerCount: 5,
  },
  tail: { tipX: 310, width: 70, tipWidth: 190, shape: 'rounded' },
});

export const soaringEagle = createSoaringPlan({
  wing: {
    leadingEdge: '-72,20 -84,130 wrist:-104,270 -108,390 -98,510',
    trailingEdge: '112,20 132,160 wrist:122,345 82,456 2,508 -98,510',
    surface: 'under',
    fingerCount: 7,
  },
  tail: { tipX: 290, width: 80, tipWidth: 200, shape: 'rounded' },
});

export const soaringOsprey = createSoaringPlan({
  wing: {
    leadingEdge: '-66,20 -92,120 wrist:-136,235 -96,370 -14,500',
    trailingEdge: '96,20 78,130 wrist:46,275 58,390 42,460 -14,500',
    surface: 'under',
    fingerCount: 4,
  },
  tail: { tipX: 280, width: 66, tipWidth: 140, shape: 'square' },
});
