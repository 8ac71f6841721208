import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import type { Device } from '../../core/device';
import type { Platform } from '../../hooks/platform';
import { subscribeToForeground } from '../subscribe-to-foreground';
import { biometrics } from './biometrics';
import { openDatabase } from './database';
import { DayInput } from './day-input';
import { files } from './files';
import { getPosition } from './get-position';
import { mapEngine } from './map-engine';
import { network } from './network';
import { readAsset } from './read-asset';
import { Scanner } from './scanner';
import { secrets } from './secrets';
import { openFile, shareFile } from './share-file';

const feedbackTypes = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

const device: Device = {
  name: modelName ?? osName ?? '',
  openDatabase,
  files,
  secrets,
  network,
  onForeground: subscribeToForeground,
  reportFault: (error) => console.error(error),
  now: () => new Date(),
  newId: randomUUID,
};

export const nativePlatform: Platform = {
  device,
  serverUrl: null,
  // The OS runs one instance of the app.
  acquireStorage: () => Promise.resolve(),
  locales: () => getLocales().map((locale) => locale.languageTag),
  readAsset,
  share: shareFile,
  openFile,
  locate: getPosition,
  openSettings: () => void Linking.openSettings().catch(console.warn),
  biometrics,
  signal: (outcome) => void notificationAsync(feedbackTypes[outcome]).catch(console.warn),
  Scanner,
  DayInput,
  map: mapEngine,
};
