import { subscribeToForeground } from '../subscribe-to-foreground';

const ACTIVATION_TIMEOUT_MS = 5000;

/**
 * Activates a downloaded version and reloads. Until then it waits, so that a running page keeps its own lazy chunks.
 * Call this before the app starts: requests that keep the old worker busy postpone the activation.
 */
export async function activateWaitingVersion(): Promise<void> {
  const { serviceWorker } = navigator;
  const waitingWorker = (await serviceWorker.getRegistration())?.waiting;
  if (!waitingWorker) return;

  serviceWorker.addEventListener('controllerchange', () => location.reload());
  waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => setTimeout(resolve, ACTIVATION_TIMEOUT_MS));
}

/** Registers the worker that scripts/build-web.ts writes, which lets the app load offline. */
export async function registerServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  // update() rejects while offline.
  subscribeToForeground(() => void registration.update().catch(() => undefined));
}
