/** The native half of expo-sharing. */
export const fakeSharingModule = { shareAsync: jest.fn() };
