import { useMemo, useState, type ReactNode } from 'react';

import { useAndroidBack } from '@/hooks/use-android-back';
import { useTemporaryMark } from '@/hooks/use-temporary-mark';
import { getAllEvidence, getFoundSpans } from '@/lib/evidence/citations';
import type { Passage } from '@/lib/passage/build-passage';
import { selectWord } from '@/lib/passage/selection';
import { doSpansOverlap, type Span } from '@/lib/text/span';
import { useReadings } from '@/store/selectors';

import { AddToReadingSheet } from '../evidence/add-to-reading-sheet';
import { CitingReadingsSheet } from '../evidence/citing-readings-sheet';
import type { PassageScrollProps } from './passage-list';
import { PassageView, type FindVisibilityProps } from './passage-view';
import { SelectionHint } from './selection-hint';

interface PassageReaderProps extends PassageScrollProps, FindVisibilityProps {
  textId: string;
  passage: Passage;
  /** The span to scroll to on mount. It is marked briefly, or selected if `isTargetSelected`. */
  target?: Span | null;
  isTargetSelected?: boolean;
  bottomBar: ReactNode;
}

/** The passage for reading: highlights lead to their Readings, and a selection can be cited. */
export function PassageReader({
  textId,
  passage,
  target = null,
  isTargetSelected = false,
  bottomBar,
  ...viewProps
}: PassageReaderProps) {
  const readings = useReadings(textId);
  const evidenceSpans = useMemo(() => getFoundSpans(getAllEvidence(readings)), [readings]);
  const [selection, setSelection] = useState(isTargetSelected ? target : null);
  const markedSpan = useTemporaryMark(isTargetSelected ? null : target);
  const [isCiting, setIsCiting] = useState(false);
  const [pressedEvidence, setPressedEvidence] = useState<{ span: Span; word: Span | null } | null>(
    null,
  );

  const { isFindOpen, onFindClose } = viewProps;
  useAndroidBack(isFindOpen || selection !== null, () =>
    isFindOpen ? onFindClose() : setSelection(null),
  );

  function startSelection(word: Span) {
    setPressedEvidence(null);
    setSelection(selectWord(passage, null, word));
  }

  const pressedWord = pressedEvidence?.word;
  const pressedQuote =
    pressedEvidence && evidenceSpans.find((span) => doSpansOverlap(span, pressedEvidence.span));
  return (
    <>
      <PassageView
        passage={passage}
        initialSpan={target}
        markedSpan={pressedQuote ?? markedSpan}
        evidenceSpans={evidenceSpans}
        selection={selection}
        confirmLabel="Use as evidence"
        hint={!isFindOpen && <SelectionHint hasSelection={selection !== null} />}
        idleBar={bottomBar}
        onSelectionChange={setSelection}
        onConfirm={() => setIsCiting(true)}
        onEvidencePress={(span, word) => setPressedEvidence({ span, word })}
        {...viewProps}
      />
      {isCiting && selection && (
        <AddToReadingSheet
          textId={textId}
          body={passage.body}
          span={selection}
          onClose={() => setIsCiting(false)}
          onUsed={() => setSelection(null)}
        />
      )}
      {pressedEvidence && (
        <CitingReadingsSheet
          readings={readings}
          span={pressedEvidence.span}
          onSelect={pressedWord ? () => startSelection(pressedWord) : undefined}
          onClose={() => setPressedEvidence(null)}
        />
      )}
    </>
  );
}
