import { describe, expect, it } from 'vitest';

import { layOutWeb, type WebLabel } from '../web-layout';

const METRICS = { lineHeight: 15, minLabelWidth: 74, labelGap: 5 };
/** Absorbs floating-point error between shapes that touch. */
const TOLERANCE = 0.001;
const CASES = [3, 4, 5, 6, 7, 8].flatMap((nodeCount) =>
  [254, 324].flatMap((width) => [6, 13].map((radius) => ({ nodeCount, width, radius }))),
);

type Box = WebLabel['box'];

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left + TOLERANCE < second.left + second.width &&
    second.left + TOLERANCE < first.left + first.width &&
    first.top + TOLERANCE < second.top + second.height &&
    second.top + TOLERANCE < first.top + first.height
  );
}

function createSquare(x: number, y: number, radius: number): Box {
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

describe.each(CASES)(
  '$nodeCount nodes of radius $radius, $width wide',
  ({ nodeCount, width, radius }) => {
    // The first node is the most mentioned name, which always has the largest radius.
    const radii = Array.from({ length: nodeCount }, (_, index) => (index === 0 ? 13 : radius));
    const height = nodeCount < 7 ? 220 : 280;
    const nodes = layOutWeb(radii, { ...METRICS, width, height });
    const boxes = nodes.map(({ label }) => label.box);

    function findOverlappingLabels(shapes: Box[]): Box[] {
      return boxes.filter((box) =>
        shapes.some((shape) => shape !== box && doBoxesOverlap(box, shape)),
      );
    }

    it('keeps the labels inside the chart', () => {
      const clippedBoxes = boxes.filter(
        (box) =>
          Math.min(box.left, box.top, width - box.left - box.width, height - box.top - box.height) <
          -TOLERANCE,
      );

      expect(clippedBoxes).toEqual([]);
    });

    it('gives each label the minimum width', () => {
      expect(Math.min(...boxes.map((box) => box.width))).toBeGreaterThan(
        METRICS.minLabelWidth - TOLERANCE,
      );
    });

    it('separates the labels', () => {
      expect(findOverlappingLabels(boxes)).toEqual([]);
    });

    it('keeps the labels off the nodes', () => {
      const squares = nodes.map(({ x, y }, index) => createSquare(x, y, radii[index]!));

      expect(findOverlappingLabels(squares)).toEqual([]);
    });

    it('keeps the labels off every line', () => {
      const fractions = Array.from({ length: 100 }, (_, index) => index / 100);
      const points = nodes.flatMap((from) =>
        nodes.flatMap((to) =>
          fractions.map((fraction) =>
            createSquare(
              from.x + (to.x - from.x) * fraction,
              from.y + (to.y - from.y) * fraction,
              0,
            ),
          ),
        ),
      );

      expect(findOverlappingLabels(points)).toEqual([]);
    });
  },
);
