import { LocalSearch, MIN_GAIN_METERS } from './LocalSearch.js';
import { Path } from './Path.js';

const MAX_PERTURBED_SEGMENT_LENGTH = 50;
// Continuing from a path this much longer than the best lets the search leave a deep local optimum.
const ACCEPTED_LENGTH_RATIO = 1.015;

/** Returns `getRandomInteger(min, max)` over the Park-Miller sequence. The fixed seed makes results repeatable. */
function createRandomSource() {
  let state = 1;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}

function orderByNearestNeighbor(path) {
  const { distances, nodes, lastIndex } = path;
  for (let index = 1; index < lastIndex; index++) {
    const row = distances[nodes[index - 1]];
    let nearestIndex = index;
    for (let candidate = index + 1; candidate < lastIndex; candidate++) {
      if (row[nodes[candidate]] < row[nodes[nearestIndex]]) nearestIndex = candidate;
    }
    path.reverseSegment(index, nearestIndex);
  }
}

/** Swaps two random adjacent segments, and returns the nodes whose edges changed. */
function perturbPath(path, getRandomInteger) {
  const { nodes, lastIndex } = path;
  const start = getRandomInteger(1, lastIndex - 2);
  const middle = getRandomInteger(start + 1, Math.min(start + MAX_PERTURBED_SEGMENT_LENGTH, lastIndex - 1));
  const end = getRandomInteger(middle + 1, Math.min(middle + MAX_PERTURBED_SEGMENT_LENGTH, lastIndex));
  const changedNodes = [start, middle, end].flatMap((index) => [nodes[index - 1], nodes[index]]);
  path.swapSegments(start, middle, end);
  return changedNodes;
}

/** Reorders `points` between their first and last by iterated local search. Memory is quadratic in their count. */
export function optimizePath(points, iterationCount) {
  if (points.length < 4) return points;
  const path = new Path(points);
  const search = new LocalSearch(path);
  const getRandomInteger = createRandomSource();
  orderByNearestNeighbor(path);
  search.improveAround(path.nodes);

  let best = path.takeSnapshot();
  let current = best;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    search.improveAround(perturbPath(path, getRandomInteger));
    if (path.measureLength() > best.length * ACCEPTED_LENGTH_RATIO) path.restoreSnapshot(current);
    else current = path.takeSnapshot();
    if (current.length < best.length - MIN_GAIN_METERS) best = current;
  }
  return Array.from(best.nodes, (node) => points[node]);
}
