import { shortenRoute } from '@aco/domain/tour-route';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const coordinate = fc.noBias(fc.integer({ min: 0, max: 1_000 }));
const createMatrices = (minLength: number, maxLength: number) =>
  fc
    .array(fc.tuple(coordinate, coordinate), { minLength, maxLength })
    .map((points) => points.map(([x1, y1]) => points.map(([x2, y2]) => Math.hypot(x1 - x2, y1 - y2))));

const measureRoute = (distances: number[][], order: number[]) =>
  order.slice(1).reduce((total, stop, index) => total + distances[order[index]][stop], 0);

/** The length of the shortest open path from stop 0, by the Held-Karp algorithm. */
function findOptimalLength(distances: number[][]): number {
  const stopCount = distances.length;
  const lengths = Array.from({ length: 2 ** stopCount }, () => new Array(stopCount).fill(Infinity));
  lengths[1][0] = 0;
  for (let visited = 1; visited < lengths.length; visited += 2) {
    for (let last = 0; last < stopCount; last += 1) {
      for (let next = 1; next < stopCount; next += 1) {
        if (visited & (1 << next)) continue;
        const extended = lengths[visited | (1 << next)];
        extended[next] = Math.min(extended[next], lengths[visited][last] + distances[last][next]);
      }
    }
  }
  return Math.min(...lengths[lengths.length - 1]);
}

test('is on average within 0.5% of the optimum', () => {
  const ratios = fc
    .sample(createMatrices(12, 12), { seed: 1, numRuns: 20 })
    .map(
      (distances) =>
        measureRoute(distances, shortenRoute(distances, [...distances.keys()])) / findOptimalLength(distances),
    );

  expect(ratios.reduce((total, ratio) => total + ratio) / ratios.length).toBeLessThan(1.005);
});

test('returns a permutation that keeps the first stop', () => {
  const property = fc.property(createMatrices(1, 10), (distances) => {
    const order = [...distances.keys()].reverse();
    const route = shortenRoute(distances, order);
    expect(route[0]).toBe(order[0]);
    expect(route.toSorted()).toEqual(order.toSorted());
  });
  fc.assert(property, { seed: 2, numRuns: 40 });
});

test('never lengthens a route, even with asymmetric distances', () => {
  const length = { minLength: 7, maxLength: 7 };
  const property = fc.property(fc.array(fc.array(fc.nat(100), length), length), (distances) => {
    const order = [...distances.keys()];
    expect(measureRoute(distances, shortenRoute(distances, order))).toBeLessThanOrEqual(measureRoute(distances, order));
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('reorders a subset of the matrix without changing its argument', () => {
  const distances = [0, 1, 2, 3, 4].map((from, _index, all) => all.map((to) => Math.abs(from - to)));
  const order = [1, 4, 2];

  expect(shortenRoute(distances, order)).toEqual([1, 2, 4]);
  expect(order).toEqual([1, 4, 2]);
});

test('keeps the given order when all stops coincide', () => {
  const distances = Array.from({ length: 4 }, () => [0, 0, 0, 0]);

  expect(shortenRoute(distances, [2, 0, 3, 1])).toEqual([2, 0, 3, 1]);
});

test('accepts an empty route', () => {
  expect(shortenRoute([], [])).toEqual([]);
});
