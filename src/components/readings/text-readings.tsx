import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';
import { useHasUnreadableReadings, useReadings } from '@/store/selectors';

import { openCompare, openNewReading } from '../navigation/routes';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { SectionLabel } from '../ui/section-label';
import { StatusMessage } from '../ui/status-message';
import { VirtualList, type ListScrollProps } from '../ui/virtual-list';
import { ReadingCard } from './reading-card';
import { UnreadableReadings } from './unreadable-readings';

/** The Readings segment of Text Detail. */
export function TextReadings({ textId, ...scrollProps }: { textId: string } & ListScrollProps) {
  const readings = useReadings(textId);
  const isUnreadable = useHasUnreadableReadings(textId);

  if (isUnreadable) {
    return <UnreadableReadings />;
  }
  if (readings.length === 0) {
    return (
      <StatusMessage
        icon="feather"
        title="No Readings yet"
        description="A Reading is your hypothesis, backed by lines from the text."
      >
        <Button icon="plus" label="Write one" onPress={() => openNewReading(textId)} />
      </StatusMessage>
    );
  }
  return (
    <VirtualList
      isReorderable
      gap={space.md}
      data={readings}
      keyExtractor={(reading) => reading.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionLabel>By confidence</SectionLabel>
          {readings.length > 1 && (
            <Chip icon="columns" label="Compare" onPress={() => openCompare(textId)} />
          )}
        </View>
      }
      renderItem={({ item }) => <ReadingCard reading={item} />}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.touchTarget,
    marginBottom: space.sm,
  },
});
