import type { BillShapeName } from './billShapes';
import type { HeadProfileName } from './headProfiles';
import type { RegionName } from './regions';

export type Point = readonly [x: number, y: number];
/** Spline control points as `'x,y x,y'`. The suffix `!` makes a corner; the prefix `name:` makes a landmark. */
export type PointList = string;
/** `#rrggbb`. */
export type Color = string;

export type PatternKind = 'streaks' | 'bars' | 'spots' | 'drops' | 'scales' | 'chevrons' | 'vermiculation' | 'mottling';
export interface Pattern {
  kind: PatternKind;
  color: Color;
  /** Multipliers of the defaults of `kind`. */
  size?: number;
  density?: number;
  weight?: number;
  opacity?: number;
}
export interface PaintStyle {
  color?: Color;
  edge?: 'sharp' | 'feathered' | 'soft' | 'diffuse';
  opacity?: number;
  pattern?: Pattern | Pattern[];
}
export type Paint = Color | PaintStyle;

export type FrameName = 'head' | 'body' | 'wing' | 'tail' | 'bill' | 'plan';
/** Exactly one of `polygon`, `stroke`, `ellipse` and `box`, in the units of a frame. */
export interface Shape {
  polygon?: PointList;
  stroke?: PointList;
  /** Width of `stroke`: its maximum, or samples from start to end. In head radii in the head frame, else plan units. */
  width?: number | number[];
  ellipse?: [centerX: number, centerY: number, radiusX: number, radiusY: number, degrees?: number];
  box?: [minX: number, minY: number, maxX: number, maxY: number];
}
export interface Mark extends Shape, PaintStyle {
  frame: FrameName;
  /** Without a layer the mark is clipped to its part. With one it is an appendage that extends the silhouette. */
  layer?: 'behind' | 'front';
  /** Repeats the mark with x negated, for front-facing heads. */
  mirror?: boolean;
  /** Restricts a wing mark to the spread wings that show this surface. */
  surface?: 'upper' | 'under';
}

export interface FeatherStyle {
  color: Color;
  /** Pale fringe; `edgeWidth` is in plan units. */
  edge?: Color;
  edgeWidth?: number;
  tip?: Color;
  tipLength?: number;
  base?: Color;
  baseLength?: number;
  /** Pointed shaft mark; `centerWidth` is a fraction of the feather width. */
  center?: Color;
  centerWidth?: number;
  bars?: Color;
  notches?: Color;
  barCount?: number;
  barWidth?: number;
  /** Subterminal spot. */
  mirror?: Color;
  /** Cross bands as fractions of the length from the base. */
  bands?: [start: number, end: number, color: Color][];
  /** Replacement style for the `outerCount` outermost feathers of the group. */
  outer?: Feathers;
  outerCount?: number;
}
export type Feathers = Color | FeatherStyle;
export type WingGroup =
  | 'scapulars'
  | 'lesserCoverts'
  | 'medianCoverts'
  | 'greaterCoverts'
  | 'alula'
  | 'primaryCoverts'
  | 'tertials'
  | 'secondaries'
  | 'primaries';
/** `coverts` styles every covert group that is not named; `all` styles every other group except the scapulars. */
export type WingPlumage = { all: Feathers; coverts?: Feathers } & Partial<Record<WingGroup, Feathers>>;

export interface BillOutline {
  /** Each line runs from the base (x = 0) to the tip (x = 1); y is -0.5 to 0.5 at the base. */
  culmen: PointList;
  cuttingEdge: PointList;
  lowerEdge: PointList;
  /** Distance that the gape reaches into the face, in bill depths. */
  gape: number;
  nostril?: Point;
  /** Draws the lower mandible over the upper one. */
  isCrossed?: boolean;
}
export interface Bill {
  shape: BillShapeName | BillOutline;
  /** In head radii. */
  length: number;
  depth: number;
  /** Tip deflection as a fraction of the length: positive is decurved, negative upturned. */
  curve?: number;
  color: Color;
  lowerColor?: Color;
  tip?: Color;
  tipLength?: number;
  base?: Color;
  baseLength?: number;
  cere?: Color;
  gonysSpot?: Color;
}

