import { strToU8, zlibSync } from 'fflate';
import { concatBytes } from '../concat-bytes';

/** Matches the start of a page's content or a font. An image has more entries, and its own compression. */
const UNFILTERED_STREAM_HEADER = /^(\d+ 0 obj)\n<<\n\/Length (\d+)\n(\/Length1 \d+\n|)>>\nstream\n/;

const encodeLatin1 = (text: string) => strToU8(text, true);

function compressObject(source: string): Uint8Array {
  const [header, objectId, length, fontLengthEntry] = UNFILTERED_STREAM_HEADER.exec(source) ?? [];
  if (!header) return encodeLatin1(source);
  const streamEnd = header.length + Number(length);
  const stream = zlibSync(encodeLatin1(source.slice(header.length, streamEnd)), { level: 1 });
  const dictionary = `<<\n/Length ${stream.length}\n${fontLengthEntry}/Filter /FlateDecode\n>>`;
  return concatBytes([
    encodeLatin1(`${objectId}\n${dictionary}\nstream\n`),
    stream,
    encodeLatin1(source.slice(streamEnd)),
  ]);
}

/**
 * Compresses jsPDF's uncompressed output `source`, awaiting `checkpoint` after each object. jsPDF's own `compress`
 * option does it in one call, which blocks the JavaScript thread for seconds on a long document.
 */
export async function compressPdf(source: string, checkpoint: () => Promise<void>): Promise<Uint8Array> {
  const xrefOffset = source.lastIndexOf('\nxref\n') + 1;
  const xrefAndTrailer = source.slice(xrefOffset);
  const offsetPattern = /^\d{10}(?= 00000 n)/gm;
  const offsets = (xrefAndTrailer.match(offsetPattern) ?? []).map(Number).sort((a, b) => a - b);

  const fileHeader = encodeLatin1(source.slice(0, offsets[0]));
  const chunks: Uint8Array[] = [fileHeader];
  const newOffsets = new Map<number, number>();
  let byteCount = fileHeader.length;
  for (const [index, offset] of offsets.entries()) {
    const chunk = compressObject(source.slice(offset, offsets[index + 1] ?? xrefOffset));
    chunks.push(chunk);
    newOffsets.set(offset, byteCount);
    byteCount += chunk.length;
    await checkpoint();
  }

  const newXrefAndTrailer = xrefAndTrailer
    .replace(offsetPattern, (offset) => String(newOffsets.get(Number(offset))).padStart(offset.length, '0'))
    .replace(/^startxref\n\d+/m, `startxref\n${byteCount}`);
  return concatBytes([...chunks, encodeLatin1(newXrefAndTrailer)]);
}
