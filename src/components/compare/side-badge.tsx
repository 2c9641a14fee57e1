import { StyleSheet, View } from 'react-native';

import { color, corners, maxFontScale, size } from '@/constants/theme';
import type { ComparisonSide } from '@/lib/evidence/compare-evidence';

import { AppText } from '../ui/app-text';

export const SIDE_TONES = { A: 'accent', B: 'silence' } as const;

/** The letter of a compared Reading, or an empty slot if `isAbsent`. */
export function SideBadge({
  side,
  isAbsent = false,
}: {
  side: ComparisonSide;
  isAbsent?: boolean;
}) {
  if (isAbsent) {
    return <View style={[styles.badge, styles.absent]} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Reading ${side}`}
      style={[styles.badge, { backgroundColor: color[SIDE_TONES[side]] }]}
    >
      <AppText variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={maxFontScale.compact}>
        {side}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...corners.badge,
    minWidth: size.badge,
    minHeight: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  absent: { borderWidth: size.hairline, borderColor: color.border },
});
