import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import { getRangeLayers, getReportPoints } from '@/lib/ranges/rangeMap';
import type { RangeClass, Season, SwedishRange } from '@/lib/ranges/types';
import { getSwedenMap } from '@/services/guideContent';
import type { ColorToken } from '@/theme';

export const RANGE_COLORS: Record<RangeClass, ColorToken> = {
  occasional: 'rangeLow',
  regular: 'rangeMedium',
  frequent: 'rangeHigh',
};

/** Leaves room for the outline and for points on the coast. */
const MARGIN = 10;

export function SwedenRangeMap({ range, season, height }: { range: SwedishRange; season: Season; height: number }) {
  const colors = useColors();
  const clipId = `land${useId().replace(/\W/g, '')}`;
  const map = getSwedenMap();
  const [viewWidth, viewHeight] = [map.width + 2 * MARGIN, map.height + 2 * MARGIN];
  return (
    <Svg
      aria-hidden
      width={(height * viewWidth) / viewHeight}
      height={height}
      viewBox={`${-MARGIN} ${-MARGIN} ${viewWidth} ${viewHeight}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={map.landPath} />
        </ClipPath>
      </Defs>
      <Path d={map.landPath} fill={colors.rangeLand} fillRule="evenodd" />
      {range.kind === 'surface' && (
        <G clipPath={`url(#${clipId})`}>
          {getRangeLayers(range, season).map(({ rangeClass, path }) => (
            <Path key={rangeClass} d={path} fill={colors[RANGE_COLORS[rangeClass]]} fillRule="evenodd" />
          ))}
        </G>
      )}
      <Path d={map.lakesPath} fill={colors.water} fillRule="evenodd" />
      <Path d={map.landPath} fill="none" stroke={colors.outline} strokeWidth={1.6} strokeLinejoin="round" />
      {range.kind === 'points' &&
        getReportPoints(range, season).map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={8.5} fill={colors.rangeHigh} stroke={colors.surface} strokeWidth={2} />
        ))}
    </Svg>
  );
}
