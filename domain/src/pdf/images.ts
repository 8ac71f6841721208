import type { Box, PdfWriter } from './pdf-writer';

export interface PdfImage {
  /** jsPDF embeds images with the same alias once. */
  alias: string;
  bytes: Uint8Array;
}

/** Returns the size at which `image` fits `box`, or null if it is missing or cannot be decoded. */
export function fitImage(writer: PdfWriter, image: PdfImage | null, box: Pick<Box, 'width' | 'height'>) {
  if (!image) return null;
  try {
    const { width, height } = writer.document.getImageProperties(image.bytes);
    const scale = Math.min(box.width / width, box.height / height);
    return Number.isFinite(scale) ? { width: width * scale, height: height * scale } : null;
  } catch {
    return null;
  }
}

/** Draws `image` centred in `box`, and returns whether it could. */
export function drawImage(writer: PdfWriter, image: PdfImage | null, box: Box): boolean {
  const size = fitImage(writer, image, box);
  if (!image || !size) return false;
  const x = box.x + (box.width - size.width) / 2;
  const y = box.y + (box.height - size.height) / 2;
  writer.document.addImage(image.bytes, 'JPEG', x, y, size.width, size.height, image.alias, 'NONE');
  return true;
}
