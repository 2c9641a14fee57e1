import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { TextSummary } from '@/lib/records';
import { useDrafts } from '@/store/selectors';

import { openNewText } from '../navigation/routes';
import { Overlay } from '../overlay/overlay';
import { Button } from '../ui/button';
import { StatusMessage } from '../ui/status-message';
import { VirtualList, type VirtualListHandle } from '../ui/virtual-list';
import { DeleteTextPrompt } from './delete-text-prompt';
import { DraftList } from './draft-list';
import { SwipeableTextCard } from './swipeable-text-card';

/** The `matches` of `query`, under any drafts, or the empty state that applies. */
export function TextList({ matches, query }: { matches: readonly TextSummary[]; query: string }) {
  const drafts = useDrafts();
  const listRef = useRef<VirtualListHandle>(null);
  const [textToDelete, setTextToDelete] = useState<TextSummary | null>(null);
  const isSearching = query.trim() !== '';
  const closeDialog = () => setTextToDelete(null);

  useEffect(() => listRef.current?.scrollToTop(), [query]);

  if (!isSearching && matches.length === 0) {
    return (
      <>
        <View style={styles.drafts}>
          <DraftList drafts={drafts} />
        </View>
        <StatusMessage
          title="Add your first passage"
          description="Type or paste a poem, a chapter or a draft of your own. It stays on this phone."
        >
          <Button icon="plus" label="Add" onPress={() => openNewText()} />
        </StatusMessage>
      </>
    );
  }

  return (
    <>
      {matches.length === 0 ? (
        <StatusMessage
          icon="search"
          title={`No texts match '${query.trim()}'`}
          description="Search looks at titles and authors."
        />
      ) : (
        <VirtualList
          ref={listRef}
          isReorderable
          gap={space.md}
          data={matches}
          keyExtractor={(text) => text.id}
          ListHeaderComponent={isSearching ? null : <DraftList drafts={drafts} />}
          renderItem={({ item }) => (
            <SwipeableTextCard text={item} query={query} onDelete={setTextToDelete} />
          )}
        />
      )}
      {textToDelete && (
        <Overlay kind="dialog" title="Delete text?" onClose={closeDialog}>
          <DeleteTextPrompt text={textToDelete} onDeleted={closeDialog} onCancel={closeDialog} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drafts: { paddingHorizontal: space.margin },
});
