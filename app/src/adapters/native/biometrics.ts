import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Platform } from '../../hooks/platform';

const hasScreenLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const biometrics: Platform['biometrics'] = {
  isAvailable: hasScreenLock,

  async unlock(promptMessage) {
    // Removing the screen lock requires the passcode. With none left, refusing would lock the owner out of unsent work.
    if (!(await hasScreenLock())) return true;
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success;
  },
};
