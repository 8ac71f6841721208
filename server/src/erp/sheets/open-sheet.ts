import { stat } from 'node:fs/promises';
import Papa from 'papaparse';
import type { BatchFile } from '../import/connector';
import { BrokenFileError } from '../import/problems';
import type { SheetFormat } from './mapping';
import { createEncodingError, readCsvRows, readText, type Encoding } from './read-csv';
import { readXlsxRows } from './read-xlsx';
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
  /** In a CSV file a cell's column follows from counting separators, so a stray one shifts the cells after it. */
  isDelimited: boolean;
  /** Reads all rows again, those up to the header included. */
  readRows: () => AsyncIterable<SheetRow[]>;
}

type Layout = Pick<Sheet, 'readRows' | 'isDelimited'> & { rows: SheetRow[] };

export const isWorkbook = (file: BatchFile): boolean => /\.xlsx$/i.test(file.name);

async function listCsvLayouts(file: BatchFile, encoding: Encoding): Promise<Layout[]> {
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
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT });
    const rows = data.map((cells, index) => ({ number: index + 1, cells }));
    return { rows, isDelimited: true, readRows: () => readCsvRows(file, encoding, delimiter) };
  });
}

async function listXlsxLayouts(file: BatchFile, sheetName?: string): Promise<Layout[]> {
  const readRows = () => readXlsxRows(file, sheetName);
  const rows: SheetRow[] = [];
  for await (const chunk of readRows()) if (rows.push(...chunk) >= SAMPLE_ROW_COUNT) break;
  return [{ rows: rows.slice(0, SAMPLE_ROW_COUNT), isDelimited: false, readRows }];
}

/**
 * The header is the row with the most known names. Failing that, it is the first row with the most words, under the
 * separator that splits the most rows.
 */
function findHeader(layouts: Layout[], knownNames: Set<string>): { layout: Layout; row: SheetRow } | undefined {
  const candidates = layouts.flatMap((layout) => {
    const splitRowCount = layout.rows.filter((row) => row.cells.length > 1).length;
    return layout.rows.map((row) => {
      const names = [...new Set(row.cells.filter((cell) => /\p{L}/u.test(String(cell))).map(foldName))];
      const knownCount = names.filter((name) => knownNames.has(name)).length;
      return { layout, row, splitRowCount, wordCount: names.length, knownCount: knownCount > 1 ? knownCount : 0 };
    });
  });
  return candidates
    .filter((candidate) => candidate.wordCount > 0)
    .sort((a, b) => b.knownCount - a.knownCount || b.splitRowCount - a.splitRowCount || b.wordCount - a.wordCount)[0];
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

/** `knownNames` are the folded headers to look for. Throws a `BrokenFileError` if the file has no readable header. */
export async function openSheet(file: BatchFile, format: SheetFormat, knownNames: Set<string>): Promise<Sheet> {
  const { size } = await stat(file.path);
  if (size === 0) throw new BrokenFileError(file.name, { en: 'The file is empty.', it: 'Il file è vuoto.' });
  if (size > MAX_CSV_BYTES) {
    throw new BrokenFileError(file.name, {
      en: 'The file is over the limit of 2 GB.',
      it: 'Il file supera il limite di 2 GB.',
    });
  }
  const layouts = isWorkbook(file)
    ? await listXlsxLayouts(file, format.sheetName)
    : await listCsvLayouts(file, format.encoding ?? 'utf-8');
  const header = findHeader(layouts, knownNames);
  if (!header) {
    throw new BrokenFileError(file.name, {
      en: 'The file has no header row.',
      it: 'Il file non ha la riga di intestazione.',
    });
  }
  const { rows, isDelimited, readRows } = header.layout;
  const sampleRows = rows.filter((row) => row.number > header.row.number && !row.cells.every(isBlank));
  return { file, headers: listUniqueHeaders(header.row), headerRow: header.row, sampleRows, isDelimited, readRows };
}
