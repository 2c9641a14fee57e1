import { space } from '@/constants/theme';
import type { Reading } from '@/lib/records';
import { useText } from '@/store/selectors';

import { openLibrary } from '../navigation/routes';
import { Button } from '../ui/button';
import { StatusMessage } from '../ui/status-message';
import { VirtualList } from '../ui/virtual-list';
import { ReadingCard } from './reading-card';

export function AllReadingsList({ readings }: { readings: readonly Reading[] }) {
  if (readings.length === 0) {
    return (
      <StatusMessage
        icon="feather"
        title="No Readings yet — open a text to write one."
        description="The Readings of all your texts gather here, most confident first."
      >
        <Button icon="book-open" label="Go to Library" onPress={openLibrary} />
      </StatusMessage>
    );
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
