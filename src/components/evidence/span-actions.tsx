import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { Span } from '@/lib/text/span';

import { openPassage } from '../navigation/routes';
import type { LoadedText } from '../navigation/text-loader';
import { InlineAction } from '../ui/inline-action';
import { AddToReadingSheet } from './add-to-reading-sheet';

/** "Show in passage" and "Use as evidence", for a sentence or paragraph in a list. */
export function SpanActions({ text, passage, span }: LoadedText & { span: Span }) {
  const [citedSpan, setCitedSpan] = useState<Span | null>(null);
  const { isNarrow } = useCompactLayout();

  function citeSpan() {
    if (span.end - span.start > MAX_LENGTH.quote) {
      openPassage(text.id, span, 'select');
    } else {
      setCitedSpan(span);
    }
  }

  return (
    <View style={styles.actions}>
      <InlineAction
        icon="corner-up-right"
        aria-label="Show in passage"
        label={isNarrow ? 'Show' : 'Show in passage'}
        onPress={() => openPassage(text.id, span)}
      />
      <InlineAction icon="plus" label="Use as evidence" onPress={citeSpan} />
      {citedSpan && (
        <AddToReadingSheet
          textId={text.id}
          body={passage.body}
          span={citedSpan}
          onClose={() => setCitedSpan(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginBottom: -space.md,
  },
});
