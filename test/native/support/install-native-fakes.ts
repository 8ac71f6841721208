// Replaces only what is Swift, Kotlin or C++ on a phone. The app's adapters and the libraries' JavaScript are real.
import { NativeModules } from 'react-native';
import { fakeCameraModule } from './fake-camera-module';
import { fakeDatePickerModule } from './fake-date-picker-module';
import { fakeFetchModule } from './fake-fetch-module';
import { fakeIntentLauncherModule } from './fake-intent-launcher-module';
import { fakeLocalAuthenticationModule } from './fake-local-authentication-module';
import { fakeMapLibreModules } from './fake-maplibre-modules';
import { fakeNetworkModule } from './fake-network-module';
import { fakeSecureStoreModule } from './fake-secure-store-module';
import { fakeSharingModule } from './fake-sharing-module';
import { fakeSqliteModule } from './fake-sqlite-module';

Object.assign(globalThis.expo.modules, {
  ExpoCamera: fakeCameraModule,
  ExpoFetchModule: fakeFetchModule,
  ExpoIntentLauncher: fakeIntentLauncherModule,
  ExpoLocalAuthentication: fakeLocalAuthenticationModule,
  ExpoNetwork: fakeNetworkModule,
  ExpoSecureStore: fakeSecureStoreModule,
  ExpoSharing: fakeSharingModule,
  ExpoSQLite: fakeSqliteModule,
});

Object.assign(NativeModules, {
  RNCDatePicker: fakeDatePickerModule,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

Object.assign(NativeModules, fakeMapLibreModules);

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (byteCount: number) => randomBytes(byteCount) };
});

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 44.49, longitude: 11.34, accuracy: 10 } })),
}));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup does the same, but also refers to an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
