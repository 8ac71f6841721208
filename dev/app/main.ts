// The browser app as `npm run dev` runs it: the real adapters, and a stand-in for what a browser lacks.
import { enableSpaceKey } from '../../app/src/adapters/browser/enable-space-key';
import { browserPlatform } from '../../app/src/adapters/browser/platform';
import { startApp } from '../../app/src/shell/start';
import { fakeBiometrics } from './fake-biometrics';

startApp({ ...browserPlatform, biometrics: fakeBiometrics });
enableSpaceKey();
