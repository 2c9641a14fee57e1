import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, size, space } from '@/constants/theme';

import { CompactTitle } from './compact-title';
import { FadeIn } from './fade-in';
import { GradientFill } from './gradient-fill';

interface FadedViewportProps {
  isScrolled: boolean;
  /** Appears above the fade, once a large title has scrolled away. */
  title?: string;
}

/** Holds a scrolling child, and fades it out at the top edge while it is scrolled. */
export function FadedViewport({
  isScrolled,
  title,
  children,
}: PropsWithChildren<FadedViewportProps>) {
  return (
    <View style={styles.viewport}>
      {children}
      {isScrolled && (
        <FadeIn key={title} aria-hidden style={styles.topEdge}>
          {title !== undefined && (
            <View style={styles.title}>
              <CompactTitle>{title}</CompactTitle>
            </View>
          )}
          <View style={styles.fade}>
            <GradientFill name="topEdge" />
          </View>
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  topEdge: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  title: {
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.margin,
    borderBottomWidth: size.hairline,
    borderBottomColor: color.borderStrong,
    backgroundColor: color.background,
  },
  fade: { height: size.edgeFade },
});
