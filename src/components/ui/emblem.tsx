import { StyleSheet, Text, View } from 'react-native';

import { color, fontFamily, markSize, proportion, shadow } from '@/constants/theme';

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

export function Emblem({ size = 'medium', icon, isBrand = false }: EmblemProps) {
  const side = markSize[size];
  const tile = { width: side, height: side, borderRadius: side * proportion.markRadius };
  const glyph = {
    color: isBrand ? color.onAccent : color.accent,
    fontSize: side * proportion.markGlyph,
    marginBottom: side * proportion.markBaselineShift,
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
