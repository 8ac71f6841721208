import { enableKeyboardSupport } from './src/adapters/browser/keyboard-support';
import { browserPlatform } from './src/adapters/browser/platform';
import { activateWaitingVersion, registerServiceWorker } from './src/adapters/browser/register-service-worker';
import { startApp } from './src/shell/start';

async function startBrowserApp(): Promise<void> {
  await activateWaitingVersion().catch(console.warn);
  startApp(browserPlatform);
  enableKeyboardSupport();
  await registerServiceWorker().catch(console.warn);
}

void startBrowserApp();
