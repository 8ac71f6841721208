/** The native half of expo-intent-launcher. */
export const fakeIntentLauncherModule = { startActivity: jest.fn() };
