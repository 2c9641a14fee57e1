import { space } from '@/constants/theme';
import type { Reading } from '@/lib/records';
import { useText } from '@/store/selectors';

import { StatusMessage } from '../ui/status-message';
import { VirtualList } from '../ui/virtual-list';
import { ReadingCard } from './reading-card';

export function AllReadingsList({ readings }: { readings: readonly Reading[] }) {
  if (readings.length === 0) {
    return <StatusMessage icon="feather" title="No Readings yet — open a text to write one." />;
  }
  return (
    <VirtualList
      isReorderable
      gap={space.md}
      data={readings}
      keyExtractor={(reading) => reading.id}
      renderItem={({ item }) => <TitledReadingCard reading={item} />}
    />
  );
}

function TitledReadingCard({ reading }: { reading: Reading }) {
  return <ReadingCard reading={reading} textTitle={useText(reading.textId)?.title} />;
}
