import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { color, passageScale, relativeWidth, space, typography } from '@/constants/theme';
import { findWords } from '@/lib/analysis/words';
import type { PassageRow } from '@/lib/passage/build-passage';
import { splitIntoSegments, type Segment } from '@/lib/passage/segments';
import { doSpansOverlap, sliceSpans, type Span } from '@/lib/text/span';

import { highlightStyles } from '../ui/highlighted-text';
import { ParagraphMargin, VerseMargin } from './margins';

export interface PassageLineHandlers {
  onSegmentPress: (segment: Segment) => void;
  onSegmentLongPress: (segment: Segment) => void;
  onSelectRow: (row: PassageRow) => void;
  /** Absent where the passage does not lead to Readings. */
  onShowReadings?: (row: PassageRow) => void;
}

interface PassageLineProps extends PassageLineHandlers {
  body: string;
  row: PassageRow;
  fontSize: number;
  evidenceSpans: readonly Span[];
  /** The matches of Find, which replace the evidence while there is a query. */
  matches: readonly Span[] | null;
  isParagraphCited: boolean;
  /** The part of the active span inside this row. Numbers, so that unchanged rows are skipped. */
  activeStart: number;
  activeEnd: number;
}

const SELECT_ACTION = { name: 'select', label: 'Select as evidence' };
const READINGS_ACTION = { name: 'readings', label: 'Show Readings that cite this' };

/** One row of the passage. Text reports no selection, so every word is a pressable span. */
export const PassageLine = memo(function PassageLine({
  body,
  row,
  fontSize,
  evidenceSpans,
  matches,
  isParagraphCited,
  activeStart,
  activeEnd,
  onSegmentPress,
  onSegmentLongPress,
  onSelectRow,
  onShowReadings,
}: PassageLineProps) {
  const rowEvidence = evidenceSpans.filter((span) => doSpansOverlap(span, row));
  const highlights = matches ? sliceSpans(matches, row) : rowEvidence;
  const activeMarks =
    activeStart < activeEnd ? [{ start: activeStart, end: activeEnd, isActive: true }] : [];
  const segments = splitIntoSegments(row, [...highlights, ...activeMarks], findWords(body, row));
  const lineScale = row.isVerse ? passageScale.verseLineHeight : passageScale.lineHeight;
  const lineHeight = Math.round(fontSize * lineScale);

  return (
    <View style={[styles.row, { paddingBottom: Math.round(fontSize * getGapScale(row)) }]}>
      <ParagraphMargin row={row} lineHeight={lineHeight} isParagraphCited={isParagraphCited} />
      <View style={[styles.indent, { width: row.indent * fontSize * passageScale.indentColumn }]} />
      {/* iOS does not offer the accessibility actions of a Text, so a View carries them. */}
      <View
        accessible
        accessibilityActions={
          onShowReadings && rowEvidence.length > 0
            ? [SELECT_ACTION, READINGS_ACTION]
            : [SELECT_ACTION]
        }
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === READINGS_ACTION.name ? onShowReadings?.(row) : onSelectRow(row)
        }
        style={styles.content}
      >
        <Text lineBreakStrategyIOS="push-out" style={[styles.text, { fontSize, lineHeight }]}>
          {segments.map((segment, index) => (
            <Text
              key={index}
              // Without a role, React Native announces each pressable word as a link.
              role="none"
              suppressHighlighting
              onPress={() => onSegmentPress(segment)}
              onLongPress={() => onSegmentLongPress(segment)}
              style={highlightStyles[segment.highlight]}
            >
              {body.slice(segment.start, segment.end)}
            </Text>
          ))}
        </Text>
      </View>
      <VerseMargin row={row} lineHeight={lineHeight} />
    </View>
  );
});

function getGapScale({ isParagraphEnd, isLineEnd, isVerse, lineNumber }: PassageRow): number {
  // In a poem without blank lines every line is a paragraph, but it is set as one stanza.
  const isUnspacedVerse = isVerse && lineNumber === null;
  if (isParagraphEnd && !isUnspacedVerse) {
    return isVerse ? passageScale.stanzaGap : passageScale.paragraphGap;
  }
  return isLineEnd ? passageScale.lineGap : 0;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -space.md },
  indent: { maxWidth: relativeWidth.maxIndent },
  content: { flex: 1 },
  text: { ...typography.passage, color: color.textPassage },
});
