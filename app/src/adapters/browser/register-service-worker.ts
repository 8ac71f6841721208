import { subscribeToForeground } from '../subscribe-to-foreground';

/** Registers the worker that scripts/build-web.ts writes, which lets the app load offline. */
export async function registerServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  // A new version waits, so that a running page keeps its own lazy chunks. A reload alone would never activate it.
  const waitingWorker = (await serviceWorker.getRegistration())?.waiting;
  if (waitingWorker) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  }

  const registration = await serviceWorker.register('/service-worker.js');
  // update() rejects while offline.
  subscribeToForeground(() => void registration.update().catch(() => undefined));
}
