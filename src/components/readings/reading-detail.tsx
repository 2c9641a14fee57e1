import { useState } from 'react';

import { space } from '@/constants/theme';
import { usePassage } from '@/hooks/use-passage';
import type { Reading } from '@/lib/records';
import { useReadings } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { ActionBar } from '../bar/action-bar';
import { BarButton } from '../bar/bar-button';
import { EvidenceQuote } from '../evidence/evidence-quote';
import { navigateBack, openCompare, openNewReading, openReadingEditor } from '../navigation/routes';
import { DeletePrompt } from '../overlay/delete-prompt';
import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
import { Screen } from '../ui/screen';
import { VirtualList } from '../ui/virtual-list';
import { ReadingHeader } from './reading-header';

export function ReadingDetail({ reading }: { reading: Reading }) {
  const { id, textId, title, evidence } = reading;
  const store = useStore();
  const { passage } = usePassage(textId);
  const canCompare = useReadings(textId).length > 1;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen>
      <VirtualList
        isReorderable
        gap={space.lg}
        data={evidence}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={<ReadingHeader reading={reading} />}
        ListEmptyComponent={
          <AppText tone="textMuted">
            No evidence yet. Edit this Reading, or tap a word in the passage to quote it.
          </AppText>
        }
        renderItem={({ item }) => <EvidenceQuote reading={reading} line={item} passage={passage} />}
      />
      <ActionBar
        primaryAction={{ icon: 'edit-3', label: 'Edit', onPress: () => openReadingEditor(id) }}
      >
        <BarButton
          icon="copy"
          label="Duplicate as new Reading"
          caption="Duplicate"
          onPress={() => openNewReading(textId, { sourceId: id })}
        />
        {canCompare && (
          <BarButton icon="columns" label="Compare" onPress={() => openCompare(textId, id)} />
        )}
        <BarButton icon="trash-2" label="Delete" onPress={() => setIsDeleting(true)} />
      </ActionBar>
      {isDeleting && (
        <Overlay kind="dialog" title="Delete Reading?" onClose={() => setIsDeleting(false)}>
          <DeletePrompt
            message={`“${title}” will be deleted for good. The text stays.`}
            onDelete={() => store.deleteReading(id).then(navigateBack)}
            onCancel={() => setIsDeleting(false)}
          />
        </Overlay>
      )}
    </Screen>
  );
}
