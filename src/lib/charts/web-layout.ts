export interface WebMetrics {
  width: number;
  height: number;
  labelHeight: number;
  /** The distance from a node's center to its label. */
  labelOffset: number;
}

export interface WebNodeLayout {
  x: number;
  y: number;
  label: { left: number; top: number; width: number };
}

/** The widest label, as a fraction of the chart's width. */
const MAX_LABEL_FRACTION = 1 / 3;

/**
 * Positions `nodeCount` nodes on an ellipse, clockwise from the top. Each label is on its node's
 * outer side, inside the chart, and no wider than the distance to a label at the same height.
 */
export function layOutWeb(nodeCount: number, metrics: WebMetrics): WebNodeLayout[] {
  const { width, height, labelHeight, labelOffset } = metrics;
  const maxLabelWidth = width * MAX_LABEL_FRACTION;
  const radiusX = (width - maxLabelWidth) / 2;
  const radiusY = height / 2 - labelOffset - labelHeight;

  const nodes = Array.from({ length: nodeCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / nodeCount;
    const x = width / 2 + radiusX * Math.sin(angle);
    const y = height / 2 - radiusY * Math.cos(angle);
    const isInUpperHalf = Math.round(y) < Math.round(height / 2);
    return { x, y, top: isInUpperHalf ? y - labelOffset - labelHeight : y + labelOffset };
  });

  return nodes.map((node) => {
    const distances = nodes
      .filter((other) => other !== node && Math.abs(other.top - node.top) < labelHeight)
      .map((other) => Math.abs(other.x - node.x));
    const labelWidth = Math.min(maxLabelWidth, ...distances);
    const { x, y, top } = node;
    return { x, y, label: { left: x - labelWidth / 2, top, width: labelWidth } };
  });
}
