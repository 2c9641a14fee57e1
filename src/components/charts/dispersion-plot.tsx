import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { chartSize, color, corners, type ColorName } from '@/constants/theme';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { getDispersionPositions } from '@/lib/charts/dispersion';
import type { Span } from '@/lib/text/span';

interface DispersionPlotProps {
  spans: readonly Span[];
  textLength: number;
  tone?: ColorName;
  isLarge?: boolean;
}

/** Ticks closer than one part in this many would merge on a phone. */
const MAX_TICK_COUNT = 100;

/** A strip with a tick for each occurrence. Its container gives the text equivalent. */
export function DispersionPlot({
  spans,
  textLength,
  tone = 'echo',
  isLarge = false,
}: DispersionPlotProps) {
  const { width, onLayout } = useMeasuredWidth();
  const { plotPadding, tickWidth } = chartSize;
  const height = isLarge ? chartSize.plotHeightLarge : chartSize.plotHeight;
  const margin = plotPadding + tickWidth;
  const path = getDispersionPositions(spans, textLength, MAX_TICK_COUNT).map((position) => {
    const x = Math.round(margin + position * (width - 2 * margin));
    return `M${x} ${plotPadding}V${height - plotPadding}`;
  });

  return (
    <View aria-hidden onLayout={onLayout} style={styles.strip}>
      <Svg width="100%" height={height}>
        {width > 0 && <Path d={path.join('')} stroke={color[tone]} strokeWidth={tickWidth} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...corners.track, backgroundColor: color.surfaceRaised },
});
