import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/constants/theme';

import { FadeIn } from './fade-in';
import { GradientFill } from './gradient-fill';

/** Holds a scrolling child, and fades it out at the top edge while it is scrolled. */
export function FadedViewport({
  isScrolled,
  children,
}: PropsWithChildren<{ isScrolled: boolean }>) {
  return (
    <View style={styles.viewport}>
      {children}
      {isScrolled && (
        <FadeIn style={styles.topEdge}>
          <GradientFill name="topEdge" />
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  topEdge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: size.edgeFade,
    pointerEvents: 'none',
  },
});
