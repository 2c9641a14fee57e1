import { View } from 'react-native';

import { findCitingReadings, getAllEvidence } from '@/lib/evidence/citations';
import { getEvidenceSpan } from '@/lib/evidence/evidence-line';
import { formatCount } from '@/lib/format/format-count';
import type { Reading } from '@/lib/records';
import { collapseWhitespace } from '@/lib/text/excerpt';
import { doSpansOverlap, type Span } from '@/lib/text/span';

import { openReading } from '../navigation/routes';
import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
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
  const pressedLine = getAllEvidence(citingReadings).find(
    (line) => line.found && doSpansOverlap(getEvidenceSpan(line), span),
  );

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
      {pressedLine && (
        <AppText variant="quoteSmall" tone="textPassage" numberOfLines={2}>
          {collapseWhitespace(pressedLine.quote)}
        </AppText>
      )}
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
