import { describe, expect, it } from 'vitest';

import { layOutWeb } from '../web-layout';

const HEIGHT = 290;
const LABEL_HEIGHT = 36;
/** Absorbs floating-point error between labels that touch. */
const TOLERANCE = 0.001;
const CASES = [3, 4, 5, 6, 7, 8].flatMap((nodeCount) =>
  [270, 340].map((width) => ({ nodeCount, width })),
);

function layOutNodes(nodeCount: number, width: number) {
  return layOutWeb(nodeCount, {
    width,
    height: HEIGHT,
    labelHeight: LABEL_HEIGHT,
    minLabelWidth: 76,
    labelOffset: 13,
  });
}

/** Returns 101 points along the line between each two nodes. */
function sampleLinks(nodeCount: number, width: number) {
  const nodes = layOutNodes(nodeCount, width);
  const fractions = Array.from({ length: 101 }, (_, index) => index / 100);
  return nodes.flatMap((from) =>
    nodes.flatMap((to) =>
      fractions.map((fraction) => ({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    ),
  );
}

function layOutLabels(nodeCount: number, width: number) {
  return layOutNodes(nodeCount, width).map(({ label }) => ({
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

  it.each(CASES)(
    'keeps $nodeCount labels off every line at $width wide',
    ({ nodeCount, width }) => {
      const points = sampleLinks(nodeCount, width);
      const crossedLabels = layOutLabels(nodeCount, width).filter(({ left, right, top, bottom }) =>
        points.some(({ x, y }) => left < x && x < right && top < y && y < bottom),
      );

      expect(crossedLabels).toEqual([]);
    },
  );
});
