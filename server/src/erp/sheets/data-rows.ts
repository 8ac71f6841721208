import type { Cell } from '../cells/cell';
import { trimCell } from '../cells/cell-readers';
import type { FeedRow } from '../import/connector';
import { BrokenFileError } from '../import/problems';
import type { Sheet } from './open-sheet';
import { isBlank, type SheetRow } from './sheet-row';

const TOTAL_LABEL = /^\s*(grand |sub-?)?(total[eis]?|tot\.|sum|somma)( generale| complessivo)?\s*:?\s*$/i;

const isTotalLabel = (cell: Cell | undefined) => typeof cell === 'string' && TOTAL_LABEL.test(cell);

const badQuotesMessage = {
  en: 'A quote is misplaced. Inside a quoted text, a quote must be written twice.',
  it: 'Ci sono virgolette fuori posto. In un testo tra virgolette vanno scritte due volte.',
};

const describeCellCount = (actual: number, expected: number) => ({
  en: `The row has ${actual} columns where the header has ${expected}. A text with a separator or line break in it needs quotes.`,
  it: `La riga ha ${actual} colonne, l’intestazione ${expected}. Un testo con un separatore o un a capo va tra virgolette.`,
});

/** Some ERPs end the header, or every row, or both, with a separator. */
function getAllowedCellCounts({ headers, sampleRows }: Sheet): { minimum: number; maximum: number } {
  const longerRows = sampleRows.filter(({ cells }) => cells.length === headers.length + 1 && isBlank(cells.at(-1)));
  const hasTrailingSeparator = longerRows.length > 0 && longerRows.length >= sampleRows.length * 0.9;
  const minimum = headers.findLastIndex(Boolean) + 1;
  return { minimum, maximum: headers.length + (hasTrailingSeparator ? 1 : 0) };
}

/**
 * Streams the rows that hold data: no titles, repeated headers, empty rows or totals. `identifyingIndexes` are the
 * columns that name a row, so that an item which happens to be called "Total" is not taken for a totals row. If there
 * are `contentIndexes`, a row with nothing in those columns counts as empty.
 */
export async function* readDataRows(
  sheet: Sheet,
  identifyingIndexes: number[],
  contentIndexes: number[],
): AsyncGenerator<FeedRow[]> {
  const { file, headerRow, isDelimited } = sheet;
  const { minimum, maximum } = getAllowedCellCounts(sheet);
  const hasUnnamedData =
    sheet.sampleRows.filter(({ cells }) => !isBlank(cells[minimum])).length * 2 > sheet.sampleRows.length;

  function isDataRow({ number, cells }: SheetRow): boolean {
    if (number <= headerRow.number || headerRow.cells.every((header, index) => cells[index] === header)) return false;
    if (identifyingIndexes.some((index) => !isBlank(cells[index]) && !isTotalLabel(cells[index]))) return true;
    return !cells.every(isBlank) && !cells.some(isTotalLabel);
  }

  function checkAlignment(row: SheetRow): FeedRow {
    const { number, cells } = row;
    if (row.hasBadQuotes) return { number, cells: [], defect: badQuotesMessage };
    const overflows = cells.length > minimum && !hasUnnamedData && !isBlank(cells[minimum]);
    if (cells.length >= minimum && cells.length <= maximum && !overflows) return row;
    if (row.isUnterminated && cells.length < minimum) {
      const message = {
        en: 'The file is cut off in the middle of this row.',
        it: 'Il file è troncato a metà di questa riga.',
      };
      throw new BrokenFileError(file.name, message, { row: number });
    }
    return { number, cells: cells.slice(0, 1), defect: describeCellCount(cells.length, minimum) };
  }

  const hasContent = ({ cells, defect }: FeedRow) =>
    defect ?? contentIndexes.some((index) => trimCell(cells[index]) !== '');

  for await (const chunk of sheet.readRows()) {
    const rows = chunk.filter(isDataRow);
    const checkedRows: FeedRow[] = isDelimited ? rows.map(checkAlignment) : rows;
    yield contentIndexes.length > 0 ? checkedRows.filter(hasContent) : checkedRows;
  }
}
