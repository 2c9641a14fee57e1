import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { chartSize, color, opacity, size, space, typography } from '@/constants/theme';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import type { Name } from '@/lib/analysis/types';
import type { CharacterWeb } from '@/lib/charts/character-web';
import { layOutWeb } from '@/lib/charts/web-layout';
import { formatCount } from '@/lib/format/format-count';

import { AppText } from '../ui/app-text';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';
import { WebNodeLabel } from './web-node-label';

interface WebChartProps {
  web: CharacterWeb;
  onNamePress: (name: Name) => void;
}

/** From this many names on, the chart is taller. */
const CROWDED_NAME_COUNT = 7;

const { minWebLabelWidth, webLabelGap, minNodeRadius, maxNodeRadius, maxLinkWidth } = chartSize;

function interpolateValue(min: number, max: number, fraction: number): number {
  return min + (max - min) * fraction;
}

/** The text equivalent of a node and its lines. */
function describeNode({ names, links }: CharacterWeb, index: number): string {
  const sharedCounts = links
    .filter(({ fromIndex, toIndex }) => fromIndex === index || toIndex === index)
    .map(({ fromIndex, toIndex, paragraphCount }) => {
      const other = names[fromIndex === index ? toIndex : fromIndex]!;
      return `${formatCount(paragraphCount, 'paragraph')} with ${other.name}`;
    });
  return `${names[index]!.name} shares ${sharedCounts.join(', ') || 'no paragraph with these names'}`;
}

export function WebChart({ web, onNamePress }: WebChartProps) {
  const { width, onLayout } = useMeasuredWidth();
  const { names, links } = web;
  const height =
    names.length < CROWDED_NAME_COUNT ? chartSize.webHeight : chartSize.crowdedWebHeight;
  const maxMentionCount = Math.max(...names.map(({ count }) => count));
  const radii = names.map(({ count }) =>
    interpolateValue(minNodeRadius, maxNodeRadius, count / maxMentionCount),
  );
  const nodes = layOutWeb(radii, {
    width,
    height,
    lineHeight: typography.chartLabel.lineHeight,
    minLabelWidth: minWebLabelWidth,
    labelGap: webLabelGap,
  });
  const maxSharedCount = Math.max(...links.map(({ paragraphCount }) => paragraphCount));

  return (
    <View style={[surfaces.card, styles.card]}>
      <View onLayout={onLayout}>
        <Svg aria-hidden width="100%" height={height}>
          {links.map(({ fromIndex, toIndex, paragraphCount }) => {
            const strength = paragraphCount / maxSharedCount;
            return (
              <Line
                key={`${fromIndex}-${toIndex}`}
                x1={nodes[fromIndex]!.x}
                y1={nodes[fromIndex]!.y}
                x2={nodes[toIndex]!.x}
                y2={nodes[toIndex]!.y}
                stroke={color.accent}
                strokeWidth={interpolateValue(size.hairline, maxLinkWidth, strength)}
                strokeOpacity={interpolateValue(
                  opacity.weakestLink,
                  opacity.strongestLink,
                  strength,
                )}
              />
            );
          })}
          {nodes.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={radii[index]}
              fill={color.accent}
              stroke={color.surface}
              strokeWidth={size.rule}
            />
          ))}
        </Svg>
        {nodes.map(({ label }, index) => (
          <WebNodeLabel key={index} name={names[index]!.name} label={label} />
        ))}
        {nodes.map(({ x, y }, index) => (
          <Touchable
            key={index}
            aria-label={describeNode(web, index)}
            hitSlop={space.sm}
            onPress={() => onNamePress(names[index]!)}
            style={[styles.node, { left: x - size.touchTarget / 2, top: y - size.touchTarget / 2 }]}
          />
        ))}
      </View>
      <AppText variant="caption" tone="textMuted" style={styles.legend}>
        A line joins names that share a paragraph
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginBottom: space.md, paddingHorizontal: space.md },
  node: { position: 'absolute' },
  legend: { textAlign: 'center' },
});
