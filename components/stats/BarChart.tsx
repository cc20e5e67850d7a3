import { G, Rect, Text as SvgText } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';
import { FONTS } from '@/theme';

import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

const MAX_BAR_WIDTH = 44;
const MIN_BAR_WIDTH = 1.5;

/** Each bar carries its value where there is room for all of them. */
export function BarChart({ values, ...chartProps }: ChartProps & { values: number[] }) {
  const colors = useColors();
  const maxValue = Math.max(0, ...values);

  function renderBars({ slotWidth, fontSize, getX, getY }: Plot) {
    const barWidth = Math.min(MAX_BAR_WIDTH, Math.max(MIN_BAR_WIDTH, slotWidth * 0.72));
    const hasValueLabels = slotWidth > String(maxValue).length * fontSize * 0.7;
    return values.map((value, index) => {
      if (value === 0) return null;
      const isEmphasized = index === chartProps.selectedIndex || barWidth === MIN_BAR_WIDTH;
      return (
        <G key={index}>
          <Rect
            x={getX(index) - barWidth / 2}
            y={getY(value)}
            width={barWidth}
            height={getY(0) - getY(value)}
            rx={Math.min(6, barWidth / 4)}
            fill={isEmphasized ? colors.primary : colors.primaryMuted}
          />
          {hasValueLabels && (
            <SvgText
              x={getX(index)}
              y={getY(value) - 4}
              textAnchor="middle"
              fill={colors.text}
              fontFamily={FONTS.semibold}
              fontSize={fontSize}
            >
              {String(value)}
            </SvgText>
          )}
        </G>
      );
    });
  }

  return (
    <ChartFrame {...chartProps} maxValue={maxValue}>
      {renderBars}
    </ChartFrame>
  );
}
