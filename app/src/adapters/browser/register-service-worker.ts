import { subscribeToForeground } from '../subscribe-to-foreground';

/** Time for the requests of the page load, such as the favicon's, to finish. */
const PAGE_LOAD_DELAY_MS = 1000;
const ACTIVATION_TIMEOUT_MS = 5000;

const waitMilliseconds = (duration: number) => new Promise((resolve) => setTimeout(resolve, duration));

/**
 * Activates a downloaded version and reloads. Until then it waits, so that a running page keeps its own lazy chunks.
 * Call this before the app starts: requests that keep the old worker busy postpone the activation.
 */
export async function activateWaitingVersion(): Promise<void> {
  const { serviceWorker } = navigator;
  const waitingWorker = (await serviceWorker.getRegistration())?.waiting;
  if (!waitingWorker) return;

  serviceWorker.addEventListener('controllerchange', () => location.reload());
  await waitMilliseconds(PAGE_LOAD_DELAY_MS);
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  await waitMilliseconds(ACTIVATION_TIMEOUT_MS);
}

/** Registers the worker that scripts/build-web.ts writes, which lets the app load offline. */
export async function registerServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  // update() rejects while offline.
  subscribeToForeground(() => void registration.update().catch(() => undefined));
}
