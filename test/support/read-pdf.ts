import { inflateSync } from 'node:zlib';
import { extractText } from 'unpdf';

/** Returns the text of each page, with runs of whitespace collapsed to one space. */
export async function readPdfPages(bytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const readPdfText = async (bytes: Uint8Array) => (await readPdfPages(bytes)).join(' ');

/** Counts the `lineto` operators in the first content stream, which jsPDF writes for page 1. */
export function countLineSegments(bytes: Uint8Array): number {
  const buffer = Buffer.from(bytes);
  const stream = buffer.subarray(buffer.indexOf('stream\n') + 'stream\n'.length, buffer.indexOf('endstream'));
  return inflateSync(stream).toString().match(/ l$/gm)?.length ?? 0;
}
