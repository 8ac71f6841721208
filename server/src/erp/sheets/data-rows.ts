import { trimCell } from '../cells/cell-readers';
import type { FeedRow } from '../import/connector';
import { BrokenFileError, type Message } from '../import/problems';
import type { ColumnIndexes } from './column-indexes';
import type { Sheet } from './open-sheet';
import { isBlank, type SheetRow } from './sheet-row';
import { isTotalsRow } from './totals-row';

const badQuotesMessage = {
  en: 'A quote is misplaced. Inside a quoted text, a quote must be written twice.',
  it: 'Ci sono virgolette fuori posto. In un testo tra virgolette vanno scritte due volte.',
};

function describeBadQuotes(firstNumber: number, lineCount: number): Message {
  if (lineCount === 1) return badQuotesMessage;
  const lastNumber = firstNumber + lineCount - 1;
  return {
    en: `${badQuotesMessage.en} Rows ${firstNumber} to ${lastNumber} were skipped.`,
    it: `${badQuotesMessage.it} Le righe da ${firstNumber} a ${lastNumber} sono state escluse.`,
  };
}

const truncatedMessage = {
  en: 'The file is cut off in the middle of this row.',
  it: 'Il file è troncato a metà di questa riga.',
};

const describeCellCount = (actual: number, expected: number) => ({
  en: `The row has ${actual} columns where the header has ${expected}. A value with a separator or line break in it needs quotes.`,
  it: `La riga ha ${actual} colonne, l’intestazione ${expected}. Un valore con un separatore o un a capo va tra virgolette.`,
});

/** Where a separator ends every row, its absence shows that the last value is incomplete. */
function isShorterThanOthers(row: SheetRow, sampleRows: SheetRow[]): boolean {
  const others = sampleRows.filter(({ number }) => number !== row.number);
  return others.length > 0 && others.every(({ cells }) => cells.length > row.cells.length && isBlank(cells.at(-1)));
}

/** An unquoted `4,20` in each row of a comma-separated file makes all rows longer than the header alike. */
function hasSplitDecimals({ delimiter, sampleRows }: Sheet, index: number): boolean {
  if (delimiter !== ',' || sampleRows.some(({ cells }) => /[.,]/.test(String(cells[index])))) return false;
  const splitRows = sampleRows.filter(({ cells }) => /^-?\d+,\d+$/.test(cells.slice(index, index + 2).join()));
  return splitRows.length * 2 > sampleRows.length;
}

/** Some ERPs end the header, or every row, or both, with a separator, or leave the last column unnamed. */
function getRowShape(
  sheet: Sheet,
  { money }: ColumnIndexes,
): { minimum: number; maximum: number; hasUnnamedData: boolean } {
  const { headers, sampleRows } = sheet;
  const minimum = headers.findLastIndex(Boolean) + 1;
  if (money.some((index) => hasSplitDecimals(sheet, index))) {
    return { minimum, maximum: headers.length, hasUnnamedData: false };
  }

  const longerRows = sampleRows.filter(({ cells }) => cells.length === headers.length + 1 && isBlank(cells.at(-1)));
  const hasTrailingSeparator = longerRows.length > 0 && longerRows.length >= sampleRows.length * 0.9;
  const hasUnnamedData = sampleRows.filter(({ cells }) => !isBlank(cells[minimum])).length * 2 > sampleRows.length;
  return { minimum, maximum: headers.length + (hasTrailingSeparator ? 1 : 0), hasUnnamedData };
}

/** Streams the rows that hold data: no titles, repeated headers, empty rows or totals. */
export async function* readDataRows(sheet: Sheet, columnIndexes: ColumnIndexes): AsyncGenerator<FeedRow[]> {
  const { file, headerRow, delimiter } = sheet;
  const { minimum, maximum, hasUnnamedData } = getRowShape(sheet, columnIndexes);
  const headerCells = headerRow.cells.map(trimCell);

  function isDataRow({ number, cells, badLineCount = 0 }: SheetRow): boolean {
    // A header or totals row with a misplaced quote may contain data rows too.
    if (badLineCount > 1) return number >= headerRow.number;
    const isHeader = headerCells.every((header, index) => trimCell(cells[index]) === header);
    return number > headerRow.number && !isHeader && !cells.every(isBlank) && !isTotalsRow(cells, columnIndexes);
  }

  function checkAlignment(row: SheetRow): FeedRow {
    const { number, cells, badLineCount } = row;
    if (badLineCount) return { number, cells: [], badLineCount, defect: describeBadQuotes(number, badLineCount) };
    if (row.isUnterminated && (cells.length < minimum || isShorterThanOthers(row, sheet.sampleRows))) {
      throw new BrokenFileError(file.name, truncatedMessage, { row: number });
    }
    const overflows = cells.length > minimum && !hasUnnamedData && !isBlank(cells[minimum]);
    if (cells.length >= minimum && cells.length <= maximum && !overflows) return row;
    return { number, cells: cells.slice(0, 1), defect: describeCellCount(cells.length, minimum) };
  }

  for await (const chunk of sheet.readRows()) {
    const rows = chunk.filter(isDataRow);
    yield delimiter ? rows.map(checkAlignment) : rows;
  }
}
