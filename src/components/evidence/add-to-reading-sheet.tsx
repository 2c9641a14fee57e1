import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';

import { MESSAGE } from '@/constants/messages';
import { useWriteAction } from '@/hooks/use-write-action';
import { createEvidence, hasEvidenceSpan } from '@/lib/evidence/evidence-line';
import type { Reading } from '@/lib/records';
import { collapseWhitespace } from '@/lib/text/excerpt';
import type { Span } from '@/lib/text/span';
import { useReadings } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { openNewReading } from '../navigation/routes';
import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';
import { useToast } from '../ui/toast';
import { ReadingOption } from './reading-option';

interface AddToReadingSheetProps {
  textId: string;
  body: string;
  span: Span;
  onClose: () => void;
  /** Called once the span has gone to a Reading or to the editor of a new one. */
  onUsed?: () => void;
}

export function AddToReadingSheet({ textId, body, span, onClose, onUsed }: AddToReadingSheetProps) {
  const store = useStore();
  const showToast = useToast();
  const readings = useReadings(textId);
  const { runWrite, hasFailed } = useWriteAction();
  const [isDuplicate, setIsDuplicate] = useState(false);

  async function addToReading(reading: Reading) {
    setIsDuplicate(false);
    const result = await store.addEvidence(reading.id, createEvidence(randomUUID(), body, span));
    if (result === 'duplicate') {
      setIsDuplicate(true);
      return;
    }
    onClose();
    onUsed?.();
    showToast({ message: `Added to “${reading.title}”` });
  }

  function startReading() {
    onClose();
    onUsed?.();
    openNewReading(textId, { span });
  }

  return (
    <Overlay kind="sheet" title="Add to a Reading" onClose={onClose}>
      <AppText variant="quoteSmall" tone="textPassage" numberOfLines={3}>
        {collapseWhitespace(body.slice(span.start, span.end))}
      </AppText>
      <ErrorMessage message={isDuplicate ? MESSAGE.duplicateEvidence : null} />
      <ErrorMessage message={hasFailed ? MESSAGE.saveFailed : null} />
      {readings.length > 0 && (
        <View>
          {readings.map((reading) => (
            <ReadingOption
              key={reading.id}
              reading={reading}
              icon={hasEvidenceSpan(reading.evidence, span) ? 'check' : 'plus'}
              onPress={() => runWrite(() => addToReading(reading))}
            />
          ))}
        </View>
      )}
      <Button variant="outline" icon="plus" label="New Reading" onPress={startReading} />
    </Overlay>
  );
}
