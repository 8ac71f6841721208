import { browserPlatform } from './src/adapters/browser/platform';
import { registerServiceWorker } from './src/adapters/browser/register-service-worker';
import { startApp } from './src/shell/start';

startApp(browserPlatform);
registerServiceWorker().catch(console.warn);
