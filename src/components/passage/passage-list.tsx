import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { ListPosition } from '@/hooks/use-list-jump';
import { getCitedParagraphs } from '@/lib/evidence/citations';
import type { Passage } from '@/lib/passage/build-passage';
import { getBodyOffset, getRowPosition } from '@/lib/passage/row-position';
import { doSpansOverlap, type Span } from '@/lib/text/span';
import { useAppStateField } from '@/store/selectors';

import { VirtualList, type VirtualListHandle } from '../ui/virtual-list';
import { PassageLine, type PassageLineHandlers } from './passage-line';
import { ProgressLine } from './progress-line';

export interface PassageListHandle {
  /** Scrolls `span` into the upper part of the viewport, with some context above it. */
  revealSpan: (span: Span, viewportFraction?: number) => void;
  /** Returns the body offset at the top of the viewport. */
  getTopOffset: () => number;
}

export interface PassageScrollProps {
  /** Returns the body offset to show at the top of the viewport. Called once, on mount. */
  getInitialOffset?: () => number;
  onOffsetChange?: (bodyOffset: number, event: NativeScrollEvent) => void;
}

interface PassageListProps extends PassageScrollProps {
  ref: Ref<PassageListHandle>;
  passage: Passage;
  /** A span to reveal on mount, in place of the initial offset. */
  initialSpan?: Span | null;
  /** Appears above the rows. */
  hint?: ReactNode;
  evidenceSpans: readonly Span[];
  matches: readonly Span[] | null;
  activeSpan: Span | null;
  extraClearance: number;
  /** Each must keep its identity, so that rows do not render again. */
  handlers: PassageLineHandlers;
}

const REVEAL_VIEWPORT_FRACTION = 0.22;

export function PassageList({
  ref,
  passage,
  getInitialOffset,
  initialSpan,
  onOffsetChange,
  hint,
  evidenceSpans,
  matches,
  activeSpan,
  extraClearance,
  handlers,
}: PassageListProps) {
  const { body, rows } = passage;
  const fontSize = useAppStateField('passageFontSize');
  const listRef = useRef<VirtualListHandle>(null);
  const [initialOffset] = useState(getInitialOffset ?? 0);
  const topOffsetRef = useRef(initialSpan?.start ?? initialOffset);
  const laidOutFontSizeRef = useRef(fontSize);
  const [progress, setProgress] = useState(0);
  const citedParagraphs = useMemo(
    () => getCitedParagraphs(passage, evidenceSpans),
    [passage, evidenceSpans],
  );

  function getRevealPosition(
    span: Span,
    viewportFraction = REVEAL_VIEWPORT_FRACTION,
  ): ListPosition {
    return { ...getRowPosition(rows, span.start), viewportFraction };
  }

  useImperativeHandle(ref, () => ({
    revealSpan: (span, viewportFraction) =>
      listRef.current?.scrollToPosition(getRevealPosition(span, viewportFraction)),
    getTopOffset: () => topOffsetRef.current,
  }));

  // A new type size changes every row's height; the same words stay at the top.
  useEffect(() => {
    if (laidOutFontSizeRef.current !== fontSize && topOffsetRef.current > 0) {
      listRef.current?.scrollToPosition(getRowPosition(rows, topOffsetRef.current));
    }
    laidOutFontSizeRef.current = fontSize;
  }, [fontSize, rows]);

  function handlePositionChange(position: ListPosition, event: NativeScrollEvent) {
    const { contentOffset, contentSize, layoutMeasurement } = event;
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const offset = contentOffset.y <= 0 ? 0 : getBodyOffset(rows, position);
    topOffsetRef.current = offset;
    setProgress(isAtEnd && offset > 0 ? 1 : offset / body.length);
    onOffsetChange?.(offset, event);
  }

  const restoredPosition = initialOffset > 0 ? getRowPosition(rows, initialOffset) : undefined;
  return (
    <>
      <ProgressLine
        passage={passage}
        progress={progress}
        onSeek={(offset) => listRef.current?.scrollToPosition(getRowPosition(rows, offset))}
      />
      {hint}
      <VirtualList
        ref={listRef}
        // Lets a hardware keyboard scroll the passage, which holds nothing else to focus.
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => String(row.start)}
        extraClearance={extraClearance}
        getInitialPosition={() => (initialSpan ? getRevealPosition(initialSpan) : restoredPosition)}
        onPositionChange={handlePositionChange}
        renderItem={({ item: row }) => {
          const isActive = activeSpan !== null && doSpansOverlap(activeSpan, row);
          return (
            <PassageLine
              body={body}
              row={row}
              fontSize={fontSize}
              evidenceSpans={evidenceSpans}
              matches={matches}
              isParagraphCited={!matches && citedParagraphs.has(row.paragraphIndex)}
              activeStart={isActive ? Math.max(activeSpan.start, row.start) : 0}
              activeEnd={isActive ? Math.min(activeSpan.end, row.end) : 0}
              {...handlers}
            />
          );
        }}
      />
    </>
  );
}
