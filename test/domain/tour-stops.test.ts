import { getDistanceKm } from '@aco/domain/geo';
import {
  getRemainingLengthKm,
  getRouteLengthKm,
  orderByNearestNeighbour,
  shortenRemainingRoute,
  type RoutableStop,
} from '@aco/domain/tour-stops';
import { expect, test } from 'vitest';

const createStop = (lng: number | null, state: RoutableStop['state'] = 'planned') => ({
  state,
  pin: lng === null ? null : { lat: 0, lng },
});
const createStops = (longitudes: (number | null)[]) => longitudes.map((lng) => createStop(lng));
const listLongitudes = (stops: RoutableStop[]) => stops.map(({ pin }) => pin?.lng ?? null);

test('Milan is 477 km from Rome', () => {
  expect(getDistanceKm({ lat: 45.4642, lng: 9.19 }, { lat: 41.9028, lng: 12.4964 })).toBeCloseTo(477, 0);
});

test('nearest neighbour starts at the stop closest to the origin', () => {
  expect(listLongitudes(orderByNearestNeighbour(createStops([1, 7, 3]), { lat: 0, lng: 8 }))).toEqual([7, 3, 1]);
});

test('nearest neighbour starts at the first stop when there is no origin', () => {
  expect(listLongitudes(orderByNearestNeighbour(createStops([3, 7, 1]), null))).toEqual([3, 1, 7]);
});

test('stops without a pin go last', () => {
  expect(listLongitudes(orderByNearestNeighbour(createStops([null, 7, 1]), null))).toEqual([7, 1, null]);
});

test('the route length leaves out skipped stops', () => {
  expect(getRouteLengthKm([createStop(0), createStop(9, 'skipped'), createStop(1)])).toBeCloseTo(111.2, 1);
});

test('shortening continues from the last visited stop', () => {
  const stops = [createStop(1, 'visited'), createStop(9, 'visited'), ...createStops([2, null, 8, 5])];

  expect(listLongitudes(shortenRemainingRoute(stops))).toEqual([1, 9, 8, 5, 2, null]);
});

test('shortening does not route through a stop that was visited out of order', () => {
  const stops = [createStop(0, 'visited'), ...createStops([4, 3]), createStop(1, 'visited')];

  expect(listLongitudes(shortenRemainingRoute(stops))).toEqual([0, 3, 4, 1]);
});

test('the remaining length leaves out a stop that was visited out of order', () => {
  const stops = [createStop(0, 'visited'), createStop(1), createStop(9, 'visited')];

  expect(getRemainingLengthKm(stops)).toBeCloseTo(111.2, 1);
});

test('shortening leaves a tour without planned stops unchanged', () => {
  const stops = [createStop(9, 'skipped'), createStop(1, 'skipped')];

  expect(shortenRemainingRoute(stops)).toEqual(stops);
});
