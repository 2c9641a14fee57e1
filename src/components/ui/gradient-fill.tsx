import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradient } from '@/constants/theme';

interface GradientFillProps {
  name: keyof typeof gradient;
  style?: StyleProp<ViewStyle>;
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Paints a theme gradient behind its siblings. `style` sets its corners or edges. */
export function GradientFill({ name, style }: GradientFillProps) {
  return (
    <LinearGradient
      colors={gradient[name]}
      {...(name === 'accent' && DIAGONAL)}
      style={[StyleSheet.absoluteFill, styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
