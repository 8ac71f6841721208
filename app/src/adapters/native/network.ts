import { fetch } from 'expo/fetch';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import type { Network } from '../../core/device';

// Not `isConnected`, which on Android is also false for a transport that expo-network does not recognize.
const hasNetwork = (state: NetworkState) => state.type !== NetworkStateType.NONE;

function rejectOnAbort<T>(promise: Promise<T>, signal?: AbortSignal | null): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The request was aborted while its body was being read'));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject);
  });
}

export const network: Network = {
  // Expo's fetch, because React Native's ignores `redirect` and could forward a token to another host.
  async fetch(url, init = {}) {
    const headers = new Headers(init.headers);
    // Android's HTTP cache would keep documents after sign-out. modules/private-storage disables the one on iOS.
    headers.set('cache-control', 'no-store');
    const response = await fetch(url, { ...init, headers, credentials: 'omit' });

    // On Android these two never settle if the connection drops mid-body, which would stop sync until a restart.
    // json() reads through text().
    const readText = response.text.bind(response);
    const readArrayBuffer = response.arrayBuffer.bind(response);
    response.text = () => rejectOnAbort(readText(), init.signal);
    response.arrayBuffer = () => rejectOnAbort(readArrayBuffer(), init.signal);
    return response;
  },

  isOnline: async () => hasNetwork(await getNetworkStateAsync()),

  onChange(listener) {
    let wasOnline: boolean | undefined;
    // Android also emits on every change of signal strength.
    const subscription = addNetworkStateListener((state) => {
      const isOnline = hasNetwork(state);
      if (isOnline !== wasOnline) listener(isOnline);
      wasOnline = isOnline;
    });
    return () => subscription.remove();
  },
};
