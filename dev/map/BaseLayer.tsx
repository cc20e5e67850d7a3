import { memo, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop, Text } from 'react-native-svg';

import type { Coordinates } from '@/lib/catalog/types';
import { getCameraOffset, getPointsPerKm, type MapCamera, type Point, type Size } from '@/lib/explore/camera';
import { getAllSites, getAllTowns } from '@/services/catalog';
import type { MapPalette } from '@/services/device/map/palette';
import { FONTS } from '@/theme';

import { createLayerPath } from './shapes';

const MIN_TINT_ZOOM = 6.5;
const SITE_TINT_RADIUS_KM = 2;
const MIN_SITE_LABEL_ZOOM = 9.5;
const CITY_POPULATION = 60_000;
const LABEL_SPACING = { x: 96, y: 46 };

/** A town, or a site, which has no population. */
type LabelledPlace = { name: string; municipality: string; population?: number };

type Positioned<Item> = Point & { item: Item };

function listVisible<Item extends Coordinates>(
  items: readonly Item[],
  camera: MapCamera,
  { width, height }: Size,
): Positioned<Item>[] {
  return items
    .map((item) => {
      const { x, y } = getCameraOffset(camera, item);
      return { item, x: x + width / 2, y: y + height / 2 };
    })
    .filter(({ x, y }) => x > 0 && x < width && y > 0 && y < height);
}

/** The label of an earlier place displaces that of a later one. */
function selectLabels(places: Positioned<LabelledPlace>[]): Positioned<LabelledPlace>[] {
  const labels: Positioned<LabelledPlace>[] = [];
  for (const place of places) {
    const hasOverlap = labels.some(
      ({ x, y }) => Math.abs(x - place.x) < LABEL_SPACING.x && Math.abs(y - place.y) < LABEL_SPACING.y,
    );
    if (!hasOverlap) labels.push(place);
  }
  return labels;
}

function PlaceLabel({ place: { item, x, y }, palette }: { place: Positioned<LabelledPlace>; palette: MapPalette }) {
  const fontSize = (item.population ?? 0) >= CITY_POPULATION ? 12.5 : 10.5;
  // The label of a site leaves room for its marker.
  const offsetY = item.population === undefined ? 26 : 14;
  const textProps = { x, y: y + offsetY, fontSize, fontFamily: FONTS.semibold, textAnchor: 'middle' } as const;
  return (
    <>
      <Circle cx={x} cy={y} r={2} fill={palette.label} opacity={0.7} />
      <Text {...textProps} stroke={palette.land} strokeWidth={3} strokeLinejoin="round" opacity={0.85}>
        {item.name}
      </Text>
      <Text {...textProps} fill={palette.label}>
        {item.name}
      </Text>
    </>
  );
}

interface BaseLayerProps extends Size {
  camera: MapCamera;
  palette: MapPalette;
}

/** Coastline, lakes and town names. The tints around towns and sites are schematic, not their real extent. */
export const BaseLayer = memo(function BaseLayer({ camera, palette, ...size }: BaseLayerProps) {
  const id = useId();
  const landPath = createLayerPath('land', camera, size);
  const towns = listVisible(getAllTowns(), camera, size);
  const sites = listVisible(getAllSites(), camera, size);
  const labelledSites = camera.zoom >= MIN_SITE_LABEL_ZOOM ? sites.filter(({ item }) => item.isFeatured) : [];
  const pointsPerKm = getPointsPerKm(camera);
  const shoreProps = { fillRule: 'evenodd', stroke: palette.shore, strokeWidth: 0.7 } as const;

  return (
    <Svg {...size}>
      <Defs>
        <ClipPath id={`${id}land`}>
          <Path d={landPath} clipRule="evenodd" />
        </ClipPath>
        {(['park', 'urban'] as const).map((tint) => (
          <RadialGradient key={tint} id={`${id}${tint}`}>
            <Stop offset={0.35} stopColor={palette[tint]} stopOpacity={0.75} />
            <Stop offset={1} stopColor={palette[tint]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Path d={createLayerPath('neighborLand', camera, size)} fill={palette.land} fillRule="evenodd" opacity={0.6} />
      <Path d={landPath} fill={palette.land} {...shoreProps} />
      {camera.zoom >= MIN_TINT_ZOOM && (
        <G clipPath={`url(#${id}land)`}>
          {towns.map(({ item, x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={(item.population ** 0.4 / 24) * pointsPerKm}
              fill={`url(#${id}urban)`}
            />
          ))}
          {sites.map(({ item, x, y }) => (
            <Circle key={item.id} cx={x} cy={y} r={SITE_TINT_RADIUS_KM * pointsPerKm} fill={`url(#${id}park)`} />
          ))}
        </G>
      )}
      <Path d={createLayerPath('lakes', camera, size)} fill={palette.water} {...shoreProps} />
      {selectLabels([...towns, ...labelledSites]).map((place) => (
        <PlaceLabel key={`${place.item.name}/${place.item.municipality}`} place={place} palette={palette} />
      ))}
    </Svg>
  );
});
