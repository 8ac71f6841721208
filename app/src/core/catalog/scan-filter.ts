/** A barcode must be out of view for this long before it counts again. Shorter gaps are frames that failed to decode. */
export const RESCAN_DELAY_MS = 1_200;

/** Returns a predicate for the camera's stream of codes that is true once each time a code comes into view. */
export function createScanFilter(): (code: string, timeMs: number) => boolean {
  const lastSeenByCode = new Map<string, number>();
  return (code, timeMs) => {
    const lastSeenMs = lastSeenByCode.get(code) ?? -Infinity;
    lastSeenByCode.set(code, timeMs);
    return timeMs - lastSeenMs >= RESCAN_DELAY_MS;
  };
}
