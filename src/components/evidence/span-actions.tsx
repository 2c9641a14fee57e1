import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { size, space } from '@/constants/theme';
import type { Span } from '@/lib/text/span';

import { openPassage } from '../navigation/routes';
import type { LoadedText } from '../navigation/text-loader';
import { InlineAction } from '../ui/inline-action';
import { AddToReadingSheet } from './add-to-reading-sheet';

/** "Show in passage" and "Use as evidence", for a sentence or paragraph in a list. */
export function SpanActions({ text, passage, span }: LoadedText & { span: Span }) {
  const [citedSpan, setCitedSpan] = useState<Span | null>(null);
  // Without icons, both actions fit on one line of a narrow screen.
  const hasIcons = useWindowDimensions().width >= size.narrowWindow;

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
        icon={hasIcons ? 'corner-up-right' : undefined}
        label="Show in passage"
        onPress={() => openPassage(text.id, span)}
      />
      <InlineAction
        icon={hasIcons ? 'plus' : undefined}
        label="Use as evidence"
        onPress={citeSpan}
      />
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
