import { useState } from 'react';

import { space } from '@/constants/theme';
import { usePassage } from '@/hooks/use-passage';
import { compareEvidence } from '@/lib/evidence/compare-evidence';
import type { TextSummary } from '@/lib/records';
import { useReadings } from '@/store/selectors';

import { BarButton } from '../bar/bar-button';
import { ListScreen } from '../navigation/list-screen';
import { ReadingCard } from '../readings/reading-card';
import { StatusMessage } from '../ui/status-message';
import { ComparisonHeader } from './comparison-header';
import { ComparisonItem } from './comparison-item';
import { SideBadge } from './side-badge';

interface CompareScreenProps {
  text: TextSummary;
  /** The Reading that Compare was opened from, which is side A. */
  readingId?: string;
}

/** Asks for two Readings unless the text has exactly two, then shows them side by side. */
export function CompareScreen({ text, readingId }: CompareScreenProps) {
  const readings = useReadings(text.id);
  const { passage } = usePassage(text.id);
  const initialIds = readingId === undefined ? [] : [readingId];
  const [chosenIds, setChosenIds] = useState(initialIds);
  const ids = readings.length === 2 ? [...chosenIds, ...readings.map(({ id }) => id)] : chosenIds;
  const [first, second] = [...new Set(ids)].flatMap((id) =>
    readings.filter((reading) => reading.id === id),
  );

  if (!first || !second) {
    return (
      <ListScreen
        key="choice"
        overline={text.title}
        title="Compare"
        subtitle={first ? 'Choose a second Reading' : 'Choose two Readings'}
        items={readings.length > 1 ? readings : []}
        gap={space.md}
        emptyState={
          <StatusMessage icon="columns" title="Compare needs two Readings of this text" />
        }
        renderItem={(reading) => (
          <ReadingCard
            role="checkbox"
            aria-checked={reading === first}
            reading={reading}
            badge={reading === first ? <SideBadge side="A" /> : undefined}
            onPress={() => setChosenIds(reading === first ? [] : [...chosenIds, reading.id])}
          />
        )}
      />
    );
  }

  const rows = compareEvidence(first.evidence, second.evidence);
  return (
    <ListScreen
      key="comparison"
      overline={text.title}
      title="Compare"
      header={<ComparisonHeader first={first} second={second} rows={rows} />}
      items={rows}
      renderItem={(row) => <ComparisonItem textId={text.id} passage={passage} row={row} />}
      actions={
        readings.length > 2 && (
          <BarButton
            icon="repeat"
            label="Change Readings"
            onPress={() => setChosenIds(initialIds)}
          />
        )
      }
    />
  );
}
