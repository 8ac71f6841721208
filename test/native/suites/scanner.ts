import { fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';
import { createElement } from 'react';
import { Scanner } from '../../../app/src/adapters/native/scanner';

afterEach(() => screen.unmount());

const createCorners = (x: number, y: number) => [
  { x: x - 40, y: y - 20 },
  { x: x + 40, y: y - 20 },
  { x: x + 40, y: y + 20 },
  { x: x - 40, y: y + 20 },
];

/** Returns the codes that a 360 × 200 preview reports for one barcode at `cornerPoints`. */
async function scanBarcode(cornerPoints?: object[]) {
  const codes: string[] = [];
  render(createElement(Scanner, { onCode: (code) => codes.push(code), onUnavailable: jest.fn() }));
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 200 } } });
  fireEvent(camera, 'barcodeScanned', { data: 'VT-120', cornerPoints });
  return codes;
}

test('a barcode whose centre is inside the preview is reported', async () => {
  expect(await scanBarcode(createCorners(180, 10))).toEqual(['VT-120']);
});

test.each([
  [180, -10],
  [180, 210],
  [370, 100],
])('a barcode centred outside the preview, at %i, %i, is ignored', async (x, y) => {
  expect(await scanBarcode(createCorners(x, y))).toEqual([]);
});

test.each([[[]], [undefined]])('a barcode whose cornerPoints is %j is reported', async (cornerPoints) => {
  expect(await scanBarcode(cornerPoints)).toEqual(['VT-120']);
});
