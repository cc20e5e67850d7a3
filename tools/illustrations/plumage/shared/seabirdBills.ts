import type { BillOutline } from '../../core/types';

/** Long and straight with a terminal hook, as in cormorants, frigatebirds and pelicans. */
export const HOOKED_SEABIRD_BILL: BillOutline = {
  culmen: '0,-0.5 0.35,-0.32 0.75,-0.24 0.93,-0.24 1,0.14 0.98,0.56',
  cuttingEdge: '0,0.1 0.6,0.08 0.9,0.12 0.98,0.56',
  lowerEdge: '0,0.5 0.5,0.38 0.92,0.32',
  gape: 0.9,
};
