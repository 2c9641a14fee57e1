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
  const { barChartHeight, minBarHeight, maxBarWidth, maxBarPitch } = chartSize;
  const barWidth = Math.min((width / bars.length) * proportion.barFill, maxBarWidth);
  const pitch = Math.min((width - barWidth) / Math.max(bars.length - 1, 1), maxBarPitch);
  // A round cap extends each end of a stroke by half its width.
  const capRadius = barWidth / 2;

  function buildPath(isFlagged: boolean): string {
    return bars
      .map((bar, index) => {
        const length = Math.max(bar.height * (barChartHeight - barWidth), minBarHeight);
        const x = capRadius + index * pitch;
        return bar.isFlagged === isFlagged
          ? `M${x.toFixed(1)} ${barChartHeight - capRadius}v${-length}`
          : '';
      })
      .join('');
  }

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width="100%" height={barChartHeight} strokeWidth={barWidth} strokeLinecap="round">
        <Path d={buildPath(false)} stroke={color.surfaceSelected} />
        <Path d={buildPath(true)} stroke={color[tone]} />
      </Svg>
    </View>
  );
}
