import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { color, corners, maxFontScale, size, space } from '@/constants/theme';
import type { TextSummary } from '@/lib/records';

import { openText } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { TextCard } from './text-card';

interface SwipeableTextCardProps {
  text: TextSummary;
  query: string;
  onDelete: (text: TextSummary) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function SwipeableTextCard({ text, query, onDelete }: SwipeableTextCardProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [text.id]);

  // The list reuses this row for other texts, which must not inherit its swipe.
  useEffect(() => swipeableRef.current?.reset(), [text.id]);

  function requestDelete() {
    swipeableRef.current?.close();
    onDelete(text);
  }

  const deleteAction = (
    <View style={styles.actionSlot}>
      {isSwiped && (
        <Touchable
          aria-label={`Delete ${text.title}`}
          onPress={requestDelete}
          style={styles.action}
        >
          <Icon name="trash-2" tone="danger" />
          <AppText variant="caption" tone="danger" maxFontSizeMultiplier={maxFontScale.title}>
            Delete
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => deleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <TextCard
        text={text}
        query={query}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDelete}
        // While the row is swiped, Swipeable closes it on a tap.
        onPress={isSwiped ? undefined : () => openText(text.id)}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionSlot: { width: size.swipeAction, paddingLeft: space.sm },
  action: {
    ...corners.card,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: color.dangerSurface,
  },
});
