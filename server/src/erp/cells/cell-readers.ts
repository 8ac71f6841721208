import type { Day } from '@aco/domain/days';
import { canonical, decimalKinds, isDecimalKind, type DecimalKind } from '@aco/domain/decimal';
import { readChain } from '@aco/domain/discount-chain';
import * as f from '@aco/domain/records/fields';
import Big from 'big.js';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { FeedColumn } from '../import/feeds';
import type { Message } from '../import/problems';
import type { Cell, CellFormat, DateOrder, DecimalMark, Readings } from './cell';
import { cellMessages } from './cell-messages';
import { parseDay } from './parse-day';
import { parseNumber } from './parse-number';
import { parseCountry, parseDocumentType, parseFlag, parseReplyStatus, type Vocabulary } from './vocabularies';

type CellProblem = Message & { isAmbiguous?: true };

/** Converts a trimmed, non-empty cell to its stored text. `format` is undefined until the column has been scanned. */
type CellReader = (cell: Cell, format: CellFormat | undefined) => string | CellProblem;

export const numberUnits = { money: 'currency', price: 'currency', percent: 'percent', qty: 'none' } as const;

const SIGNED_COLUMNS = ['amount', 'paid', 'total', 'base', 'qty', 'unit_price', 'on_hand', 'backordered', 'incoming'];

/** For percentages and degrees, which never reach a thousand, so that any separator is the decimal mark. */
const getOnlyMark = (text: string): DecimalMark => (text.includes(',') ? 'comma' : 'point');

function readNumberText(text: string, kind: DecimalKind, format: CellFormat | undefined): string | CellProblem {
  const { point, comma } = parseNumber(text, numberUnits[kind]);
  if (!point || !comma || point === comma) return point ?? comma ?? cellMessages.notANumber(text);
  const mark = kind === 'percent' ? getOnlyMark(text) : format?.decimalMark;
  return mark ? { point, comma }[mark] : { ...cellMessages.ambiguousNumber(text), isAmbiguous: true };
}

function createDecimalReader(kind: DecimalKind, isSigned: boolean): CellReader {
  const { whole, scale } = decimalKinds[kind];
  const maximum = kind === 'percent' ? Big(100) : Big(`1e${whole}`).minus(`1e-${scale}`);
  // Most cells need neither rounding nor a range check. Exactly three decimals could be a group of thousands.
  const plainForm = new RegExp(`^\\d{1,${whole - 1}}(?:[.,](?!\\d{3}$)\\d{1,${scale}})?$`);

  return (cell, format) => {
    const text = String(cell);
    if (plainForm.test(text)) return text.replace(',', '.');
    const decimal = typeof cell === 'number' ? text : readNumberText(text, kind, format);
    if (typeof decimal !== 'string') return decimal;
    const value = Big(decimal).round(scale, Big.roundHalfUp);
    if (value.lt(0) && !isSigned) return cellMessages.negative(cell);
    return value.abs().gt(maximum) ? cellMessages.outOfRange(cell) : value.toFixed();
  };
}

/** Below every VAT rate in percent, and above every VAT rate written as a fraction of 1. */
const MIN_VAT_PERCENT = 0.3;

function createVatRateReader(): CellReader {
  const readPercent = createDecimalReader('percent', false);
  return (cell, format) => {
    const rate = readPercent(cell, format);
    const isFraction = typeof rate === 'string' && Number(rate) > 0 && Number(rate) < MIN_VAT_PERCENT;
    return isFraction && !String(cell).includes('%') ? cellMessages.fractionalVatRate(cell) : rate;
  };
}

function createDegreesReader(field: f.Field): CellReader {
  return (cell) => {
    const decimal = parseNumber(String(cell), 'none')[getOnlyMark(String(cell))];
    if (decimal === null) return cellMessages.notANumber(cell);
    return field.schema.safeParse(Number(decimal)).success ? decimal : cellMessages.outOfRange(cell);
  };
}

/** What ERPs on SQL Server or Delphi write for "no date". */
const PLACEHOLDER_DAYS = ['1753-01-01', '1899-12-30', '1900-01-01'];
/** The same from MySQL, an AS/400 or an empty input mask: `0000-00-00`, `0`, `  /  /  `. */
const ZERO_DATE = /^[0\s/.:-]+$/;

/** ERPs write 9999-12-31 for "no end". A format with two-digit years prints it as `31/12/99`, which parses as 1999. */
const isOpenEndDay = (day: Day, text: string) =>
  day.startsWith('9999-') || (day === '1999-12-31' && /\b99\b/.test(text));

