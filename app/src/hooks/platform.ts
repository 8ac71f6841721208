import type { Position } from '@aco/domain/contact-links';
import type { Day } from '@aco/domain/days';
import { createContext, use, type ComponentType } from 'react';
import type { Device } from '../core/device';
import type { MapEngine } from './map-engine';

export interface SharedFile {
  /** As the person will see it, with its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface DevicePosition extends Position {
  /** The radius of uncertainty. It is kilometres if the user allows only an approximate location. */
  accuracyMeters: number;
}

export interface ScannerProps {
  /** Called for every frame in which the preview shows a code. */
  onCode: (code: string) => void;
  onUnavailable: (why: 'denied' | 'no-camera') => void;
}

export interface DayInputProps {
  label: string;
  /** '' for none. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
}

/** All that differs between a phone and a browser. An entry point builds it from adapters and hands it to `startApp`. */
export interface Platform {
  device: Device;
  /** Fixed in a browser; null on a phone, where it is typed at sign-in. */
  serverUrl: string | null;
  /**
   * Resolves once this instance has exclusive access to the databases. While another browser tab has it, calls
   * `onBlocked` and waits for that tab to close.
   */
  acquireStorage(onBlocked: () => void): Promise<void>;
  /** The device's languages as BCP 47 tags, the preferred one first. */
  locales(): string[];
  /** The content of a bundled asset, such as a font. It needs no connection. */
  readAsset(assetModule: number): Promise<Uint8Array>;
  /** Opens the share sheet, or downloads the file in a browser that has none. */
  share(file: SharedFile): Promise<void>;
  /** On Android, shows the file in a viewer app. Without one, and on other platforms, it is `share`. */
  openFile(file: SharedFile): Promise<void>;
  /** Asks for permission if need be. Null if it is denied or there is no fix. */
  locate(): Promise<DevicePosition | null>;
  /** Opens the app's page in the system settings, the only place to undo a denied permission. Null in a browser. */
  openSettings: (() => void) | null;
  biometrics: {
    /** True if the device has any screen lock, even only a passcode. */
    isAvailable(): Promise<boolean>;
    /** Falls back on the device's passcode. */
    unlock(prompt: string): Promise<boolean>;
  };
  /** A short vibration, where the device has one. */
  signal(outcome: 'success' | 'error'): void;
  /** The camera's picture, filling its parent and reading barcodes. */
  Scanner: ComponentType<ScannerProps>;
  /** A labelled field that opens the platform's own date picker. */
  DayInput: ComponentType<DayInputProps>;
  map: MapEngine;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('No platform was handed in');
  return platform;
}
