import { useState } from 'react';
import { View } from 'react-native';

import { formatUnbrokenCount } from '@/lib/format/format-count';
import { useAllReadings, useDrafts, useTexts, useUnreadableReadingsCount } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

import { MenuRow } from '../ui/menu-row';
import { surfaces } from '../ui/surfaces';
import { useToast } from '../ui/toast';
import { ClearDialog } from './clear-dialog';

/** Lists the non-zero counts: "6 texts, 9 Readings and 1 draft". Empty if all are zero. */
function formatContents(counts: Record<string, number>): string {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatUnbrokenCount(count, noun))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

export function ClearDataRows() {
  const store = useStore();
  const showToast = useToast();
  const [dialog, setDialog] = useState<'readings' | 'library' | null>(null);
  const drafts = useDrafts();
  const readingCounts = {
    Reading: useAllReadings().length,
    'unreadable Reading list': useUnreadableReadingsCount(),
  };
  const readingContents = formatContents({
    ...readingCounts,
    draft: drafts.filter(({ kind }) => kind === 'reading').length,
  });
  const libraryContents = formatContents({
    text: useTexts().length,
    ...readingCounts,
    draft: drafts.length,
  });

  function finishClear(message: string) {
    setDialog(null);
    showToast({ message });
  }

  return (
    <View style={surfaces.field}>
      <MenuRow
        isDestructive
        isInset
        icon="feather"
        label="Clear all Readings"
        detail={readingContents ? `${readingContents}. Your texts stay.` : 'No Readings to clear'}
        disabled={!readingContents}
        onPress={() => setDialog('readings')}
      />
      <MenuRow
        isDivided
        isDestructive
        isInset
        icon="trash-2"
        label="Clear library"
        detail={libraryContents || 'Nothing to clear'}
        disabled={!libraryContents}
        onPress={() => setDialog('library')}
      />
      {dialog === 'readings' && (
        <ClearDialog
          title="Clear all Readings?"
          confirmLabel="Clear Readings"
          contents={readingContents}
          onClear={() => store.clearReadings().then(() => finishClear('Readings cleared'))}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'library' && (
        <ClearDialog
          title="Clear library?"
          confirmLabel="Clear library"
          contents={libraryContents}
          onClear={() => store.clearLibrary().then(() => finishClear('Library cleared'))}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}
