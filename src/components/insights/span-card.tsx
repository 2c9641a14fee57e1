import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { passageScale, size, space, typography, type ColorName } from '@/constants/theme';
import { formatLocation } from '@/lib/format/format-location';
import { formatQuote } from '@/lib/format/format-quote';
import type { Passage } from '@/lib/passage/build-passage';
import { locateSpan } from '@/lib/passage/locate-span';
import { splitLine } from '@/lib/passage/split-line';
import { sliceSpans, type Span } from '@/lib/text/span';

import { SpanActions } from '../evidence/span-actions';
import type { LoadedText } from '../navigation/text-loader';
import { AppText } from '../ui/app-text';
import { HighlightedText } from '../ui/highlighted-text';
import { InlineAction } from '../ui/inline-action';
import { surfaces } from '../ui/surfaces';

interface SpanCardProps extends LoadedText {
  /** A sentence or a paragraph. */
  span: Span;
  highlights?: readonly Span[];
  detail?: { text: string; tone: ColorName };
}

/** Blocks shown at a time. One very tall Text can render blank on iOS. */
const BLOCK_BATCH_SIZE = { prose: 5, verse: 20 };

/** Verse has a block for each line, so that a line which wraps still reads as one. */
function splitIntoBlocks({ body, rows }: Passage, span: Span, isVerse: boolean) {
  if (!isVerse) {
    return splitLine(body, span).map((range) => ({ range, style: undefined }));
  }
  return sliceSpans(rows, span).map(({ start, end, indent }, index) => {
    const indentWidth = indent * typography.prose.fontSize * passageScale.indentColumn;
    return {
      range: { start: Math.max(start, span.start), end: Math.min(end, span.end) },
      style: [
        index > 0 && styles.verseLine,
        { marginLeft: Math.min(indentWidth, size.maxCardIndent) },
      ],
    };
  });
}

/** A piece of the passage with its location, and the actions that lead back to it. */
export function SpanCard({ text, passage, span, highlights = [], detail }: SpanCardProps) {
  const { isVerse } = locateSpan(passage, span);
  const blocks = splitIntoBlocks(passage, span, isVerse);
  const batchSize = BLOCK_BATCH_SIZE[isVerse ? 'verse' : 'prose'];
  const [blockCount, setBlockCount] = useRecyclingState(batchSize, [span.start]);

  return (
    <View style={surfaces.card}>
      <View style={styles.header}>
        <AppText variant="caption" tone="textMuted" style={styles.location}>
          {formatLocation(passage, span)}
        </AppText>
        {detail && (
          <AppText variant="captionStrong" tone={detail.tone}>
            {detail.text}
          </AppText>
        )}
      </View>
      {blocks.slice(0, blockCount).map(({ range, style }, index) => (
        <HighlightedText
          key={index}
          variant="prose"
          tone="textPassage"
          text={passage.body}
          range={range}
          spans={highlights}
          formatPiece={(piece) => formatQuote(piece, false)}
          style={style}
        />
      ))}
      {blocks.length > blockCount && (
        <InlineAction
          icon="chevron-down"
          label="Show more"
          onPress={() => setBlockCount(blockCount + batchSize)}
        />
      )}
      <SpanActions text={text} passage={passage} span={span} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.md,
    marginBottom: space.sm,
  },
  verseLine: { marginTop: space.sm + space.xxs },
  location: { flexShrink: 1 },
});