function createDayReader(timeZone: string, isRequired: boolean): CellReader {
  const cache = new LRUCache<string, Readings<DateOrder>>({
    max: 4096,
    memoMethod: (text) => parseDay(text, timeZone),
  });
  return (cell, format) => {
    const text = String(cell);
    const readings = cache.get(text) ?? cache.memo(text);
    const { 'day-first': dayFirst, 'month-first': monthFirst } = readings;
    const day = dayFirst ?? monthFirst;
    if (day ? PLACEHOLDER_DAYS.includes(day) : ZERO_DATE.test(text))
      return isRequired ? cellMessages.notADay(cell) : '';
    if (!day) return cellMessages.notADay(cell);
    if (!isRequired && isOpenEndDay(day, text)) return '';
    if (dayFirst === monthFirst) return day;
    // Even a cell with one reading needs the column's order: `01/13/2027` among day-first dates is a typing error.
    if (format?.dateOrder) return readings[format.dateOrder] ?? cellMessages.wrongDateOrder(cell);
    const hasOneReading = dayFirst === null || monthFirst === null;
    return format && hasOneReading ? day : { ...cellMessages.ambiguousDay(cell), isAmbiguous: true };
  };
}

/** The two ways in which exporters keep a spreadsheet from interpreting text: `="0042"` and `'=1+1`. */
const unescapeText = (text: string) => text.replace(/^="(.*)"$/, '$1').replace(/^'(?=[=+\-@]|\d+$)/, '');

function createTextReader({ kind, schema }: f.Field): CellReader {
  const maxLength = (schema instanceof z.ZodString && schema.maxLength) || Infinity;
  return (cell) => {
    const text = String(cell);
    if (text.length > maxLength) return cellMessages.tooLong(maxLength);
    // A spreadsheet keeps 15 significant digits of a number.
    if (typeof cell === 'number') return Math.abs(cell) < 1e15 ? text : cellMessages.ruinedCode(cell);
    if (!/^['=#]|[+\0\ud800-\udfff]/.test(text)) return text;

    if (kind === 'code' && /^\d([.,]\d+)?E\+\d+$/i.test(text)) return cellMessages.ruinedCode(cell);
    if (/^#(N\/[AD]|(REF|RIF|VALUE|VALORE|DIV\/0|NUM)!|N[AO]ME\?)$/.test(text))
      return cellMessages.spreadsheetError(cell);
    return schema.safeParse(text).success ? unescapeText(text) : cellMessages.unstorable(cell);
  };
}

function createBarcodeReader(field: f.Field): CellReader {
  const readText = createTextReader(field);
  const groupedDigits = /^\d{1,3}([.,\u00a0\u202f]\d{3}){2,}$/;
  // An exporter that stores the column as a float appends `.0`.
  const wholeFloat = /^(\d{7,14})[.,]0+$/;
  return (cell, format) => {
    const text = String(cell);
    if (groupedDigits.test(text)) return cellMessages.ruinedCode(cell);
    return wholeFloat.exec(text)?.[1] ?? readText(cell, format);
  };
}

const createWordReader =
  (parseWord: Vocabulary, describeProblem: (cell: Cell) => Message): CellReader =>
  (cell) =>
    parseWord(String(cell)) ?? describeProblem(cell);

const readChainCell: CellReader = (cell) => {
  const roundStep = (step: string) => canonical('percent', step.replace(',', '.'));
  const result = readChain(String(cell).replace(/\b\d{1,3}[.,]\d{5,20}\b/g, roundStep));
  return result.ok ? result.chain : cellMessages.notAChain(cell);
};

const readIdCell: CellReader = (cell) => f.id.schema.safeParse(cell).data ?? cellMessages.notAnId(cell);

export function createCellReader({ name, field, required }: FeedColumn, timeZone: string): CellReader {
  if (name === 'country') return createWordReader(parseCountry, cellMessages.notACountry);
  if (name === 'type') return createWordReader(parseDocumentType, cellMessages.notADocumentType);
  if (name === 'status') return createWordReader(parseReplyStatus, cellMessages.notAReplyStatus);
  if (name === 'vat_rate') return createVatRateReader();
  if (name === 'barcode' || name === 'pack_barcode') return createBarcodeReader(field);
  if (field === f.id) return readIdCell;
  if (isDecimalKind(field.kind)) return createDecimalReader(field.kind, SIGNED_COLUMNS.includes(name));
  switch (field.kind) {
    case 'flag':
      return createWordReader(parseFlag, cellMessages.notAFlag);
    case 'day':
      return createDayReader(timeZone, required);
    case 'degrees':
      return createDegreesReader(field);
    case 'chain':
      return readChainCell;
    default:
      return createTextReader(field);
  }
}

/** Trims a cell, and empties it if it holds a database's spelling of "no value". */
export function trimCell(cell: Cell | undefined): Cell {
  if (typeof cell !== 'string') return cell ?? '';
  const text = cell.trim();
  return text === 'NULL' || text === 'null' || text === '\\N' || text === '0000-00-00' || text === '=""' ? '' : text;
}
