import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { usePassage } from '@/hooks/use-passage';
import type { Reading } from '@/lib/records';
import { useReadings } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { ActionBar } from '../bar/action-bar';
import { BarButton } from '../bar/bar-button';
import { EvidenceQuote } from '../evidence/evidence-quote';
import { useEvidencePicker } from '../evidence/use-evidence-picker';
import { navigateBack, openCompare, openNewReading, openReadingEditor } from '../navigation/routes';
import { DeletePrompt } from '../overlay/delete-prompt';
import { Overlay } from '../overlay/overlay';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { VirtualList } from '../ui/virtual-list';
import { ReadingHeader } from './reading-header';

export function ReadingDetail({ reading }: { reading: Reading }) {
  const { id, textId, title, evidence } = reading;
  const store = useStore();
  const { passage } = usePassage(textId);
  const pickEvidence = useEvidencePicker(textId);
  const canCompare = useReadings(textId).length > 1;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen>
      <VirtualList
        isReorderable
        compactTitle={title}
        gap={space.lg}
        data={evidence}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={<ReadingHeader reading={reading} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <AppText tone="textMuted">
              No evidence yet. Quote the lines that support this hypothesis.
            </AppText>
            <Button
              variant="outline"
              icon="plus"
              label="Add evidence"
              onPress={() =>
                pickEvidence({ evidence, onPick: (line) => store.addEvidence(id, line) })
              }
            />
          </View>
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

const styles = StyleSheet.create({
  empty: { gap: space.lg },
});
