// A smaller gain could be rounding error, on which the search would cycle.
export const MIN_GAIN_METERS = 1e-4;
const MAX_MOVED_SEGMENT_LENGTH = 3;

/** Shortens a Path with 2-opt and Or-opt moves, examining only the nodes whose edges have changed. */
export class LocalSearch {
  constructor(path) {
    this.path = path;
    this.pendingNodes = new Set();
    /** For each node, all the others from nearest to farthest. */
    this.neighbors = path.distances.map((row, node) =>
      [...row.keys()].filter((other) => other !== node).sort((left, right) => row[left] - row[right] || left - right),
    );
  }

  /** Applies moves around `changedNodes` until none shortens the path. */
  improveAround(changedNodes) {
    this.markChanged(changedNodes);
    // Iterating a Set also visits the entries added meanwhile.
    for (const node of this.pendingNodes) {
      this.pendingNodes.delete(node);
      const movedNodes =
        this.applyTwoOpt(node, 1) ??
        this.applyTwoOpt(node, -1) ??
        this.applyOrOpt(node, 1) ??
        this.applyOrOpt(node, -1);
      if (movedNodes) this.markChanged(movedNodes);
    }
  }

  markChanged(nodes) {
    for (const node of nodes) this.pendingNodes.add(node);
  }

  /** Replaces the edge leaving `node` in `direction` by reversing a segment. Returns the affected nodes, if any. */
  applyTwoOpt(node, direction) {
    const { path } = this;
    const { distances, indexes } = path;
    const next = path.getAdjacentNode(node, direction);
    if (next < 0) return undefined;
    for (const other of this.neighbors[node]) {
      const partialGain = distances[node][next] - distances[node][other];
      if (partialGain <= 0) break;
      const otherNext = path.getAdjacentNode(other, direction);
      if (otherNext < 0) continue;
      if (partialGain + distances[other][otherNext] - distances[next][otherNext] < MIN_GAIN_METERS) continue;
      const isOtherAhead = (indexes[other] - indexes[node]) * direction > 0;
      if (isOtherAhead) path.reverseSegment(indexes[next], indexes[other]);
      else path.reverseSegment(indexes[node], indexes[otherNext]);
      return [node, next, other, otherNext];
    }
    return undefined;
  }

  /** Moves a short segment that starts at `head` to a better place. Returns the affected nodes, if any. */
  applyOrOpt(head, direction) {
    const { path } = this;
    const { distances } = path;
    const before = path.getAdjacentNode(head, -direction);
    for (let length = 1; before >= 0 && length <= MAX_MOVED_SEGMENT_LENGTH; length++) {
      const after = path.getAdjacentNode(head, length * direction);
      if (after < 0) break;
      const tail = path.getAdjacentNode(after, -direction);
      const removalGain = distances[before][head] + distances[tail][after] - distances[before][after];
      const edge = this.findInsertionEdge(head, tail, removalGain);
      if (edge) {
        this.moveSegment(head, tail, edge);
        return [before, head, tail, after, ...edge];
      }
    }
    return undefined;
  }

  /** Returns `[headNeighbor, tailNeighbor]`, an edge that takes the segment for less than `removalGain`. */
  findInsertionEdge(head, tail, removalGain) {
    const { path } = this;
    const { distances, indexes } = path;
    const isInSegment = (node) => (indexes[node] - indexes[head]) * (indexes[node] - indexes[tail]) <= 0;
    for (const other of this.neighbors[head]) {
      const partialGain = removalGain - distances[head][other];
      if (partialGain <= 0) break;
      if (isInSegment(other)) continue;
      for (let side = -1; side <= 1; side += 2) {
        const otherNext = path.getAdjacentNode(other, side);
        if (otherNext < 0 || isInSegment(otherNext)) continue;
        const gain = partialGain + distances[other][otherNext] - distances[tail][otherNext];
        if (gain >= MIN_GAIN_METERS) return [other, otherNext];
      }
    }
    return undefined;
  }

  moveSegment(head, tail, [headNeighbor, tailNeighbor]) {
    const { path } = this;
    const { indexes } = path;
    const start = Math.min(indexes[head], indexes[tail]);
    const end = Math.max(indexes[head], indexes[tail]) + 1;
    const target = Math.max(indexes[headNeighbor], indexes[tailNeighbor]);
    if (target > end) path.swapSegments(start, end, target);
    else path.swapSegments(target, start, end);
    if (Math.abs(indexes[head] - indexes[headNeighbor]) !== 1) path.reverseSegment(indexes[head], indexes[tail]);
  }
}
