import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { TextSummary } from '@/lib/records';
import { useReadings } from '@/store/selectors';

import { DeleteTextPrompt } from '../library/delete-text-prompt';
import { openCompare, returnToTabs } from '../navigation/routes';
import { Overlay } from '../overlay/overlay';
import { MenuRow } from '../ui/menu-row';

export function MoreMenu({ text, onClose }: { text: TextSummary; onClose: () => void }) {
  const [isDeleting, setIsDeleting] = useState(false);
  const canCompare = useReadings(text.id).length > 1;

  function compareReadings() {
    onClose();
    openCompare(text.id);
  }

  if (isDeleting) {
    return (
      <Overlay kind="dialog" title="Delete text?" onClose={onClose}>
        <DeleteTextPrompt text={text} onDeleted={returnToTabs} onCancel={onClose} />
      </Overlay>
    );
  }
  return (
    <Overlay kind="sheet" title={text.title} onClose={onClose}>
      <View style={styles.rows}>
        {canCompare && (
          <MenuRow isDivided icon="columns" label="Compare Readings" onPress={compareReadings} />
        )}
        <MenuRow
          isDestructive
          isDivided
          icon="trash-2"
          label="Delete text"
          onPress={() => setIsDeleting(true)}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -space.md },
});
