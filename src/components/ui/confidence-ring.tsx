import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CONFIDENCE } from '@/constants/limits';
import {
  color,
  fontFamily,
  maxFontScale,
  proportion,
  ringSize,
  type ColorName,
} from '@/constants/theme';
import { clampValue } from '@/lib/clamp-value';

interface ConfidenceRingProps {
  confidence: number;
  size?: keyof typeof ringSize;
  tone?: ColorName;
}

export function ConfidenceRing({
  confidence,
  size = 'medium',
  tone = 'accent',
}: ConfidenceRingProps) {
  const scale = clampValue(useWindowDimensions().fontScale, 1, maxFontScale.title);
  const { stroke } = ringSize[size];
  const diameter = ringSize[size].diameter * scale;
  const fontSize =
    ringSize[size].fontSize *
    scale *
    (confidence === CONFIDENCE.max ? proportion.threeDigitFigure : 1);
  const center = diameter / 2;
  const radius = center - stroke / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: stroke, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={`${confidence}% confidence`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={color.borderStrong} />
          {confidence > CONFIDENCE.min && (
            <Circle
              {...circle}
              stroke={color[tone]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * confidence) / CONFIDENCE.max, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text allowFontScaling={false} style={[styles.value, { fontSize }]}>
        {confidence}
        <Text style={[styles.percentSign, { fontSize: fontSize * proportion.percentSign }]}>%</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  value: { color: color.textPrimary, fontFamily: fontFamily.sansSemiBold },
  percentSign: { color: color.textMuted, fontFamily: fontFamily.sans },
});
