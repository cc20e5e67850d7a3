import { memo, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop, Text } from 'react-native-svg';

import type { Coordinates, Town } from '@/lib/catalog/types';
import { getCameraOffset, getPointsPerKm, type MapCamera, type Point, type Size } from '@/lib/explore/camera';
import { getAllSites, getAllTowns } from '@/services/catalog';
import type { MapPalette } from '@/services/device/map/palette';
import { FONTS } from '@/theme';

import { createLayerPath } from './shapes';

const MIN_TINT_ZOOM = 6.5;
const RESERVE_TINT_RADIUS_KM = 2;
const CITY_POPULATION = 60_000;
const LABEL_SPACING = { x: 96, y: 46 };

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

/** `towns` are sorted by population, so a larger town's label displaces a smaller one's. */
function selectLabels(towns: Positioned<Town>[]): Positioned<Town>[] {
  const labels: Positioned<Town>[] = [];
  for (const town of towns) {
    const hasOverlap = labels.some(
      ({ x, y }) => Math.abs(x - town.x) < LABEL_SPACING.x && Math.abs(y - town.y) < LABEL_SPACING.y,
    );
    if (!hasOverlap) labels.push(town);
  }
  return labels;
}

function TownLabel({ town: { item, x, y }, palette }: { town: Positioned<Town>; palette: MapPalette }) {
  const fontSize = item.population >= CITY_POPULATION ? 12.5 : 10.5;
  const textProps = { x, y: y + 14, fontSize, fontFamily: FONTS.semibold, textAnchor: 'middle' } as const;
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

/** Coastline, lakes and town names. The tints around towns and reserves are schematic, not their real extent. */
export const BaseLayer = memo(function BaseLayer({ camera, palette, ...size }: BaseLayerProps) {
  const id = useId();
  const landPath = createLayerPath('land', camera, size);
  const towns = listVisible(getAllTowns(), camera, size);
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
          {listVisible(getAllSites(), camera, size).map(({ item, x, y }) => (
            <Circle key={item.id} cx={x} cy={y} r={RESERVE_TINT_RADIUS_KM * pointsPerKm} fill={`url(#${id}park)`} />
          ))}
        </G>
      )}
      <Path d={createLayerPath('lakes', camera, size)} fill={palette.water} {...shoreProps} />
      {selectLabels(towns).map((town) => (
        <TownLabel key={`${town.item.name}/${town.item.municipality}`} town={town} palette={palette} />
      ))}
    </Svg>
  );
});
