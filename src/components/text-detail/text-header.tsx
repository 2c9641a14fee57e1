import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { duration, maxFontScale, space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { formatCount } from '@/lib/format/format-count';
import type { TextSummary } from '@/lib/records';

import { AppText } from '../ui/app-text';
import { FadeIn } from '../ui/fade-in';
import { FontScaleLimit } from '../ui/font-scale-limit';

/** A longer title is set smaller, so that the header leaves room for the passage. */
const LONG_TITLE_LENGTH = 40;

/** The title, author and word count, or the title alone on one line. Its height animates. */
export function TextHeader({ text, isCollapsed }: { text: TextSummary; isCollapsed: boolean }) {
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const transitionDuration = useReducedMotion() ? 0 : duration.fade;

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
        <FontScaleLimit value={maxFontScale.title}>
          {isCollapsed ? (
            <FadeIn>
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
            <ExpandedTitle text={text} />
          )}
        </FontScaleLimit>
      </View>
    </Animated.View>
  );
}

function ExpandedTitle({ text: { title, author, wordCount } }: { text: TextSummary }) {
  const { isShort } = useCompactLayout();
  const wordsLabel = formatCount(wordCount, 'word');

  return (
    <FadeIn style={styles.expanded}>
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'titleDialog' : 'titleMedium'}
        numberOfLines={isShort ? 2 : 3}
      >
        {title}
      </AppText>
      <View style={styles.details}>
        {author !== '' && (
          <>
            <AppText tone="textMuted" numberOfLines={1} style={styles.author}>
              {author}
            </AppText>
            <AppText aria-hidden tone="textMuted">
              ·
            </AppText>
          </>
        )}
        <AppText tone="textMuted" style={styles.wordCount}>
          {wordsLabel}
        </AppText>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  content: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  measuredContent: { position: 'absolute', left: 0, right: 0 },
  collapsedTitle: { textAlign: 'center' },
  details: { flexDirection: 'row', gap: space.xs },
  author: { flexShrink: 1 },
  wordCount: { flexShrink: 0 },
  expanded: { paddingVertical: space.xs },
});
