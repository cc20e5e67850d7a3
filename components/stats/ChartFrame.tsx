import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { useAdapters } from '@/hooks/useContainer';
import { useColors } from '@/hooks/useTheme';
import { getAxisMaximum, thinLabels } from '@/lib/statistics/chartScale';
import { FONTS } from '@/theme';

const PLOT_HEIGHT = 124;
const TOP_MARGIN = 18;
const LABEL_FONT_SIZE = 11.5;
const MAX_LABEL_SCALE = 1.3;
/** The width of a digit, relative to the font size. */
const CHARACTER_WIDTH = 0.62;

/** The least distance between axis labels, relative to their width. */
const LABEL_SPACING = 1.6;

export interface AxisLabel {
  index: number;
  text: string;
}

export interface Plot {
  /** The horizontal space of one value. */
  slotWidth: number;
  fontSize: number;
  /** The centre of the slot at `index`. */
  getX(index: number): number;
  getY(value: number): number;
}

export interface ChartProps {
  slotCount: number;
  labels: AxisLabel[];
  /** The chart's text equivalent. */
  description: string;
  selectedIndex: number;
  onSelect(index: number): void;
}

interface ChartFrameProps extends ChartProps {
  maxValue: number;
  children(plot: Plot): ReactNode;
}

/** The axes of a chart, and its selection by touch or drag. */
export function ChartFrame({ slotCount, labels, description, maxValue, onSelect, children }: ChartFrameProps) {
  const colors = useColors();
  const fontSize = LABEL_FONT_SIZE * Math.min(MAX_LABEL_SCALE, useAdapters().system.useFontScale());
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(maxValue);
  const leftMargin = String(axisMaximum).length * fontSize * CHARACTER_WIDTH + 8;
  const plotWidth = Math.max(0, width - leftMargin - 4);
  const slotWidth = plotWidth / slotCount;
  const plot: Plot = {
    slotWidth,
    fontSize,
    getX: (index) => leftMargin + (index + 0.5) * slotWidth,
    getY: (value) => TOP_MARGIN + PLOT_HEIGHT * (1 - value / axisMaximum),
  };
  const labelWidth = (labels[0]?.text.length ?? 1) * CHARACTER_WIDTH * fontSize;
  const textProps = { fill: colors.textSecondary, fontFamily: FONTS.regular, fontSize };
  const height = plot.getY(0) + fontSize + 10;

  function selectAtTouch({ nativeEvent }: GestureResponderEvent) {
    onSelect(Math.min(slotCount - 1, Math.max(0, Math.floor((nativeEvent.locationX - leftMargin) / slotWidth))));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectAtTouch}
      onResponderMove={selectAtTouch}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height}>
          {[0, axisMaximum / 2, axisMaximum].map((value) => (
            <G key={value}>
              <Line x1={leftMargin} x2={width} y1={plot.getY(value)} y2={plot.getY(value)} stroke={colors.border} />
              <SvgText x={leftMargin - 7} y={plot.getY(value) + fontSize / 3} textAnchor="end" {...textProps}>
                {String(value)}
              </SvgText>
            </G>
          ))}
          {children(plot)}
          {thinLabels(labels, Math.floor(plotWidth / (labelWidth * LABEL_SPACING))).map(({ index, text }) => (
            <SvgText
              key={index}
              x={Math.min(plot.getX(index), width - labelWidth / 2)}
              y={height - 4}
              textAnchor="middle"
              {...textProps}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame is the touch target, so that locationX is relative to it and not to a shape.
  frame: { pointerEvents: 'box-only' },
});
