import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScale, space } from '@/constants/theme';
import { ignoreFailure } from '@/lib/storage/ignore-failure';
import { useAppStateField } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { AppText } from '../ui/app-text';

/** Guides the reader's first selection ever, and is gone once that selection ends. */
export function SelectionHint({ hasSelection }: { hasSelection: boolean }) {
  const store = useStore();
  const hasSelectedSpan = useAppStateField('hasSelectedSpan');
  // Staying through the selection keeps the words from moving between the first tap and the last.
  const [isVisible, setIsVisible] = useState(!hasSelectedSpan);
  if (isVisible && hasSelectedSpan && !hasSelection) {
    setIsVisible(false);
  }

  useEffect(() => {
    if (hasSelection && !hasSelectedSpan) {
      // If the write fails, the hint only shows again.
      void ignoreFailure(store.updateAppState({ hasSelectedSpan: true }));
    }
  }, [store, hasSelection, hasSelectedSpan]);

  return isVisible ? (
    <AppText
      variant="caption"
      tone="textMuted"
      maxFontSizeMultiplier={maxFontScale.title}
      style={styles.hint}
    >
      {hasSelection ? 'Tap another word to adjust it' : 'Tap a word to start a quote'}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  hint: { paddingBottom: space.xs, paddingHorizontal: space.margin, textAlign: 'center' },
});
