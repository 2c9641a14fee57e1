import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { duration, maxFontScale, space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { formatCount } from '@/lib/format/format-count';
import type { TextSummary } from '@/lib/records';

import { AppText } from '../ui/app-text';
import { CompactTitle } from '../ui/compact-title';
import { FadeIn } from '../ui/fade-in';
import { FontScaleLimit } from '../ui/font-scale-limit';

/** A longer title is set smaller, so that the header leaves room for the passage. */
const LONG_TITLE_LENGTH = 40;
/** A longer author has a line to itself. */
const LONG_AUTHOR_LENGTH = 26;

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
              <CompactTitle>{text.title}</CompactTitle>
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
      {author.length > LONG_AUTHOR_LENGTH ? (
        <>
          <AppText tone="textMuted" numberOfLines={1}>
            {author}
          </AppText>
          <AppText tone="textMuted">{wordsLabel}</AppText>
        </>
      ) : (
        <AppText tone="textMuted">
          {author === '' ? wordsLabel : `${author} · ${wordsLabel}`}
        </AppText>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden' },
  content: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  measuredContent: { position: 'absolute', left: 0, right: 0 },
  expanded: { paddingVertical: space.xs },
});
