const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 360;
const MODULE_WIDTH = 4;

const rightPatterns = '1110010 1100110 1101100 1000010 1011100 1001110 1010000 1000100 1001000 1110100'.split(' ');
const leftParities = 'LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL'.split(' ');

/** Returns the 95 modules of an EAN-13 symbol, with `1` for a bar. */
function encodeEan13(barcode: string): string {
  const patterns = [...barcode.slice(1)].map((digit) => [...rightPatterns[Number(digit)]!]);
  const parities = leftParities[Number(barcode[0])]!;
  const leftHalf = patterns
    .slice(0, 6)
    .flatMap((bits, index) =>
      parities[index] === 'G' ? bits.reverse() : bits.map((bit) => (bit === '1' ? '0' : '1')),
    );
  return `101${leftHalf.join('')}01010${patterns.slice(6).flat().join('')}101`;
}

/** Returns a one-frame Y4M video of `barcode`, which Chromium loops as its camera. */
export function createBarcodeVideo(barcode: string): Buffer {
  const modules = encodeEan13(barcode);
  const margin = (FRAME_WIDTH - modules.length * MODULE_WIDTH) / 2;
  const lumaRow = Uint8Array.from({ length: FRAME_WIDTH }, (_, x) =>
    modules[Math.floor((x - margin) / MODULE_WIDTH)] === '1' ? 16 : 235,
  );
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, lumaRow),
    Buffer.alloc((FRAME_WIDTH * FRAME_HEIGHT) / 2, 128),
  ]);
}
