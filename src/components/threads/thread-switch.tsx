import { StyleSheet, View } from 'react-native';

import { maxFontScale, space } from '@/constants/theme';

import { Chip } from '../ui/chip';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { TAB_LIST_PROPS } from '../ui/tab-list-props';

const THREADS = ['Character Web', 'Event Timeline'] as const;

export type Thread = (typeof THREADS)[number];

export function ThreadSwitch({
  selected,
  onSelect,
}: {
  selected: Thread;
  onSelect: (thread: Thread) => void;
}) {
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View {...TAB_LIST_PROPS} style={styles.chips}>
        {THREADS.map((thread) => (
          <Chip
            key={thread}
            role="tab"
            aria-selected={thread === selected}
            label={thread}
            isActive={thread === selected}
            onPress={() => onSelect(thread)}
          />
        ))}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.margin,
  },
});
