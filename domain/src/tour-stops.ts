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

const isPlanned = (stop: RoutableStop) => stop.state === 'planned';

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

function countLeadingCompletedStops(stops: readonly RoutableStop[]): number {
  const firstPlannedIndex = stops.findIndex(isPlanned);
  return firstPlannedIndex < 0 ? stops.length : firstPlannedIndex;
}

/** Returns the planned stops that have a pin, after the last visited stop that precedes them, if there is one. */
function listRemainingPath<Stop extends RoutableStop>(stops: readonly Stop[]) {
  const origin = stops.slice(0, countLeadingCompletedStops(stops)).filter(isOnRoute).slice(-1);
  return [...origin, ...stops.filter(isOnRoute).filter(isPlanned)];
}

export const getRemainingLengthKm = (stops: readonly RoutableStop[]): number =>
  getRouteLengthKm(listRemainingPath(stops));

/**
 * Reorders the planned stops. The stops before the first planned one keep their indexes, and so does the start of the
 * route. Later stops that are visited, skipped or without a pin go last.
 */
export function shortenRemainingRoute<Stop extends RoutableStop>(stops: readonly Stop[]): Stop[] {
  const path = listRemainingPath(stops);
  const distances = path.map((from) => path.map((to) => getDistanceKm(from.pin, to.pin)));
  const shortened = shortenRoute(distances, [...path.keys()]).flatMap((index) => path.slice(index, index + 1));
  const ordered = [...stops.slice(0, countLeadingCompletedStops(stops)), ...shortened.filter(isPlanned)];
  return [...ordered, ...stops.filter((stop) => !ordered.includes(stop))];
}
