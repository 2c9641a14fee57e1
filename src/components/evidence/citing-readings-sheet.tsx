import { View } from 'react-native';

import { findCitingReadings } from '@/lib/evidence/citations';
import { formatCount } from '@/lib/format/format-count';
import type { Reading } from '@/lib/records';
import type { Span } from '@/lib/text/span';

import { openReading } from '../navigation/routes';
import { Overlay } from '../overlay/overlay';
import { Button } from '../ui/button';
import { ReadingOption } from './reading-option';

interface CitingReadingsSheetProps {
  readings: readonly Reading[];
  span: Span;
  /** Starts a selection at the tapped word. */
  onSelect?: () => void;
  onClose: () => void;
}

export function CitingReadingsSheet({
  readings,
  span,
  onSelect,
  onClose,
}: CitingReadingsSheetProps) {
  const citingReadings = findCitingReadings(readings, span);

  function showReading(readingId: string) {
    onClose();
    openReading(readingId);
  }

  return (
    <Overlay
      kind="sheet"
      title={`Cited in ${formatCount(citingReadings.length, 'Reading')}`}
      onClose={onClose}
    >
      <View>
        {citingReadings.map((reading) => (
          <ReadingOption
            key={reading.id}
            reading={reading}
            icon="chevron-right"
            detail={reading.hypothesis}
            onPress={() => showReading(reading.id)}
          />
        ))}
      </View>
      {onSelect && (
        <Button variant="secondary" icon="feather" label="Start a quote here" onPress={onSelect} />
      )}
    </Overlay>
  );
}
