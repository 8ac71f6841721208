import { browserPlatform } from './src/adapters/browser/platform';
import { startApp } from './src/shell/start';

startApp(browserPlatform);

// Written by scripts/build-web.ts. Without it the app still works offline, but cannot be reloaded.
navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
