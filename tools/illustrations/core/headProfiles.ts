import type { Point, PointList } from './types';

interface HeadProfile {
  /** Outline from the bill to the rear crown, and from the bill to the upper throat, in the head frame. */
  crown: PointList;
  chin: PointList;
  billBase: Point;
  eye: Point;
  eyeRadius: number;
}

export const HEAD_PROFILES = {
  round: {
    crown: '-0.8,-0.48 -0.14,-0.84 0.58,-0.68',
    chin: '-0.84,0.54',
    billBase: [-1.04, 0.06],
    eye: [-0.36, -0.14],
    eyeRadius: 0.145,
  },
  flat: {
    crown: '-0.78,-0.45 -0.14,-0.74 0.6,-0.6',
    chin: '-0.78,0.54',
    billBase: [-1.1, 0.05],
    eye: [-0.36, -0.15],
    eyeRadius: 0.14,
  },
  steep: {
    crown: '-0.82,-0.56 -0.2,-0.95 0.56,-0.76',
    chin: '-0.62,0.58',
    billBase: [-1.04, 0.12],
    eye: [-0.32, -0.18],
    eyeRadius: 0.14,
  },
  peaked: {
    crown: '-0.7,-0.52 0.1,-1.02 0.62,-0.84',
    chin: '-0.72,0.56',
    billBase: [-1.04, 0.08],
    eye: [-0.34, -0.16],
    eyeRadius: 0.14,
  },
  wedge: {
    crown: '-0.66,-0.6 -0.02,-0.88 0.64,-0.66',
    chin: '-0.56,0.62',
    billBase: [-1.05, 0.16],
    eye: [-0.3, -0.26],
    eyeRadius: 0.11,
  },
  raptor: {
    crown: '-0.7,-0.52 -0.06,-0.71 0.64,-0.56',
    chin: '-0.78,0.62',
    billBase: [-0.98, 0.04],
    eye: [-0.42, -0.2],
    eyeRadius: 0.15,
  },
  front: {
    crown: '-0.72,-0.64 -0.58,-0.75 0.04,-0.89 0.72,-0.64',
    chin: '-0.72,-0.64 -0.82,-0.53 -1,-0.06',
    billBase: [0, 0.08],
    eye: [-0.33, -0.06],
    eyeRadius: 0.14,
  },
} satisfies Record<string, HeadProfile>;

export type HeadProfileName = keyof typeof HEAD_PROFILES;
