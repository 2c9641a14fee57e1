export interface WebMetrics {
  width: number;
  height: number;
  lineHeight: number;
  minLabelWidth: number;
  /** The space between a node and its label. */
  labelGap: number;
}

export interface WebLabel {
  box: { left: number; top: number; width: number; height: number };
  /** Where the label lies, seen from the chart's center. */
  side: 'left' | 'center' | 'right';
  isAbove: boolean;
  /** Text up to this wide is centered on the node. Wider text extends away from the center. */
  centeredWidth: number;
}

interface WebNodeLayout {
  x: number;
  y: number;
  label: WebLabel;
}

/** The most that the ellipse is wider than it is high. */
const MAX_ASPECT_RATIO = 1.55;

/**
 * Positions a node for each of `nodeRadii` on an ellipse, clockwise from the top. No line leaves the
 * polygon of the nodes, so each label lies outside it: above or below its node, and reaching toward
 * the center only as far as the line to the next node allows.
 */
export function layOutWeb(nodeRadii: readonly number[], metrics: WebMetrics): WebNodeLayout[] {
  const { width, height, lineHeight, minLabelWidth, labelGap } = metrics;
  const step = (2 * Math.PI) / nodeRadii.length;
  // The top node's label has one line. Labels beside the center line have two.
  const freeHeight = height / 2 - Math.max(...nodeRadii) - labelGap;
  const maxSideY = Math.cos(nodeRadii.length % 2 === 0 ? step : step / 2);
  const radiusY = Math.min(freeHeight - lineHeight, (freeHeight - 2 * lineHeight) / maxSideY);

  // `unitX` and `unitEdge` are distances from the center line, as fractions of `radiusX`.
  const nodes = nodeRadii.map((nodeRadius, index) => {
    const angle = step * Math.min(index, nodeRadii.length - index);
    const isAbove = 4 * Math.min(index, nodeRadii.length - index) < nodeRadii.length;
    const nextAngle = isAbove ? angle - step : angle + step;
    const unitX = Math.sin(angle);
    const riseY = radiusY * Math.abs(Math.cos(nextAngle) - Math.cos(angle));
    const unitReach = ((nodeRadius - labelGap / 2) * (unitX - Math.sin(nextAngle))) / riseY;
    const y = height / 2 - radiusY * Math.cos(angle);
    return { y, isAbove, unitX, unitEdge: Math.max(unitX - unitReach, unitX / 2) };
  });
  const radiusX = Math.min(
    radiusY * MAX_ASPECT_RATIO,
    (width / 2 - minLabelWidth) / Math.max(...nodes.map(({ unitEdge }) => unitEdge)),
  );

  return nodes.map(({ y, isAbove, unitX, unitEdge }, index) => {
    const offset = nodeRadii[index]! + labelGap;
    const getRows = (lineCount: number) => ({
      top: isAbove ? y - offset - lineCount * lineHeight : y + offset,
      height: lineCount * lineHeight,
    });
    if (index === 0 || index === nodes.length / 2) {
      const box = { left: 0, width, ...getRows(1) };
      return { x: width / 2, y, label: { box, side: 'center', isAbove, centeredWidth: 0 } };
    }

    const side = index < nodes.length / 2 ? 'right' : 'left';
    const labelWidth = width / 2 - radiusX * unitEdge;
    const box = {
      left: side === 'right' ? width - labelWidth : 0,
      width: labelWidth,
      ...getRows(2),
    };
    const centeredWidth = Math.min(2 * radiusX * (unitX - unitEdge), labelWidth);
    const x = width / 2 + (side === 'right' ? radiusX : -radiusX) * unitX;
    return { x, y, label: { box, side, isAbove, centeredWidth } };
  });
}
