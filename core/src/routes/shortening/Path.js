import { getDistanceMeters } from '../../common/geo.js';

function buildDistanceMatrix(points) {
  const distances = points.map(() => new Float64Array(points.length));
  points.forEach((from, row) => {
    for (let column = 0; from && column < row; column++) {
      const meters = points[column] ? getDistanceMeters(from, points[column]) : 0;
      distances[row][column] = meters;
      distances[column][row] = meters;
    }
  });
  return distances;
}

/**
 * An order of `points` whose first and last stay in place. A node is an index into `points`. A null point is at
 * distance 0 from every other, which leaves that end of the path free.
 */
export class Path {
  constructor(points) {
    this.distances = buildDistanceMatrix(points);
    /** The node at each index. */
    this.nodes = Int32Array.from(points.keys());
    /** The index of each node. */
    this.indexes = this.nodes.slice();
    this.lastIndex = points.length - 1;
  }

  /** Returns the node `offset` steps along from `node`, or -1 past either end. */
  getAdjacentNode(node, offset) {
    const index = this.indexes[node] + offset;
    return index < 0 || index > this.lastIndex ? -1 : this.nodes[index];
  }

  measureLength() {
    const { distances, nodes, lastIndex } = this;
    let meters = 0;
    for (let index = 0; index < lastIndex; index++) meters += distances[nodes[index]][nodes[index + 1]];
    return meters;
  }

  /** Reverses the nodes between two indexes, both included, given in either order. */
  reverseSegment(oneEnd, otherEnd) {
    const { nodes, indexes } = this;
    for (let low = Math.min(oneEnd, otherEnd), high = Math.max(oneEnd, otherEnd); low < high; low++, high--) {
      const lowNode = nodes[low];
      nodes[low] = nodes[high];
      nodes[high] = lowNode;
      indexes[nodes[low]] = low;
      indexes[lowNode] = high;
    }
  }

  /** Swaps the adjacent segments [start, middle) and [middle, end). */
  swapSegments(start, middle, end) {
    this.reverseSegment(start, middle - 1);
    this.reverseSegment(middle, end - 1);
    this.reverseSegment(start, end - 1);
  }

  takeSnapshot() {
    return { nodes: this.nodes.slice(), indexes: this.indexes.slice(), length: this.measureLength() };
  }

  restoreSnapshot({ nodes, indexes }) {
    this.nodes.set(nodes);
    this.indexes.set(indexes);
  }
}
