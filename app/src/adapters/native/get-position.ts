import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Platform } from '../../hooks/platform';

/** When iOS cannot reach the requested accuracy, it returns its best position after about 10 seconds. */
const FIX_TIMEOUT_MS = 15_000;

export const getPosition: Platform['locate'] = async () => {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;

  // getCurrentPositionAsync has no timeout, and rejects when location services are off.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? Infinity }),
      )
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
};
