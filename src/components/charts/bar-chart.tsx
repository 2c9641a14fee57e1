import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { chartSize, color, proportion, type ColorName } from '@/constants/theme';
import { useMeasuredWidth } from '@/hooks/use-measured-width';

interface BarChartProps {
  /** `height` runs from 0 to 1. */
  bars: readonly { height: number; isFlagged: boolean }[];
  /** The color of the flagged bars. */
  tone: ColorName;
}

/** Draws all bars as two paths, one a color. Its container gives the text equivalent. */
export function BarChart({ bars, tone }: BarChartProps) {
  const { width, onLayout } = useMeasuredWidth();
  const { barChartHeight, minBarHeight, maxBarWidth, maxBarPitch, barRadius } = chartSize;
  const barWidth = Math.min((width / bars.length) * proportion.barFill, maxBarWidth);
  const pitch = Math.min((width - barWidth) / Math.max(bars.length - 1, 1), maxBarPitch);
  const getBarHeight = (fraction: number) => Math.max(fraction * barChartHeight, minBarHeight);
  const chartHeight = getBarHeight(Math.max(...bars.map(({ height }) => height)));
  // Each bar is inset by this radius, and a stroke with round joins fills it out.
  const radius = Math.min(barWidth / 2, barRadius);

  function buildPath(isFlagged: boolean): string {
    return bars
      .map((bar, index) => {
        const height = getBarHeight(bar.height);
        const x = (radius + index * pitch).toFixed(1);
        const outline = `M${x} ${chartHeight - radius}V${chartHeight - height + radius}h${barWidth - 2 * radius}V${chartHeight - radius}z`;
        return bar.isFlagged === isFlagged ? outline : '';
      })
      .join('');
  }

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width="100%" height={chartHeight} strokeWidth={2 * radius} strokeLinejoin="round">
        <Path d={buildPath(false)} stroke={color.surfaceSelected} fill={color.surfaceSelected} />
        <Path d={buildPath(true)} stroke={color[tone]} fill={color[tone]} />
      </Svg>
    </View>
  );
}