export type TailShape = 'square' | 'rounded' | 'notched' | 'forked' | 'graduated' | 'pointed' | 'streamers';
export type FootType =
  'perching' | 'wading' | 'webbed' | 'running' | 'talons' | 'climbing' | 'threeToedClimbing' | 'creeping';
export type SettingKind =
  | 'twig'
  | 'conifer'
  | 'branch'
  | 'reed'
  | 'grass'
  | 'rock'
  | 'shore'
  | 'water'
  | 'shallows'
  | 'trunk'
  | 'post'
  | 'flight';

export interface FoldedWing {
  shoulder: Point;
  tip: Point;
  width: number;
  /** Fraction of the wing length by which the primaries pass the tertials. */
  projection?: number;
  /** Fraction of the wing width that the flank feathers hide. */
  flankCover?: number;
}
export interface SpreadWing {
  /** Both edges run from the root to the tip and contain the landmark `wrist`. */
  leadingEdge: PointList;
  trailingEdge: PointList;
  surface: 'upper' | 'under';
  layer: 'behind' | 'front';
  /** Number of separated outer primaries. */
  fingerCount?: number;
}
export interface BodyPlan {
  /** `tilt` is in degrees, positive with the bill raised. `stretch` lengthens the head frame along x. */
  head: {
    center: Point;
    radius: number;
    profile: HeadProfileName;
    tilt?: number;
    stretch?: number;
    eye?: Point;
    eyeRadius?: number;
  };
  /** Continues the head profile through the landmarks nape, hindneck, mantle, back, rump and uppertail. */
  dorsal: PointList;
  /** Continues the head profile through the landmarks throat, foreneck, breast, belly, vent and undertail. */
  ventral: PointList;
  wing?: FoldedWing;
  spreadWings?: SpreadWing[];
  /** `spread` shows both halves of the tail, with outer feathers on either side. */
  tail: { base: Point; tip: Point; width: number; tipWidth?: number; shape: TailShape; spread?: boolean };
  /** Each leg is `'hip heel foot'`, the far leg first. `thighWidth` is the width of the feathering at the hip. */
  legs?: { joints: PointList[]; thickness: number; foot: FootType; toeLength: number; thighWidth?: number };
  setting: SettingKind;
  /** The y of the water surface, for the setting `water`. */
  waterline?: number;
}

/** Multipliers of the plan's values, except where stated. */
export interface Proportions {
  head?: number;
  neck?: number;
  plumpness?: number;
  legLength?: number;
  legThickness?: number;
  wingLength?: number;
  /** Replaces `FoldedWing.projection`. */
  wingProjection?: number;
  tailLength?: number;
  tailWidth?: number;
  tailShape?: TailShape;
  /** Degrees by which the tail is raised. */
  tailLift?: number;
}

export type PlumageName = 'adult' | 'male' | 'female' | 'summer' | 'winter' | 'juvenile';
export interface Figure {
  speciesId: string;
  plumage: PlumageName;
  plan: BodyPlan;
  setting?: SettingKind;
  proportions?: Proportions;
  bill: Bill;
  eye?: { iris?: Color; ring?: Color; ringWidth?: number; size?: number; brow?: boolean };
  /** `feathering` is the feathered fraction of the leg from hip to foot. */
  legs?: { color: Color; footColor?: Color; thigh?: Color; feathering?: number };
  upperparts: Color;
  underparts: Color;
  regions?: Partial<Record<RegionName, Paint>>;
  wing: WingPlumage;
  underwing?: WingPlumage;
  tail: Feathers;
  /** `angle` is in degrees above the backward direction; `position` is in the head frame. */
  crest?: {
    color: Color;
    tip?: Color;
    length: number;
    angle: number;
    spread?: number;
    count?: number;
    position?: Point;
  };
  /** For the head profile `front`. */
  facialDisc?: { color: Color; rim: Color; brows?: Color; rings?: Color; size?: number };
  marks?: Mark[];
  /** A wider, paler contour, for plumage close to the card colour of the dark theme. */
  hasBoldContour?: boolean;
}
/** A figure without its key, shared by related species or plumages. */
export type FigureBase = Omit<Figure, 'speciesId' | 'plumage'>;
