import { Circle, Line, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

interface CurveChartProps extends ChartProps {
  values: number[];
  /** Drawn as a dashed line. */
  comparisonValues: number[] | null;
}

function createLinePath(values: number[], { getX, getY }: Plot): string {
  return values
    .map((value, index) => `${index === 0 ? 'M' : 'L'}${getX(index).toFixed(1)} ${getY(value).toFixed(1)}`)
    .join('');
}

export function CurveChart({ values, comparisonValues, ...chartProps }: CurveChartProps) {
  const colors = useColors();
  const { selectedIndex } = chartProps;
  const selectedValue = values[selectedIndex];

  function renderCurves(plot: Plot) {
    const { getX, getY } = plot;
    const linePath = createLinePath(values, plot);
    return (
      <>
        <Path d={`${linePath}V${getY(0)}H${getX(0)}Z`} fill={colors.primary} fillOpacity={0.14} />
        {comparisonValues && (
          <Path
            d={createLinePath(comparisonValues, plot)}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.75}
            strokeDasharray="4 4"
          />
        )}
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={getY(0)}
          y2={getY(selectedValue ?? comparisonValues?.[selectedIndex] ?? 0)}
          stroke={colors.outline}
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.75}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {selectedValue !== undefined && (
          <Circle
            cx={getX(selectedIndex)}
            cy={getY(selectedValue)}
            r={5.5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame {...chartProps} maxValue={Math.max(0, ...values, ...(comparisonValues ?? []))}>
      {renderCurves}
    </ChartFrame>
  );
}
