import { drawFeathers, type Feather } from './feathers';
import type { Canvas } from './svg';
import type { Feathers, WingGroup, WingPlumage } from './types';

const FLIGHT_FEATHER_GROUPS: WingGroup[] = ['primaries', 'secondaries', 'tertials'];
const COVERT_GROUPS: WingGroup[] = ['greaterCoverts', 'medianCoverts', 'lesserCoverts'];

export function getGroupStyle(plumage: WingPlumage, group: WingGroup): Feathers {
  return plumage[group] ?? (COVERT_GROUPS.includes(group) ? plumage.coverts : undefined) ?? plumage.all;
}

/** Draws the groups of `layout` in array order. */
export function drawWingGroups(canvas: Canvas, layout: [WingGroup, Feather[]][], plumage: WingPlumage): string {
  return layout
    .map(([group, feathers]) =>
      drawFeathers(canvas, feathers, getGroupStyle(plumage, group), FLIGHT_FEATHER_GROUPS.includes(group)),
    )
    .join('');
}
