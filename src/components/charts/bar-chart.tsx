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
  const { barChartHeight, minBarHeight, maxBarWidth } = chartSize;
  const slotWidth = Math.min(width / Math.max(bars.length, 1), maxBarWidth / proportion.barFill);

  function buildPath(isFlagged: boolean): string {
    return bars
      .map((bar, index) => {
        const height = Math.max(bar.height * barChartHeight, minBarHeight);
        const x = (index + proportion.barFill / 2) * slotWidth;
        return bar.isFlagged === isFlagged ? `M${x.toFixed(1)} ${barChartHeight}v${-height}` : '';
      })
      .join('');
  }

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width="100%" height={barChartHeight} strokeWidth={slotWidth * proportion.barFill}>
        <Path d={buildPath(false)} stroke={color.surfaceSelected} />
        <Path d={buildPath(true)} stroke={color[tone]} />
      </Svg>
    </View>
  );
}
