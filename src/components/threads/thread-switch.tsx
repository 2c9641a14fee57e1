import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Chip } from '../ui/chip';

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
    <View role="tablist" style={styles.chips}>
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
