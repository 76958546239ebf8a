const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const getMidpoint = (from, to) => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });

/** Returns SVG path data that curves through the midpoints of `points`. A single point draws a dot. */
export function buildStrokePath(points) {
  const curves = points
    .slice(1)
    .map((point, index) => `Q${formatPoint(points[index])} ${formatPoint(getMidpoint(points[index], point))}`);
  // The final offset gives a dot some length, without which it is not drawn.
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points.at(-1))}h0.1`;
}
