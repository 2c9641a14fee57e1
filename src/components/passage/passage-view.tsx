import * as Haptics from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { size } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { usePassageFind } from '@/hooks/use-passage-find';
import { useStableCallback } from '@/hooks/use-stable-callback';
import type { Passage, PassageRow } from '@/lib/passage/build-passage';
import type { Segment } from '@/lib/passage/segments';
import { selectFirstSentence, selectWord } from '@/lib/passage/selection';
import { doSpansOverlap, type Span } from '@/lib/text/span';

import { FindBar } from './find-bar';
import { PassageList, type PassageListHandle, type PassageScrollProps } from './passage-list';
import { SelectionPanel } from './selection-panel';

export interface FindVisibilityProps {
  isFindOpen: boolean;
  onFindClose: () => void;
}

interface PassageViewProps extends PassageScrollProps, FindVisibilityProps {
  passage: Passage;
  initialSpan?: Span | null;
  hint?: ReactNode;
  /** Drawn like a selection, but is not one. */
  markedSpan?: Span | null;
  evidenceSpans: readonly Span[];
  selection: Span | null;
  confirmLabel: string;
  confirmError?: string | null;
  /** Shown while neither Find nor a selection needs the bottom of the screen. */
  idleBar: ReactNode;
  onSelectionChange: (selection: Span | null) => void;
  onConfirm: (selection: Span) => void;
  /** If given, a tap on evidence calls it, and only a long press starts a selection there. */
  onEvidencePress?: (span: Span, word: Span | null) => void;
}

/** On a short screen, a tapped highlight moves this high, to stay above the sheet that it opens. */
const ABOVE_SHEET_FRACTION = 0.1;

/** The passage with its evidence, word selection and Find: the one component behind every use. */
export function PassageView({
  passage,
  markedSpan = null,
  evidenceSpans,
  selection,
  confirmLabel,
  confirmError,
  idleBar,
  isFindOpen,
  onFindClose,
  onSelectionChange,
  onConfirm,
  onEvidencePress,
  ...listProps
}: PassageViewProps) {
  const listRef = useRef<PassageListHandle>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { isShort } = useCompactLayout();
  const find = usePassageFind(passage, listRef);
  const isFinding = isFindOpen && find.query.trim() !== '';

  function closeFind() {
    Keyboard.dismiss();
    onFindClose();
  }

  function selectSpan(span: Span) {
    if (isFindOpen) {
      closeFind();
    }
    void Haptics.selectionAsync();
    onSelectionChange(span);
  }

  const onSegmentLongPress = useStableCallback(({ word }: Segment) => {
    if (word) {
      selectSpan(selectWord(passage, selection, word));
    }
  });

  const onSegmentPress = useStableCallback((segment: Segment) => {
    const isEvidence = !isFinding && evidenceSpans.some((span) => doSpansOverlap(span, segment));
    if (onEvidencePress && isEvidence && !selection) {
      listRef.current?.revealSpan(segment, isShort ? ABOVE_SHEET_FRACTION : undefined);
      onEvidencePress(segment, segment.word);
    } else {
      onSegmentLongPress(segment);
    }
  });

  const onSelectRow = useStableCallback((row: PassageRow) =>
    selectSpan(selectFirstSentence(passage, row)),
  );
  const showReadings = useStableCallback((row: PassageRow) => onEvidencePress?.(row, null));
  const onShowReadings = onEvidencePress && showReadings;

  const panelClearance = selection ? Math.max(panelHeight - size.bar, 0) : 0;
  return (
    <>
      <PassageList
        ref={listRef}
        passage={passage}
        evidenceSpans={evidenceSpans}
        matches={isFinding ? find.matches : null}
        activeSpan={
          isFinding ? (find.matches[find.activeIndex] ?? null) : (selection ?? markedSpan)
        }
        extraClearance={isFindOpen ? keyboardHeight : panelClearance}
        handlers={{ onSegmentPress, onSegmentLongPress, onSelectRow, onShowReadings }}
        {...listProps}
      />
      {isFindOpen && <FindBar find={find} onDone={closeFind} />}
      {!isFindOpen && selection && (
        <SelectionPanel
          passage={passage}
          selection={selection}
          confirmLabel={confirmLabel}
          error={confirmError}
          onChange={onSelectionChange}
          onConfirm={() => onConfirm(selection)}
          onHeightChange={setPanelHeight}
        />
      )}
      {!isFindOpen && !selection && idleBar}
    </>
  );
}
