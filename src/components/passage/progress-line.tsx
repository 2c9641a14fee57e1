import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { color, corners, size, space } from '@/constants/theme';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { clampValue } from '@/lib/clamp-value';
import { formatNumber } from '@/lib/format/format-count';
import { formatParagraphNumber } from '@/lib/format/format-location';
import type { Passage } from '@/lib/passage/build-passage';
import { getRowPosition } from '@/lib/passage/row-position';

import { Adjustable } from '../ui/adjustable';
import { AppText } from '../ui/app-text';
import { surfaces } from '../ui/surfaces';

interface ProgressLineProps {
  passage: Passage;
  /** How far the reader has scrolled, from 0 to 1. */
  progress: number;
  onSeek: (bodyOffset: number) => void;
}

/** Makes a full-size target. iOS needs it on the view, Android on the gesture. */
const HIT_SLOP = { top: space.sm, bottom: space.md };
const ACCESSIBILITY_STEP = 0.1;

/** Shows the position in the passage, and moves through the passage when dragged. */
export function ProgressLine({ passage, progress, onSeek }: ProgressLineProps) {
  const { width, onLayout } = useMeasuredWidth();
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const shownProgress = dragProgress ?? progress;
  const { index } = getRowPosition(passage.rows, shownProgress * passage.body.length);
  const paragraphIndex = passage.rows[index]!.paragraphIndex;
  const label = `${formatParagraphNumber(paragraphIndex)} of ${formatNumber(passage.paragraphs.length)}`;

  function dragToProgress(targetProgress: number) {
    const clampedProgress = clampValue(targetProgress, 0, 1);
    const { index: rowIndex } = getRowPosition(passage.rows, clampedProgress * passage.body.length);
    onSeek(passage.rows[rowIndex]!.start);
    setDragProgress(clampedProgress);
  }

  const drag = Gesture.Pan()
    .withTestId('progress-line')
    .runOnJS(true)
    .activeOffsetX([-space.xs, space.xs])
    .hitSlop(HIT_SLOP)
    .onUpdate(({ x }) => dragToProgress(x / width))
    .onFinalize(() => setDragProgress(null));

  return (
    <GestureDetector gesture={drag}>
      <Adjustable
        label="Position in passage"
        value={{ min: 1, max: passage.paragraphs.length, now: paragraphIndex + 1, text: label }}
        hitSlop={HIT_SLOP}
        // Unlike a drag, a step does not snap to a row, which may be longer than the step.
        onStep={(step) => onSeek((progress + step * ACCESSIBILITY_STEP) * passage.body.length)}
        onLayout={onLayout}
        style={styles.target}
      >
        <View style={[styles.track, dragProgress !== null && styles.draggedTrack]}>
          <View style={[styles.fill, { width: `${shownProgress * 100}%` }]}>
            {shownProgress > 0 && <View style={styles.thumb} />}
          </View>
        </View>
        {dragProgress !== null && (
          <View style={[surfaces.floating, styles.bubble]}>
            <AppText variant="captionStrong">{label}</AppText>
          </View>
        )}
      </Adjustable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    zIndex: 1,
    height: size.scrubber,
    marginHorizontal: space.margin,
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
  },
  track: { ...corners.track, height: size.rule, backgroundColor: color.border },
  draggedTrack: { height: size.track },
  fill: {
    ...corners.track,
    height: '100%',
    justifyContent: 'center',
    backgroundColor: color.accent,
  },
  thumb: {
    ...corners.track,
    position: 'absolute',
    right: -size.dot / 2,
    width: size.dot,
    height: size.dot,
    backgroundColor: color.accent,
  },
  bubble: {
    ...corners.chip,
    position: 'absolute',
    top: size.touchTarget,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
