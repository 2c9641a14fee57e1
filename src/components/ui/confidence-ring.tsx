import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CONFIDENCE } from '@/constants/limits';
import { color, fontFamily, ringSize, type ColorName } from '@/constants/theme';

interface ConfidenceRingProps {
  confidence: number;
  size?: keyof typeof ringSize;
  tone?: ColorName;
}

const PERCENT_SIGN_SCALE = 0.68;

export function ConfidenceRing({
  confidence,
  size = 'medium',
  tone = 'accent',
}: ConfidenceRingProps) {
  const { diameter, stroke, fontSize } = ringSize[size];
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
          <Circle {...circle} stroke={color.surfaceSelected} />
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
        <Text style={[styles.percentSign, { fontSize: fontSize * PERCENT_SIGN_SCALE }]}>%</Text>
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
