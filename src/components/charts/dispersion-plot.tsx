import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { chartSize, color, corners, type ColorName } from '@/constants/theme';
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

/** The viewBox width, which stretches to the plot's width. It has a margin of one tick a side. */
const VIEW_BOX_WIDTH = MAX_TICK_COUNT + 2;

/** A strip with a tick for each occurrence. Its container gives the text equivalent. */
export function DispersionPlot({
  spans,
  textLength,
  tone = 'echo',
  isLarge = false,
}: DispersionPlotProps) {
  const height = isLarge ? chartSize.plotHeightLarge : chartSize.plotHeight;
  const positions = getDispersionPositions(spans, textLength, MAX_TICK_COUNT);
  const path = positions.map((position) => `M${(1 + position * MAX_TICK_COUNT).toFixed(1)} 0v1`);

  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} 1`}
        preserveAspectRatio="none"
      >
        <Path
          d={path.join('')}
          stroke={color[tone]}
          strokeWidth={isLarge ? chartSize.tickWidthLarge : chartSize.tickWidth}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...corners.track, padding: chartSize.plotPadding, backgroundColor: color.surfaceRaised },
});
