import type { Figure, Mark, WingPlumage } from '../../core/types';
import { bill, head } from './marks';
import { BLACK, sharpenEdge, softenEdge } from './paints';

export const GULL_WHITE = '#fcfcfa';
export const PALE_GRAY = '#c5ced5';

type Plumage = Pick<Figure, 'upperparts' | 'underparts' | 'regions' | 'wing' | 'tail'>;

/** Returns a white bird with a `mantleColor` back and wing. `primaries` defaults to black with white tips. */
export function createGullPlumage(
  mantleColor: string,
  primaries: WingPlumage['primaries'] = { color: BLACK, tip: GULL_WHITE, tipLength: 0.035 },
): Plumage {
  return {
    upperparts: GULL_WHITE,
    underparts: GULL_WHITE,
    regions: { mantle: { color: mantleColor, edge: 'feathered' } },
    wing: {
      all: mantleColor,
      scapulars: mantleColor,
      tertials: { color: mantleColor, tip: GULL_WHITE, tipLength: 0.12 },
      secondaries: { color: mantleColor, tip: GULL_WHITE, tipLength: 0.08 },
      primaries,
    },
    tail: GULL_WHITE,
  };
}

export const createBillBand = (startX: number, endX: number, color = BLACK): Mark =>
  bill.fillBox([startX, -2, endX, 2], color);

export const createFullHood = (color: string): Mark =>
  head.fillPolygon('-1.5,-1.3! 1.3,-1.3! 1.2,0.1! 0.7,0.6 0,1.05 -0.7,1.3! -1.5,1.3!', color);

export const createEyeCrescents = (width: number): Mark[] => [
  head.drawStroke('-0.48,-0.33 -0.3,-0.36 -0.15,-0.23', width, sharpenEdge(GULL_WHITE)),
  head.drawStroke('-0.46,0.04 -0.29,0.07 -0.15,-0.05', width, sharpenEdge(GULL_WHITE)),
];

export const EAR_SPOT = head.fillEllipse([0.3, 0.08, 0.19, 0.26], softenEdge('#2e2c2c'));
