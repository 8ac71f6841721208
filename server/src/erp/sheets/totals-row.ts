import type { Cell } from '../cells/cell';
import type { ColumnIndexes } from './column-indexes';
import { isBlank } from './sheet-row';

const TOTAL_LABEL = /^\s*(grand |sub-?)?(total[eis]?|tot\.|sum|somma)( generale| complessivo)?\s*:?\s*$/i;
const ROW_COUNT = /^\s*\d+( (items|customers|rows|records|articoli|clienti|righe))?\s*$/i;

const isTotalLabel = (cell: Cell | undefined) => typeof cell === 'string' && TOTAL_LABEL.test(cell);

const areBlankAt = (cells: Cell[], indexes: number[]) => indexes.every((index) => isBlank(cells[index]));

const isDataCell = (cell: Cell | undefined, isNameColumn: boolean) =>
  !isBlank(cell) && !isTotalLabel(cell) && !(isNameColumn && ROW_COUNT.test(String(cell)));

/** Distinguishes a row of sums, labelled or not, from a data row such as an item that is called "Total". */
export function isTotalsRow(cells: Cell[], { requiredText, optionalText, name }: ColumnIndexes): boolean {
  if (requiredText.some((index) => isDataCell(cells[index], name.includes(index)))) return false;

  // A totals row has one label: the customer TOTAL, named "Total", has two.
  if (requiredText.length > 0 && requiredText.every((index) => isTotalLabel(cells[index]))) {
    return requiredText.length === 1 && areBlankAt(cells, optionalText);
  }
  if (cells.some(isTotalLabel)) return true;
  // With one required text column, an unlabelled sum looks like a row without its code, which must be reported.
  return requiredText.length > 1 && areBlankAt(cells, requiredText) && areBlankAt(cells, optionalText);
}
