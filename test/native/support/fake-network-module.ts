const listeners = new Set<(state: object) => void>();
let networkState = { type: 'WIFI' };

export function setNetworkType(type: 'WIFI' | 'CELLULAR' | 'NONE') {
  networkState = { type };
  listeners.forEach((listener) => listener(networkState));
}

/** The native half of expo-network. */
export const fakeNetworkModule = {
  getNetworkStateAsync: async () => networkState,
  addListener(_eventName: string, listener: (state: object) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
