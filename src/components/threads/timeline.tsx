import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corners, maxFontScale, size, space } from '@/constants/theme';
import type { Paragraph } from '@/lib/analysis/types';
import { formatCount } from '@/lib/format/format-count';
import { formatParagraphNumber } from '@/lib/format/format-location';
import { formatPreview } from '@/lib/format/format-quote';

import type { AnalyzedText } from '../insights/analysis-loader';
import { SpanCard } from '../insights/span-card';
import type { LoadedText } from '../navigation/text-loader';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { VirtualList, type ListScrollProps } from '../ui/virtual-list';

const PREVIEW_LENGTH = 120;
const FIRST_FOUR_DIGIT_NUMBER = 1_000;

/** Event Timeline: a node for each paragraph. Open nodes show the paragraph in full. */
export function Timeline({
  text,
  passage,
  analysis,
  ...scrollProps
}: AnalyzedText & ListScrollProps) {
  const [openIndexes, setOpenIndexes] = useState<readonly number[]>([]);

  function toggleNode(index: number) {
    setOpenIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  return (
    <VirtualList
      data={analysis.paragraphs}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => (
        <TimelineNode
          text={text}
          passage={passage}
          paragraph={item}
          isOpen={openIndexes.includes(item.index)}
          onToggle={toggleNode}
        />
      )}
      {...scrollProps}
    />
  );
}

interface TimelineNodeProps extends LoadedText {
  paragraph: Paragraph;
  isOpen: boolean;
  onToggle: (index: number) => void;
}

function TimelineNode({ text, passage, paragraph, isOpen, onToggle }: TimelineNodeProps) {
  const { index, words } = paragraph;
  const preview = formatPreview(paragraph.text, passage.paragraphs[index]!.isVerse, PREVIEW_LENGTH);
  // The cut may fall inside a word, which is dimmed so that the preview trails off.
  const isCut = paragraph.text.length > PREVIEW_LENGTH && preview.endsWith('…');
  const cutWordStart = isCut ? preview.lastIndexOf(' ') + 1 : preview.length;
  const isLast = index === passage.paragraphs.length - 1;

  return (
    <View style={[styles.node, isOpen && styles.openNode]}>
      {!isLast && <View style={styles.line} />}
      <Touchable
        aria-label={`${formatParagraphNumber(index)}: ${preview}`}
        aria-expanded={isOpen}
        onPress={() => onToggle(index)}
        style={[styles.toggle, !isOpen && styles.content]}
      >
        <View style={[styles.number, isOpen && styles.openNumber]}>
          <AppText
            variant={index + 1 < FIRST_FOUR_DIGIT_NUMBER ? 'captionStrong' : 'label'}
            tone={isOpen ? 'onAccent' : 'accent'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {index + 1}
          </AppText>
        </View>
        {!isOpen && (
          <AppText variant="proseSmall" tone="textPassage" style={[styles.content, styles.preview]}>
            {preview.slice(0, cutWordStart)}
            <AppText variant="proseSmall" tone="textMuted">
              {preview.slice(cutWordStart)}
            </AppText>
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <View style={styles.content}>
          <SpanCard
            text={text}
            passage={passage}
            span={paragraph}
            detail={{ text: formatCount(words, 'word'), tone: 'textMuted' }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  node: { flexDirection: 'row' },
  openNode: { paddingBottom: space.lg },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (size.node - size.rule) / 2,
    width: size.rule,
    backgroundColor: color.surfaceSelected,
  },
  toggle: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  content: { flex: 1 },
  number: {
    ...corners.badge,
    minWidth: size.node,
    minHeight: size.node,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.surfaceRaised,
  },
  openNumber: { backgroundColor: color.accent },
  preview: { paddingTop: space.xs, paddingBottom: space.lg + space.xxs },
});
