import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { BatchFile } from '../import/connector';
import { BrokenFileError } from '../import/problems';
import type { SheetRow } from './sheet-row';

export const encodings = [
  'utf-8',
  'windows-1252',
  'iso-8859-15',
  'windows-1250',
  'macintosh',
  'utf-16le',
  'utf-16be',
] as const;
export type Encoding = (typeof encodings)[number];

/** An unclosed quote would otherwise make one row of the rest of the file, in memory. */
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

/** During an import, each database round trip of every request waits until one chunk has been processed. */
const CHUNK_BYTES = 16 * 1024;

const unclosedQuoteMessage = {
  en: 'The file is cut off inside quotes: a quote opens in this row and never closes.',
  it: 'Il file è troncato tra virgolette: in questa riga si aprono e non si chiudono più.',
};

export const createEncodingError = (file: BatchFile, encoding: Encoding): BrokenFileError =>
  new BrokenFileError(file.name, {
    en:
      `The file is not ${encoding.toUpperCase()} text. Set the text encoding in the file’s mapping, or with ` +
      '--encoding: Excel’s “CSV” is windows-1252, and its “Unicode text” is utf-16le.',
    it:
      `Il file non è testo ${encoding.toUpperCase()}. Imposta la codifica del testo nell’abbinamento del file, o con ` +
      '--encoding: il “CSV” di Excel è windows-1252, il suo “Testo Unicode” è utf-16le.',
  });

/** Yields the file's text without a byte-order mark, and with every kind of line end as `\n`. */
export async function* readText(file: BatchFile, encoding: Encoding): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let endedWithReturn = false;

  function decodeChunk(bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw createEncodingError(file, encoding);
    }
  }

  for await (const bytes of createReadStream(file.path, { highWaterMark: CHUNK_BYTES })) {
    const decoded = decodeChunk(bytes as Buffer);
    const text = endedWithReturn && decoded.startsWith('\n') ? decoded.slice(1) : decoded;
    endedWithReturn = decoded.endsWith('\r');
    if (text) yield text.replace(/\r\n?/g, '\n');
  }
  decodeChunk();
}

/** Numbers parsed rows from `firstNumber`. Each line of a row with a misplaced quote takes a number. */
export function numberRows({ data, errors }: Papa.ParseResult<string[]>, firstNumber: number): SheetRow[] {
  const badIndexes = new Set(errors.map((error) => error.row));
  let nextNumber = firstNumber;
  return data.map((cells, index) => {
    const row: SheetRow = { number: nextNumber, cells };
    if (badIndexes.size > 0 && badIndexes.has(index)) row.badLineCount = cells.join('').split('\n').length;
    nextNumber += row.badLineCount ?? 1;
    return row;
  });
}

/** Streams a CSV file in chunks of rows. */
export function readCsvRows(file: BatchFile, encoding: Encoding, delimiter: string): AsyncIterable<SheetRow[]> {
  const input = Readable.from(readText(file, encoding), { highWaterMark: 1 });
  const output = new Readable({ objectMode: true, highWaterMark: 1, read: () => input.resume() });
  let readLength = 0;
  let nextNumber = 1;
  input.on('data', (text: string) => (readLength += text.length));
  output.on('close', () => input.destroy());

  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    chunk(result) {
      const rows = numberRows(result, nextNumber);
      const lastRow = rows.at(-1);
      if (lastRow) nextNumber = lastRow.number + (lastRow.badLineCount ?? 1);
      // Until the input ends, papaparse holds back the last line; errors past `data` concern that incomplete line.
      for (const error of result.errors) {
        const row = rows[error.row ?? -1];
        if (row && error.code === 'MissingQuotes') {
          output.destroy(new BrokenFileError(file.name, unclosedQuoteMessage, { row: row.number }));
        }
      }
      if (readLength - result.meta.cursor > MAX_ROW_LENGTH) {
        output.destroy(new BrokenFileError(file.name, unclosedQuoteMessage, { row: nextNumber }));
      }
      if (lastRow && input.readableEnded) lastRow.isUnterminated = true;
      if (!output.push(rows)) input.pause();
    },
    complete: () => output.push(null),
    error: (error) => output.destroy(error),
  });
  return output;
}
