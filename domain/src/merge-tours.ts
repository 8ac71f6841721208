import type { Tour } from './records/tours';

/**
 * Merges two versions of one tour, whichever arrived first. A deletion is final. The higher revision decides the
 * date and the list of stops, and each stop keeps its latest state and note, so two devices lose no visit.
 */
export function mergeTours(stored: Tour, incoming: Tour): Tour {
  const [older, newer] = incoming.revision > stored.revision ? [stored, incoming] : [incoming, stored];
  if (older.deleted || newer.deleted) return { ...newer, stops: [], deleted: true };

  const olderStops = new Map(older.stops.map((stop) => [stop.customer, stop]));
  const stops = newer.stops.map((stop) => {
    const olderStop = olderStops.get(stop.customer);
    return olderStop && olderStop.revision > stop.revision ? olderStop : stop;
  });
  return { ...newer, stops };
}
