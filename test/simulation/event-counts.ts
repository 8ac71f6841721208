/** How often each action and fault occurred, by name. */
export type EventCounts = Record<string, number>;

export function countEvent(counts: EventCounts, name: string, increment = 1) {
  counts[name] = (counts[name] ?? 0) + increment;
}
