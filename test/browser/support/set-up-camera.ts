import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createBarcodeVideo } from './barcode-video';

export const VALVE_BARCODE = '8001234567897';
export const cameraVideoPath = join(import.meta.dirname, '../../../test-results/barcode.y4m');

/** Global setup: writes the video that Chromium plays as its camera, in the tests that grant the permission. */
export default function setUpCamera() {
  mkdirSync(dirname(cameraVideoPath), { recursive: true });
  writeFileSync(cameraVideoPath, createBarcodeVideo(VALVE_BARCODE));
}
