import { stat } from 'node:fs/promises';
import Papa from 'papaparse';
import type { BatchFile } from '../import/connector';
import { BrokenFileError } from '../import/problems';
import { findCsvHeader, findWorkbookHeader, type ExpectedHeaders, type Sample } from './find-header';
import type { SheetFormat } from './mapping';
import { createEncodingError, numberRows, readCsvRows, readText, type Encoding } from './read-csv';
import { readXlsxRows, readXlsxSamples } from './read-xlsx';
import { foldName, isBlank, type SheetRow } from './sheet-row';

const MAX_CSV_BYTES = 2 * 1024 ** 3;
const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 60_000;

/** A CSV file or one sheet of a workbook, with its header found. */
export interface Sheet {
  file: BatchFile;
  /** Unique: a repeated name is followed by its occurrence, as in `Price (2)`. Empty for an unnamed column. */
  headers: string[];
  headerRow: SheetRow;
  /** The first rows after the header. */
  sampleRows: SheetRow[];
  /** Undefined for a workbook. */
  delimiter?: string;
  /** Reads all rows again, those up to the header included. */
  readRows: () => AsyncIterable<SheetRow[]>;
}

export const isWorkbook = (file: BatchFile): boolean => /\.xlsx$/i.test(file.name);

async function readCsvSamples(file: BatchFile, encoding: Encoding): Promise<Sample[]> {
  let sample = '';
  for await (const text of readText(file, encoding)) {
    sample += text;
    if (sample.length <= SAMPLE_LENGTH) continue;
    sample = sample.slice(0, sample.lastIndexOf('\n'));
    break;
  }
  // UTF-16 text in ASCII letters is also valid UTF-8, with a NUL in every other position.
  if (sample.slice(0, 4).includes('\0')) throw createEncodingError(file, encoding);
  return DELIMITERS.map((delimiter) => {
    const result = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT });
    return { delimiter, rows: numberRows(result, 1) };
  });
}

function listUniqueHeaders(headerRow: SheetRow): string[] {
  const occurrences = new Map<string, number>();
  return Array.from(headerRow.cells, (cell = '') => {
    const header = String(cell)
      .slice(0, 200)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim();
    const occurrence = (occurrences.get(foldName(header)) ?? 0) + 1;
    occurrences.set(foldName(header), occurrence);
    return header && occurrence > 1 ? `${header} (${occurrence})` : header;
  });
}

/** Throws a `BrokenFileError` if the file has no readable header. */
export async function openSheet(file: BatchFile, format: SheetFormat, expected: ExpectedHeaders): Promise<Sheet> {
  const { size } = await stat(file.path);
  if (size === 0) throw new BrokenFileError(file.name, { en: 'The file is empty.', it: 'Il file è vuoto.' });
  if (size > MAX_CSV_BYTES) {
    throw new BrokenFileError(file.name, {
      en: 'The file is over the limit of 2 GB.',
      it: 'Il file supera il limite di 2 GB.',
    });
  }
  const { encoding = 'utf-8' } = format;
  const header = isWorkbook(file)
    ? findWorkbookHeader(file, await readXlsxSamples(file, SAMPLE_ROW_COUNT, format.sheetName), expected)
    : findCsvHeader(await readCsvSamples(file, encoding), expected);
  if (!header) {
    throw new BrokenFileError(file.name, {
      en: 'The file has no header row.',
      it: 'Il file non ha la riga di intestazione.',
    });
  }
  const { rows, delimiter, sheetName } = header.sample;
  const readRows = () => (delimiter ? readCsvRows(file, encoding, delimiter) : readXlsxRows(file, sheetName));
  const sampleRows = rows.filter((row) => row.number > header.row.number && !row.cells.every(isBlank));
  return { file, headers: listUniqueHeaders(header.row), headerRow: header.row, sampleRows, delimiter, readRows };
}
