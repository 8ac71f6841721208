import Bowser from 'bowser';
import type { Device } from '../../core/device';
import type { Platform } from '../../hooks/platform';
import { subscribeToForeground } from '../subscribe-to-foreground';
import { acquireStorage, openDatabase } from './database';
import { DayInput } from './day-input';
import { files } from './files';
import { getPosition } from './get-position';
import { mapEngine } from './map-engine';
import { network } from './network';
import { readAsset } from './read-asset';
import { Scanner } from './scanner';
import { secrets } from './secrets';
import { shareFile } from './share-file';

const { browser, os } = Bowser.parse(navigator.userAgent);

const device: Device = {
  name: [browser.name, os.name].filter(Boolean).join(', '),
  openDatabase,
  files,
  secrets,
  network,
  onForeground: subscribeToForeground,
  reportFault: (error) => console.error(error),
  now: () => new Date(),
  newId: () => crypto.randomUUID(),
};

export const browserPlatform: Platform = {
  device,
  serverUrl: location.origin,
  acquireStorage,
  locales: () => [...navigator.languages],
  readAsset,
  share: shareFile,
  openFile: shareFile,
  locate: getPosition,
  openSettings: null,
  biometrics: { isAvailable: () => Promise.resolve(false), unlock: () => Promise.resolve(false) },
  signal: (outcome) => void navigator.vibrate?.(outcome === 'success' ? 30 : [60, 60, 60]),
  Scanner,
  DayInput,
  map: mapEngine,
};
