import { StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';
import type { Draft } from '@/lib/records';
import { useStore } from '@/store/store-provider';

import {
  openNewReading,
  openNewText,
  openReadingEditor,
  openTextEditor,
} from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';

/** Offers each unfinished draft, and reopens its editor. */
export function DraftList({ drafts }: { drafts: readonly Draft[] }) {
  const store = useStore();

  function openDraft(draft: Draft) {
    if (draft.kind === 'text') {
      return store.getText(draft.id) ? openTextEditor(draft.id) : openNewText(draft.id);
    }
    return store.getReading(draft.id)
      ? openReadingEditor(draft.id)
      : openNewReading(draft.textId, { draftId: draft.id });
  }

  return drafts.map((draft) => {
    const heading = draft.kind === 'text' ? 'Unfinished text' : 'Unfinished Reading';
    const title = draft.fields.title.trim() || 'Untitled';
    return (
      <Touchable
        key={draft.id}
        aria-label={`${heading}: ${title}`}
        onPress={() => openDraft(draft)}
        style={[surfaces.card, styles.draft]}
      >
        <Icon name="edit-3" tone="accent" />
        <View style={styles.labels}>
          <AppText variant="overline" tone="accent">
            {heading}
          </AppText>
          <AppText variant="titleCompact" numberOfLines={1}>
            {title}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  draft: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.md,
    paddingVertical: space.md,
    borderColor: color.accentBorder,
    backgroundColor: color.accentSurface,
  },
  labels: { flex: 1, gap: space.xxs },
});
