import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { ignoreFailure } from '@/lib/storage/ignore-failure';
import { useAppStateField } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { IconCaption } from '../ui/icon-caption';
import { surfaces } from '../ui/surfaces';

/** Floats above the bottom bar until the reader first selects a span. */
export function SelectionHint() {
  const hasSelectedSpan = useAppStateField('hasSelectedSpan');
  const { clearance } = useBarLayout();

  return hasSelectedSpan ? null : (
    <IconCaption
      icon="feather"
      tone="accent"
      text="Tap a word to start a quote"
      style={[surfaces.floating, styles.hint, { bottom: clearance - space.xl }]}
    />
  );
}

export function useRetireSelectionHint(hasSelection: boolean): void {
  const store = useStore();
  useEffect(() => {
    if (hasSelection && !store.getAppState().hasSelectedSpan) {
      // If the write fails, the hint only shows again.
      void ignoreFailure(store.updateAppState({ hasSelectedSpan: true }));
    }
  }, [store, hasSelection]);
}

const styles = StyleSheet.create({
  hint: {
    ...corners.chip,
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
});
