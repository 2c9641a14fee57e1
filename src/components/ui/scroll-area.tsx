import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { FadedViewport } from './faded-viewport';

/** A short scrolling page, without a scrollbar and clear of the bottom bar. */
export function ScrollArea({ children }: PropsWithChildren) {
  const { clearance } = useBarLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FadedViewport isScrolled={isScrolled}>
      <ScrollView
        // A dialog opened from here would otherwise lose its first tap to hiding the keyboard.
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        {children}
      </ScrollView>
    </FadedViewport>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.md, paddingHorizontal: space.margin },
});
