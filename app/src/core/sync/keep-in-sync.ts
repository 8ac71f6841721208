import type { Unsubscribe } from '../device';
import type { Account } from '../session/account';

const SOONEST_MS = 2_000;
const LATEST_MS = 60_000;

/**
 * Syncs now, when something is queued, when the network or the app comes back, and by a timer.
 * The timer is quick after an upload, when an answer is likely, and slows down from there.
 */
export function keepInSync({ device, status, sync }: Account): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = LATEST_MS;
  let stopped = false;

  async function run() {
    clearTimeout(timer);
    await sync();
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void run(), delay);
    delay = Math.min(delay * 1.5, LATEST_MS);
  }

  const subscriptions = [
    device.network.onChange(() => void run()),
    device.onForeground(() => void run()),
    status.subscribe(({ pending, trouble }, before) => {
      if (pending !== before.pending || (trouble && !before.trouble)) delay = SOONEST_MS;
      if (pending > before.pending) void run();
    }),
  ];
  void run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
