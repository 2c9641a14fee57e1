export interface WebMetrics {
  width: number;
  height: number;
  labelHeight: number;
  /** The width that is left for a label beside the outermost node. */
  minLabelWidth: number;
  /** The vertical distance from a node's center to its label. */
  labelOffset: number;
}

interface WebLabel {
  left: number;
  top: number;
  width: number;
  /** Where the label lies, seen from the chart's center. */
  side: 'left' | 'center' | 'right';
  isAbove: boolean;
}

interface WebNodeLayout {
  x: number;
  y: number;
  label: WebLabel;
}

/**
 * Positions `nodeCount` nodes on an ellipse, clockwise from the top. No line between two nodes
 * leaves the ellipse, so each label extends from its node away from the center, clear of them all.
 */
export function layOutWeb(nodeCount: number, metrics: WebMetrics): WebNodeLayout[] {
  const { width, height, labelHeight, minLabelWidth, labelOffset } = metrics;
  const angles = Array.from({ length: nodeCount }, (_, index) => (2 * Math.PI * index) / nodeCount);
  const radiusX = (width / 2 - minLabelWidth) / Math.max(...angles.map(Math.sin));
  const radiusY = height / 2 - labelOffset - labelHeight;
  // A centered label fills the gap between the labels of the two adjacent nodes.
  const centerWidth = 2 * radiusX * Math.sin((2 * Math.PI) / nodeCount);

  function getLabelColumn(x: number, index: number): Pick<WebLabel, 'side' | 'left' | 'width'> {
    if (index === 0 || index === nodeCount / 2) {
      return { side: 'center', left: x - centerWidth / 2, width: centerWidth };
    }
    return index < nodeCount / 2
      ? { side: 'right', left: x, width: width - x }
      : { side: 'left', left: 0, width: x };
  }

  return angles.map((angle, index) => {
    const x = width / 2 + radiusX * Math.sin(angle);
    const y = height / 2 - radiusY * Math.cos(angle);
    const isAbove = Math.round(y) < Math.round(height / 2);
    const top = isAbove ? y - labelOffset - labelHeight : y + labelOffset;
    return { x, y, label: { ...getLabelColumn(x, index), top, isAbove } };
  });
}
