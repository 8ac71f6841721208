// The browser app as `npm run dev` runs it: the real adapters, and a stand-in for what a browser lacks.
import { enableKeyboardSupport } from '../../app/src/adapters/browser/keyboard-support';
import { browserPlatform } from '../../app/src/adapters/browser/platform';
import { startApp } from '../../app/src/shell/start';
import { fakeBiometrics } from './fake-biometrics';

startApp({ ...browserPlatform, biometrics: fakeBiometrics });
enableKeyboardSupport();
