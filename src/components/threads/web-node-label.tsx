import { StyleSheet, View } from 'react-native';

import type { WebLabel } from '@/lib/charts/web-layout';

import { AppText } from '../ui/app-text';

/** A name beside its node. It ignores the font scale, since the list under the chart repeats it. */
export function WebNodeLabel({ name, label }: { name: string; label: WebLabel }) {
  const { box, side, isAbove, centeredWidth } = label;
  return (
    <View aria-hidden style={[styles.box, styles[side], isAbove && styles.above, box]}>
      <AppText
        variant="chartLabel"
        // With two lines, a long single word would break in place of shrinking.
        numberOfLines={side !== 'center' && name.includes(' ') ? 2 : 1}
        allowFontScaling={false}
        adjustsFontSizeToFit
        style={[styles.name, { minWidth: centeredWidth }]}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  left: { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-start' },
  above: { justifyContent: 'flex-end' },
  name: { maxWidth: '100%', textAlign: 'center', includeFontPadding: false },
});
