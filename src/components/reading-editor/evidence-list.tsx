import * as Haptics from 'expo-haptics';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import { getEvidenceSpan } from '@/lib/evidence/evidence-line';
import { moveItem, type ReadingForm } from '@/lib/form/reading-form';
import type { Passage } from '@/lib/passage/build-passage';
import type { EvidenceInput } from '@/lib/records';
import type { Span } from '@/lib/text/span';

import { useEvidencePicker } from '../evidence/use-evidence-picker';
import { FadedViewport } from '../ui/faded-viewport';
import { EvidenceRow } from './evidence-row';

export interface EvidenceListHandle {
  scrollToTop: () => void;
  scrollToEnd: () => void;
}

interface EvidenceListProps {
  ref: Ref<EvidenceListHandle>;
  form: ReadingForm;
  textId: string;
  passage: Passage;
  header: ReactElement;
  footer: ReactElement;
  /** Keeps the footer in view when its height changes. */
  hasFooterError: boolean;
  onShowSpan: (span: Span) => void;
}

const MOUNTED_SCREEN_COUNT = 5;

/** The editor's only scrolling view: the draggable lines, with the rest of the form around them. */
export function EvidenceList({
  ref,
  form,
  textId,
  passage,
  header,
  footer,
  hasFooterError,
  onShowSpan,
}: EvidenceListProps) {
  const listRef = useRef<FlatList<EvidenceInput>>(null);
  const contentHeightRef = useRef(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const evidence = useFormValue(form, (fields) => fields.evidence);
  const pickEvidence = useEvidencePicker(textId);

  // FlatList's own scrollToEnd ignores an empty list and the keyboard's inset.
  function scrollToEnd() {
    listRef.current?.scrollToOffset({ offset: contentHeightRef.current });
  }

  function handleContentSizeChange(_width: number, height: number) {
    contentHeightRef.current = height;
    if (hasFooterError) {
      scrollToEnd();
    }
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0 }),
    scrollToEnd,
  }));

  function moveLine(fromIndex: number, toIndex: number) {
    void Haptics.selectionAsync();
    form.setFields({ evidence: moveItem(form.getFields().evidence, fromIndex, toIndex) });
  }

  function removeLine(lineId: string) {
    form.setFields({ evidence: form.getFields().evidence.filter(({ id }) => id !== lineId) });
  }

  function pickReplacement(replacedLine: EvidenceInput) {
    const lines = form.getFields().evidence;
    pickEvidence({
      evidence: lines,
      replacedLine,
      onPick: (replacement) =>
        form.setFields({
          evidence: lines.map((line) => (line.id === replacedLine.id ? replacement : line)),
        }),
    });
  }

  return (
    <FadedViewport isScrolled={isScrolled}>
      <DraggableFlatList
        ref={listRef}
        data={[...evidence]}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // An eager drag gesture would take touches from the scroll view and the slider.
        activationDistance={space.md}
        windowSize={MOUNTED_SCREEN_COUNT}
        automaticallyAdjustKeyboardInsets
        // Android would otherwise detach a focused field that scrolls out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        containerStyle={styles.container}
        style={styles.container}
        contentContainerStyle={styles.content}
        onContentSizeChange={handleContentSizeChange}
        onScrollOffsetChange={(offset) => setIsScrolled(offset > 0)}
        onDragBegin={() => void Haptics.selectionAsync()}
        onDragEnd={({ from, to }) => moveLine(from, to)}
        renderItem={({ item, getIndex, drag, isActive }) => (
          <EvidenceRow
            line={item}
            passage={passage}
            isDragged={isActive}
            onDrag={drag}
            onMove={(step) => moveLine(getIndex() ?? 0, (getIndex() ?? 0) + step)}
            onShow={() => onShowSpan(getEvidenceSpan(item))}
            onRemove={() => removeLine(item.id)}
            onChooseAgain={() => pickReplacement(item)}
          />
        )}
      />
    </FadedViewport>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: space.margin, paddingBottom: space.lg },
});
