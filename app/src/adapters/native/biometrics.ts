import { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } from 'expo-local-authentication';
import type { Platform } from '../../hooks/platform';

export const biometrics: Platform['biometrics'] = {
  isAvailable: isEnrolledAsync,

  async unlock(promptMessage) {
    // Removing the screen lock requires the passcode. With none left, refusing would lock the owner out of unsent work.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success;
  },
};
