/** The native half of expo-local-authentication, on a phone with a passcode and no biometrics. */
export const fakeLocalAuthenticationModule = {
  isEnrolledAsync: async () => false,
  getEnrolledLevelAsync: jest.fn(async () => 1),
};
