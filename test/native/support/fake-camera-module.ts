/** The native half of expo-camera. */
export const fakeCameraModule = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};
