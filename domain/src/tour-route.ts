/** Smaller gains are floating-point noise, and accepting them could cause an infinite loop. */
const MIN_RELATIVE_GAIN = 1e-10;
const MAX_SEGMENT_LENGTH = 3;
const MAX_RESTART_COUNT = 100;
/** A restart costs O(n²), so dividing this by n² keeps the total time about constant for long routes. */
const RESTART_BUDGET = 60_000;

type GetDistance = (from: number | undefined, to: number | undefined) => number;

const measurePath = (getDistance: GetDistance, path: readonly number[]) =>
  path.reduce((total, stop, index) => total + getDistance(stop, path[index + 1]), 0);

/** One 2-opt pass, in place: reverses each segment whose reversal shortens `path`. */
function reverseSegments(getDistance: GetDistance, path: number[]): void {
  for (let start = 1; start < path.length - 1; start += 1) {
    for (let end = start + 1; end < path.length; end += 1) {
      const removed = getDistance(path[start - 1], path[start]) + getDistance(path[end], path[end + 1]);
      const added = getDistance(path[start - 1], path[end]) + getDistance(path[start], path[end + 1]);
      if (added < removed) path.splice(start, end - start + 1, ...path.slice(start, end + 1).reverse());
    }
  }
}

/** One Or-opt move, in place: reinserts the segment at `start` at its cheapest index, in either direction. */
function relocateSegment(getDistance: GetDistance, path: number[], start: number, length: number): void {
  const segment = path.splice(start, length);
  const head = segment[0];
  const tail = segment[length - 1];
  let best = { cost: Infinity, index: start, isReversed: false };
  for (let index = 1; index <= path.length; index += 1) {
    const previous = path[index - 1];
    const next = path[index];
    const forward = getDistance(previous, head) + getDistance(tail, next);
    const backward = length === 1 ? forward : getDistance(previous, tail) + getDistance(head, next);
    const isReversed = backward < forward;
    const cost = (isReversed ? backward : forward) - getDistance(previous, next);
    if (cost < best.cost) best = { cost, index, isReversed };
  }
  path.splice(best.index, 0, ...(best.isReversed ? segment.reverse() : segment));
}

/** Repeats 2-opt and Or-opt passes for as long as the measured length falls. */
function findLocalOptimum(getDistance: GetDistance, initialPath: number[]): { path: number[]; length: number } {
  let best = { path: initialPath, length: measurePath(getDistance, initialPath) };
  for (;;) {
    const path = [...best.path];
    reverseSegments(getDistance, path);
    for (let length = 1; length <= MAX_SEGMENT_LENGTH; length += 1) {
      for (let start = 1; start + length <= path.length; start += 1) relocateSegment(getDistance, path, start, length);
    }
    const length = measurePath(getDistance, path);
    const isShorter = length < best.length * (1 - MIN_RELATIVE_GAIN);
    if (!isShorter) return best;
    best = { path, length };
  }
}

/** A Lehmer generator with a fixed seed, so that the same input always gives the same route. */
function createIndexGenerator(): (count: number) => number {
  let state = 1;
  return (count) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  };
}

/** A double-bridge move: cuts `path` after its first stop into four parts and reverses the order of the last three. */
function perturbPath(path: readonly number[], nextIndex: (count: number) => number): number[] {
  const [first, second, third] = Array.from({ length: 3 }, () => 1 + nextIndex(path.length)).sort((a, b) => a - b);
  return [...path.slice(0, first), ...path.slice(third), ...path.slice(second, third), ...path.slice(first, second)];
}

/**
 * Reorders the open path `order`, a list of indexes into `distances`, by iterated local search.
 * The result starts with `order[0]` and is never longer than `order`.
 */
export function shortenRoute(distances: number[][], order: number[]): number[] {
  if (order.length < 3) return [...order];
  // The path is open, so the leg after its last stop costs nothing.
  const getDistance: GetDistance = (from, to) =>
    from === undefined || to === undefined ? 0 : (distances[from]?.[to] ?? Infinity);
  const nextIndex = createIndexGenerator();
  const restartCount = Math.min(MAX_RESTART_COUNT, Math.floor(RESTART_BUDGET / order.length ** 2));

  let best = findLocalOptimum(getDistance, [...order]);
  for (let restart = 0; restart < restartCount; restart += 1) {
    const candidate = findLocalOptimum(getDistance, perturbPath(best.path, nextIndex));
    if (candidate.length < best.length * (1 - MIN_RELATIVE_GAIN)) best = candidate;
  }
  return best.path;
}
