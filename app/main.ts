import './src/adapters/native/polyfills';
import { nativePlatform } from './src/adapters/native/platform';
import { startApp } from './src/shell/start';

startApp(nativePlatform);
