import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { duration, maxFontScale, space } from '@/constants/theme';
import { formatCount } from '@/lib/format/format-count';
import type { TextSummary } from '@/lib/records';
import { createExcerpt } from '@/lib/text/excerpt';

import { AppText } from '../ui/app-text';
import { FadeIn } from '../ui/fade-in';

/** A longer author is cut, so that the header leaves room for the passage. */
const MAX_AUTHOR_LENGTH = 48;

/** The title, author and word count, or the title alone on one line. Its height animates. */
export function TextHeader({ text, isCollapsed }: { text: TextSummary; isCollapsed: boolean }) {
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const transitionDuration = useReducedMotion() ? 0 : duration.fade;
  const details = [
    createExcerpt(text.author, MAX_AUTHOR_LENGTH),
    formatCount(text.wordCount, 'word'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Animated.View
      style={[
        styles.header,
        contentHeight !== null && {
          height: contentHeight,
          transitionProperty: 'height',
          transitionDuration,
        },
      ]}
    >
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height || null)}
        // Out of flow once measured, so that the animated height does not constrain the text.
        style={[styles.content, contentHeight !== null && styles.measuredContent]}
      >
        {isCollapsed ? (
          <FadeIn key="collapsed">
            <AppText
              role="heading"
              variant="titleCompact"
              numberOfLines={1}
              style={styles.collapsedTitle}
            >
              {text.title}
            </AppText>
          </FadeIn>
        ) : (
          <FadeIn key="expanded" style={styles.expanded}>
            <AppText role="heading" variant="titleMedium" numberOfLines={3} style={styles.title}>
              {text.title}
            </AppText>
            <AppText tone="textMuted" maxFontSizeMultiplier={maxFontScale.title}>
              {details}
            </AppText>
          </FadeIn>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  content: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  measuredContent: { position: 'absolute', left: 0, right: 0 },
  collapsedTitle: { textAlign: 'center' },
  // The padding keeps descenders inside the box that `numberOfLines` clips to.
  title: { paddingBottom: space.xxs },
  expanded: { paddingVertical: space.xs },
});
