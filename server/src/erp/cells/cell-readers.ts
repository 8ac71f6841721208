import { decimalKinds, isDecimalKind, type DecimalKind } from '@aco/domain/decimal';
import { readChain } from '@aco/domain/discount-chain';
import * as f from '@aco/domain/records/fields';
import Big from 'big.js';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { FeedColumn } from '../import/feeds';
import type { Message } from '../import/problems';
import type { Cell, CellFormat, DateOrder, Readings } from './cell';
import { cellMessages } from './cell-messages';
import { parseDay } from './parse-day';
import { parseNumber } from './parse-number';
import { parseCountry, parseDocumentType, parseFlag, parseReplyStatus, type Vocabulary } from './vocabularies';

export type CellProblem = Message & { isAmbiguous?: true };

/** Converts a trimmed, non-empty cell to the text that PostgreSQL stores. */
export type CellReader = (cell: Cell, format: CellFormat | undefined) => string | CellProblem;

export const numberUnits = { money: 'currency', price: 'currency', percent: 'percent', qty: 'none' } as const;

const SIGNED_COLUMNS = ['amount', 'paid', 'total', 'base', 'qty', 'unit_price', 'on_hand', 'backordered', 'incoming'];

function createDecimalReader(kind: DecimalKind, isSigned: boolean): CellReader {
  const { whole, scale } = decimalKinds[kind];
  const maximum = kind === 'percent' ? Big(100) : Big(`1e${whole}`).minus(`1e-${scale}`);
  // Most cells are already in range and in stored form. Exactly three decimals could be a group of thousands.
  const storedForm = new RegExp(`^\\d{1,${whole - 1}}(?:\\.(?!\\d{3}$)\\d{1,${scale}})?$`);

  return (cell, format) => {
    let decimal = String(cell);
    if (storedForm.test(decimal)) return decimal;
    if (typeof cell === 'string') {
      const readings = parseNumber(cell, numberUnits[kind]);
      const isAmbiguous = readings.point && readings.comma && readings.point !== readings.comma;
      const reading = isAmbiguous
        ? format?.decimalMark && readings[format.decimalMark]
        : (readings.point ?? readings.comma);
      if (!reading)
        return isAmbiguous ? { ...cellMessages.ambiguousNumber(cell), isAmbiguous } : cellMessages.notANumber(cell);
      decimal = reading;
    }
    const value = Big(decimal).round(scale, Big.roundHalfUp);
    if (value.lt(0) && !isSigned) return cellMessages.negative(cell);
    return value.abs().gt(maximum) ? cellMessages.outOfRange(cell) : value.toFixed();
  };
}

function createDegreesReader(field: f.Field): CellReader {
  return (cell) => {
    const { point, comma } = parseNumber(String(cell), 'none');
    // Degrees never reach a thousand, so any separator is the decimal mark.
    const decimal = String(cell).includes(',') ? comma : point;
    if (decimal === null) return cellMessages.notANumber(cell);
    return field.schema.safeParse(Number(decimal)).success ? decimal : cellMessages.outOfRange(cell);
  };
}

function createDayReader(timeZone: string): CellReader {
  const cache = new LRUCache<string, Readings<DateOrder>>({
    max: 4096,
    memoMethod: (text) => parseDay(text, timeZone),
  });
  return (cell, format) => {
    const readings = cache.get(String(cell)) ?? cache.memo(String(cell));
    const { 'day-first': dayFirst, 'month-first': monthFirst } = readings;
    if (!dayFirst || !monthFirst || dayFirst === monthFirst)
      return dayFirst ?? monthFirst ?? cellMessages.notADay(cell);
    if (!format?.dateOrder) return { ...cellMessages.ambiguousDay(cell), isAmbiguous: true };
    return format.dateOrder === 'day-first' ? dayFirst : monthFirst;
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

const createWordReader =
  (parseWord: Vocabulary, describeProblem: (cell: Cell) => Message): CellReader =>
  (cell) =>
    parseWord(String(cell)) ?? describeProblem(cell);

const readChainCell: CellReader = (cell) => {
  const result = readChain(String(cell));
  return result.ok ? result.chain : cellMessages.notAChain(cell);
};

const readIdCell: CellReader = (cell) => f.id.schema.safeParse(cell).data ?? cellMessages.notAnId(cell);

export function createCellReader({ name, field }: FeedColumn, timeZone: string): CellReader {
  if (name === 'country') return createWordReader(parseCountry, cellMessages.notACountry);
  if (name === 'type') return createWordReader(parseDocumentType, cellMessages.notADocumentType);
  if (name === 'status') return createWordReader(parseReplyStatus, cellMessages.notAReplyStatus);
  if (field === f.id) return readIdCell;
  if (isDecimalKind(field.kind)) return createDecimalReader(field.kind, SIGNED_COLUMNS.includes(name));
  switch (field.kind) {
    case 'flag':
      return createWordReader(parseFlag, cellMessages.notAFlag);
    case 'day':
      return createDayReader(timeZone);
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
