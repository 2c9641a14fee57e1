import { StyleSheet, Text, View } from 'react-native';

import { color, fontFamily, markSize, shadow } from '@/constants/theme';

import { GradientFill } from './gradient-fill';
import { Icon, type IconName } from './icon';
import { surfaces } from './surfaces';

interface EmblemProps {
  size?: keyof typeof markSize;
  /** Replaces the pilcrow. */
  icon?: IconName;
  /** Draws the app's mark, on the accent gradient. */
  isBrand?: boolean;
}

/** Proportions of the app icon, relative to its side. */
const PROPORTION = { radius: 0.29, glyph: 0.62, baselineShift: 0.2 };

export function Emblem({ size = 'medium', icon, isBrand = false }: EmblemProps) {
  const side = markSize[size];
  const tile = { width: side, height: side, borderRadius: side * PROPORTION.radius };
  const glyph = {
    color: isBrand ? color.onAccent : color.accent,
    fontSize: side * PROPORTION.glyph,
    marginBottom: side * PROPORTION.baselineShift,
  };

  return (
    <View aria-hidden style={[surfaces.floating, styles.tile, tile, isBrand && styles.brand]}>
      <GradientFill name={isBrand ? 'accent' : 'raised'} />
      {icon ? (
        <Icon name={icon} size={size === 'small' ? 'large' : 'hero'} tone="accent" />
      ) : (
        <Text allowFontScaling={false} style={[styles.glyph, glyph]}>
          ¶
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  brand: { borderWidth: 0, backgroundColor: color.accent, boxShadow: shadow.glow },
  glyph: { fontFamily: fontFamily.serifSemiBold, includeFontPadding: false },
});
