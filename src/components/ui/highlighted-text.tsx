import { StyleSheet, Text } from 'react-native';

import { color } from '@/constants/theme';
import { splitIntoSegments } from '@/lib/passage/segments';
import type { Span } from '@/lib/text/span';

import { AppText, type AppTextProps } from './app-text';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  spans: readonly Span[];
  /** The part of `text` to show; all of it by default. */
  range?: Span;
  formatPiece?: (piece: string) => string;
}

export function HighlightedText({
  text,
  spans,
  range,
  formatPiece,
  ...rest
}: HighlightedTextProps) {
  const segments = splitIntoSegments(range ?? { start: 0, end: text.length }, spans);
  return (
    <AppText {...rest}>
      {segments.map(({ start, end, highlight }) => {
        const piece = text.slice(start, end);
        const content = formatPiece ? formatPiece(piece) : piece;
        return highlight === 'none' ? (
          content
        ) : (
          <Text key={start} style={highlightStyles[highlight]}>
            {content}
          </Text>
        );
      })}
    </AppText>
  );
}

export const highlightStyles = StyleSheet.create({
  none: {},
  single: { backgroundColor: color.highlight, color: color.highlightText },
  overlap: { backgroundColor: color.highlightOverlap, color: color.highlightText },
  active: { backgroundColor: color.accent, color: color.onAccent },
});
