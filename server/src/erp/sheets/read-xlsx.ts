import { addDays, daysBetween } from '@aco/domain/days';
import Big from 'big.js';
import type { Cell } from '../cells/cell';
import type { BatchFile } from '../import/connector';
import { BrokenFileError, quoteValue } from '../import/problems';
import { openZipArchive, type ZipArchive } from '../import/zip-archive';
import type { XmlHandlers } from '../xml/xml-parser';
import type { Sample } from './find-header';
import type { SheetRow } from './sheet-row';
import { createTextCollector, parseXmlPart, readWorkbook, type Workbook } from './xlsx-parts';

// exceljs's streaming reader decodes each chunk of a part separately, which corrupts accented letters at chunk edges.

const MAX_DAY = '9999-12-31';
const MAX_SAMPLED_SHEETS = 20;
const MAX_ROW_BYTES = 2 * 1024 ** 2;

const rowTooLongMessage = { en: 'A row is over the limit of 2 MB.', it: 'Una riga supera il limite di 2 MB.' };

/** Returns what a number with the given format means to the person who sees it in the spreadsheet. */
function createNumberConverter(numberFormat: string, uses1904Dates: boolean): (value: number) => Cell {
  const symbols = numberFormat.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/[dy]/i.test(symbols)) {
    const epoch = uses1904Dates ? '1904-01-01' : '1899-12-30';
    const maxSerial = daysBetween(epoch, MAX_DAY);
    return (value) => {
      const serial = Math.floor(value);
      if (serial > maxSerial) return value;
      return serial >= 1 ? addDays(epoch, serial) : '';
    };
  }
  // Four decimals, because three could be read as a group of thousands.
  if (symbols.includes('%'))
    return (value) =>
      `${Big(value)
        .times(100)
        .toFixed(4)
        .replace(/\.?0{2,}$/, '')}%`;
  if (/^0{2,}$/.test(symbols)) {
    return (value) => (Number.isInteger(value) && value >= 0 ? String(value).padStart(symbols.length, '0') : value);
  }
  return (value) => value;
}

function parseColumnIndex(reference: string): number {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0] ?? 'A';
  return [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

function createSheetHandlers(workbook: Workbook, onRow: (row: SheetRow) => void): XmlHandlers {
  const converters = workbook.numberFormats.map((format) => createNumberConverter(format, workbook.uses1904Dates));
  const collector = createTextCollector();
  let row: SheetRow = { number: 0, cells: [] };
  let cellAttributes: Record<string, string> = {};
  let rawValue = '';
  let hasFormula = false;

  function convertCell(): Cell {
    const { t: type = 'n', s: styleIndex = '0' } = cellAttributes;
    if (type === 'inlineStr') return collector.takeText();
    // A formula that no spreadsheet program has calculated yet has no value, which is not the same as an empty cell.
    if (rawValue === '') return hasFormula && type === 'n' ? '#VALUE!' : '';
    if (type === 's') return workbook.sharedStrings[Number(rawValue)] ?? '';
    const value = Number(rawValue);
    if (type !== 'n' || !Number.isFinite(value)) return rawValue;
    return converters[Number(styleIndex)]?.(value) ?? value;
  }

  return {
    onOpen(element, attributes) {
      if (element === 'row')
        row = { number: /^\d{1,7}$/.test(attributes.r ?? '') ? Number(attributes.r) : row.number + 1, cells: [] };
      else if (element === 'c') [cellAttributes, rawValue, hasFormula] = [attributes, '', false];
      else if (element === 'f') hasFormula = true;
      else collector.onOpen(element);
    },
    onClose(element, text) {
      if (element === 'v') rawValue = text;
      else if (element === 'c')
        row.cells[cellAttributes.r ? parseColumnIndex(cellAttributes.r) : row.cells.length] = convertCell();
      else if (element === 'row') onRow(row);
      else collector.onClose(element, text);
    },
  };
}

export async function listSheetNames(file: BatchFile): Promise<string[]> {
  const archive = await openZipArchive(file);
  const { sheets } = await readWorkbook(file, archive).finally(archive.close);
  return sheets.map((sheet) => sheet.name);
}

/** Returns the sheet called `sheetName`, or all visible sheets if there is no `sheetName`. Throws if there are none. */
function selectSheets(file: BatchFile, workbook: Workbook, sheetName?: string): Workbook['sheets'] {
  const sheets = workbook.sheets.filter(({ name }) => !sheetName || name === sheetName);
  if (sheets.length > 0) return sheets;
  const name = sheetName ? ` ${quoteValue(sheetName)}` : '';
  throw new BrokenFileError(file.name, {
    en: `The workbook has no sheet${name}.`,
    it: `Nel file manca il foglio${name}.`,
  });
}

async function* readSheetPart(file: BatchFile, archive: ZipArchive, workbook: Workbook, partName: string) {
  const rows: SheetRow[] = [];
  const handlers = createSheetHandlers(workbook, (row) => rows.push(row));
  let openRowByteCount = 0;
  for await (const byteCount of parseXmlPart(file, archive, partName, handlers)) {
    openRowByteCount = rows.length > 0 ? 0 : openRowByteCount + byteCount;
    if (openRowByteCount > MAX_ROW_BYTES) throw new BrokenFileError(file.name, rowTooLongMessage);
    yield rows.splice(0);
  }
}

/** Reads the first `rowCount` rows of the sheet called `sheetName`, or else of each visible sheet. */
export async function readXlsxSamples(file: BatchFile, rowCount: number, sheetName?: string): Promise<Sample[]> {
  const archive = await openZipArchive(file);
  try {
    const workbook = await readWorkbook(file, archive);
    const samples: Sample[] = [];
    for (const { name, partName } of selectSheets(file, workbook, sheetName).slice(0, MAX_SAMPLED_SHEETS)) {
      const rows: SheetRow[] = [];
      for await (const chunk of readSheetPart(file, archive, workbook, partName)) {
        if (rows.push(...chunk) >= rowCount) break;
      }
      samples.push({ sheetName: name, rows: rows.slice(0, rowCount) });
    }
    return samples;
  } finally {
    archive.close();
  }
}

/** Streams the sheet called `sheetName`, or else the first visible one, in chunks of rows. */
export async function* readXlsxRows(file: BatchFile, sheetName?: string): AsyncGenerator<SheetRow[]> {
  const archive = await openZipArchive(file);
  try {
    const workbook = await readWorkbook(file, archive);
    const [sheet] = selectSheets(file, workbook, sheetName);
    if (sheet) yield* readSheetPart(file, archive, workbook, sheet.partName);
  } finally {
    archive.close();
  }
}
