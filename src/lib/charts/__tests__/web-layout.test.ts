import { describe, expect, it } from 'vitest';

import { layOutWeb } from '../web-layout';

const HEIGHT = 260;
const LABEL_HEIGHT = 20;
/** Absorbs floating-point error between labels that touch. */
const TOLERANCE = 0.001;
const CASES = [3, 4, 5, 6, 7, 8].flatMap((nodeCount) =>
  [270, 340].map((width) => ({ nodeCount, width })),
);

function layOutLabels(nodeCount: number, width: number) {
  const metrics = { width, height: HEIGHT, labelHeight: LABEL_HEIGHT, labelOffset: 15 };
  return layOutWeb(nodeCount, metrics).map(({ label }) => ({
    left: label.left + TOLERANCE,
    right: label.left + label.width - TOLERANCE,
    top: label.top + TOLERANCE,
    bottom: label.top + LABEL_HEIGHT - TOLERANCE,
  }));
}

describe('layOutWeb', () => {
  it.each(CASES)('keeps $nodeCount labels inside a chart $width wide', ({ nodeCount, width }) => {
    const clippedLabels = layOutLabels(nodeCount, width).filter(
      ({ left, right, top, bottom }) => left < 0 || top < 0 || right > width || bottom > HEIGHT,
    );

    expect(clippedLabels).toEqual([]);
  });

  it.each(CASES)('separates $nodeCount labels in a chart $width wide', ({ nodeCount, width }) => {
    const labels = layOutLabels(nodeCount, width);
    const overlappingLabels = labels.filter((label, index) =>
      labels
        .slice(0, index)
        .some(
          (other) =>
            label.left < other.right &&
            other.left < label.right &&
            label.top < other.bottom &&
            other.top < label.bottom,
        ),
    );

    expect(overlappingLabels).toEqual([]);
  });
});
