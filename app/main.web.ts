import { enableSpaceKey } from './src/adapters/browser/enable-space-key';
import { browserPlatform } from './src/adapters/browser/platform';
import { activateWaitingVersion, registerServiceWorker } from './src/adapters/browser/register-service-worker';
import { startApp } from './src/shell/start';

async function startBrowserApp(): Promise<void> {
  await activateWaitingVersion().catch(console.warn);
  startApp(browserPlatform);
  enableSpaceKey();
  await registerServiceWorker().catch(console.warn);
}

void startBrowserApp();
