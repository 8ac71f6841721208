import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import type { BatchFile } from '../import/connector';
import { BrokenFileError, quoteValue } from '../import/problems';

export const MAX_XML_BYTES = 200 * 1024 ** 2;
const CHUNK_BYTES = 64 * 1024;
const HEAD_BYTES = 4096;

export interface XmlSource {
  fileName: string;
  /** Starts from the first byte at each call. */
  readChunks: () => Iterable<Buffer>;
}

/** Returns the size of `file`, and throws if it exceeds `MAX_XML_BYTES`. */
export function checkXmlSize(file: BatchFile): number {
  const { size } = statSync(file.path);
  if (size <= MAX_XML_BYTES) return size;
  throw new BrokenFileError(file.name, {
    en: 'The file is over the limit of 200 MB for XML.',
    it: 'Il file supera il limite di 200 MB per l’XML.',
  });
}

/** Synchronous, because the thread pool's round trips take longer than parsing a typical invoice. */
function* readFileChunks(path: string, byteCount: number): Generator<Buffer> {
  const descriptor = openSync(path, 'r');
  try {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
      const chunk = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, byteCount - offset));
      yield chunk.subarray(0, readSync(descriptor, chunk));
    }
  } finally {
    closeSync(descriptor);
  }
}

export const createFileSource = (file: BatchFile): XmlSource => ({
  fileName: file.name,
  readChunks: () => readFileChunks(file.path, checkXmlSize(file)),
});

export const createBufferSource = (fileName: string, bytes: Buffer): XmlSource => ({
  fileName,
  *readChunks() {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES)
      yield bytes.subarray(offset, offset + CHUNK_BYTES);
  },
});

/** A byte order mark takes precedence over the XML declaration, and UTF-8 is the default. */
function getDeclaredEncoding(head: Buffer): string {
  if (head[0] === 0xff && head[1] === 0xfe) return 'utf-16le';
  if (head[0] === 0xfe && head[1] === 0xff) return 'utf-16be';
  return /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']*)/.exec(head.toString('latin1', 0, 256))?.[1] ?? 'utf-8';
}

/** Yields the text of `source`, decoded as it declares. */
export function* decodeXml({ fileName, readChunks }: XmlSource): Generator<string> {
  let decoder: TextDecoder | undefined;
  for (const chunk of readChunks()) {
    const isFirstChunk = !decoder;
    const encoding = decoder?.encoding ?? getDeclaredEncoding(chunk);
    let text: string;
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw new BrokenFileError(fileName, {
        en: `The file cannot be read in the encoding that it declares, ${quoteValue(encoding)}.`,
        it: `Il file non è leggibile con la codifica che dichiara, ${quoteValue(encoding)}.`,
      });
    }
    // Some exporters write an empty line before the declaration.
    yield isFirstChunk ? text.trimStart() : text;
  }
}

/** Returns the ASCII markup at the start of `file`, whatever its encoding, to tell formats apart. */
export const readXmlHead = (file: BatchFile): string =>
  Buffer.concat([...readFileChunks(file.path, HEAD_BYTES)])
    .toString('latin1')
    .replaceAll('\0', '');
