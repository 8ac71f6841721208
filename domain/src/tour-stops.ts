import type { Position } from './contact-links';
import { getDistanceKm, getPathLengthKm } from './geo';
import type { TourStop } from './records/tours';
import { shortenRoute } from './tour-route';

export interface RoutableStop {
  state: TourStop['state'];
  pin: Position | null;
}

/** The route passes through the stops that have a pin and are not skipped. */
export const isOnRoute = <Stop extends RoutableStop>(stop: Stop): stop is Stop & { pin: Position } =>
  stop.pin !== null && stop.state !== 'skipped';

export const getRouteLengthKm = (stops: readonly RoutableStop[]): number =>
  getPathLengthKm(stops.filter(isOnRoute).map(({ pin }) => pin));

/** Starts from `origin`, or from the first stop with a pin if `origin` is null. Stops without a pin go last. */
export function orderByNearestNeighbour<Stop extends RoutableStop>(
  stops: readonly Stop[],
  origin: Position | null,
): Stop[] {
  const remaining = stops.filter(isOnRoute);
  const ordered: typeof remaining = [];
  while (remaining.length > 0) {
    const current = ordered.at(-1)?.pin ?? origin;
    const distances = remaining.map(({ pin }) => (current ? getDistanceKm(current, pin) : 0));
    ordered.push(...remaining.splice(distances.indexOf(Math.min(...distances)), 1));
  }
  return [...ordered, ...stops.filter((stop) => !isOnRoute(stop))];
}

/**
 * Shortens the part of the route that is still ahead. The stops before the first planned one keep their indexes,
 * and so does the start of the route. Later stops that are not on the route go last.
 */
export function shortenRemainingRoute<Stop extends RoutableStop>(stops: readonly Stop[]): Stop[] {
  const nextIndex = stops.findIndex(({ state }) => state === 'planned');
  if (nextIndex < 0) return [...stops];
  const completed = stops.slice(0, nextIndex);
  const remaining = stops.slice(nextIndex);

  const origin = completed.filter(isOnRoute).slice(-1);
  const path = [...origin, ...remaining.filter(isOnRoute)];
  const distances = path.map((from) => path.map((to) => getDistanceKm(from.pin, to.pin)));
  const shortened = shortenRoute(distances, [...path.keys()]).flatMap((index) => path.slice(index, index + 1));
  return [...completed, ...shortened.slice(origin.length), ...remaining.filter((stop) => !isOnRoute(stop))];
}
