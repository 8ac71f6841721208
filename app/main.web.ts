import { enableSpaceKey } from './src/adapters/browser/enable-space-key';
import { browserPlatform } from './src/adapters/browser/platform';
import { registerServiceWorker } from './src/adapters/browser/register-service-worker';
import { startApp } from './src/shell/start';

startApp(browserPlatform);
enableSpaceKey();
registerServiceWorker().catch(console.warn);
