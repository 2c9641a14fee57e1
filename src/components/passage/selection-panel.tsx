import { StyleSheet, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { corners, relativeWidth, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { countWords } from '@/lib/analysis/count-words';
import { formatCount, formatNumber } from '@/lib/format/format-count';
import { formatLocation } from '@/lib/format/format-location';
import type { Passage } from '@/lib/passage/build-passage';
import { locateSpan } from '@/lib/passage/locate-span';
import {
  extendToLines,
  extendToSentences,
  moveSelectionEdge,
  selectNextSentence,
} from '@/lib/passage/selection';
import { createExcerpt } from '@/lib/text/excerpt';
import type { Span } from '@/lib/text/span';

import { BarFrame } from '../bar/bar-frame';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { FadeIn } from '../ui/fade-in';
import { GradientFill } from '../ui/gradient-fill';
import { InlineAction } from '../ui/inline-action';
import { surfaces } from '../ui/surfaces';

interface SelectionPanelProps {
  passage: Passage;
  selection: Span;
  confirmLabel: string;
  error?: string | null;
  onChange: (selection: Span | null) => void;
  onConfirm: () => void;
  onHeightChange: (height: number) => void;
}

/** What a screen reader's user does in place of tapping words. */
const ADJUSTMENTS: Record<string, (passage: Passage, selection: Span) => Span> = {
  'Select next sentence': selectNextSentence,
  'Start one word earlier': (passage, span) => moveSelectionEdge(passage, span, 'start', -1),
  'Start one word later': (passage, span) => moveSelectionEdge(passage, span, 'start', 1),
  'End one word earlier': (passage, span) => moveSelectionEdge(passage, span, 'end', -1),
  'End one word later': (passage, span) => moveSelectionEdge(passage, span, 'end', 1),
};
const ACCESSIBILITY_ACTIONS = Object.keys(ADJUSTMENTS).map((name) => ({ name, label: name }));

export function SelectionPanel({
  passage,
  selection,
  confirmLabel,
  error,
  onChange,
  onConfirm,
  onHeightChange,
}: SelectionPanelProps) {
  const quote = passage.body.slice(selection.start, selection.end);
  const isTooLong = quote.length > MAX_LENGTH.quote;
  const { isVerse } = locateSpan(passage, selection);
  const spokenQuote = `Selected: ${createExcerpt(quote, MAX_LENGTH.quote)}`;
  const lengthError = `This is ${formatCount(quote.length, 'character')}, and the limit is ${formatNumber(MAX_LENGTH.quote)}. Tap a word inside it to trim it.`;
  useAnnouncement(spokenQuote);

  return (
    <BarFrame>
      <FadeIn
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[surfaces.floating, styles.panel]}
      >
        <GradientFill name="raised" />
        <View style={styles.summary}>
          <View
            accessible
            accessibilityHint={spokenQuote}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onChange(ADJUSTMENTS[nativeEvent.actionName]?.(passage, selection) ?? selection)
            }
            style={styles.location}
          >
            <AppText variant="caption" tone="textMuted">
              {formatLocation(passage, selection)} · {formatCount(countWords(quote), 'word')}
            </AppText>
          </View>
          <InlineAction label="Clear" onPress={() => onChange(null)} style={styles.clear} />
        </View>
        <ErrorMessage message={isTooLong ? lengthError : error} style={styles.error} />
        <View style={styles.actions}>
          {isVerse && (
            <Button
              isCompact
              variant="secondary"
              label="Whole line"
              onPress={() => onChange(extendToLines(passage, selection))}
              style={styles.button}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            label="Whole sentence"
            onPress={() => onChange(extendToSentences(passage, selection))}
            style={styles.button}
          />
          <Button
            isCompact
            label={confirmLabel}
            disabled={isTooLong}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </FadeIn>
    </BarFrame>
  );
}

const styles = StyleSheet.create({
  panel: { ...corners.dialog, flex: 1, padding: space.md, paddingTop: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  location: { flex: 1 },
  clear: { justifyContent: 'flex-end' },
  error: { paddingHorizontal: space.xs, paddingBottom: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexGrow: 1,
    minWidth: relativeWidth.pairedButton,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
});
