import type { Platform } from '../../app/src/hooks/platform';

export const fakeBiometrics: Platform['biometrics'] = {
  isAvailable: () => Promise.resolve(true),
  unlock: (prompt) => Promise.resolve(confirm(`${prompt}\n\nSimulated fingerprint: OK matches, Cancel does not.`)),
};
