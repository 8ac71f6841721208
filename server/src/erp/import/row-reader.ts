import type { CellFormat } from '../cells/cell';
import { cellMessages } from '../cells/cell-messages';
import { createCellReader, trimCell } from '../cells/cell-readers';
import type { FeedPart, FeedRow } from './connector';
import { feeds } from './feeds';
import { rowRules, type RowProblem, type RowValues } from './row-rules';

interface ParsedRow {
  values: RowValues;
  problems: RowProblem[];
  /** Some cell could not be read for lack of a format. */
  isAmbiguous: boolean;
}

type RowReader = (row: FeedRow, formats: Record<string, CellFormat> | undefined) => ParsedRow;

export function createRowReader(part: FeedPart, timeZone: string): RowReader {
  const { columns } = feeds[part.feed];
  const isDeletion = part.mode === 'delete';
  const applyRule = isDeletion ? undefined : rowRules[part.feed];
  const defaults: RowValues = Object.fromEntries(
    columns.map((column) => [column.name, isDeletion && column.required ? null : column.defaultValue]),
  );
  const readers = columns
    .filter((column) => column.name in part.columns || (column.required && !isDeletion))
    .map((column) => {
      const source = part.columns[column.name] ?? { value: '' };
      return {
        name: column.name,
        required: column.required,
        index: 'index' in source ? source.index : -1,
        fixedValue: 'value' in source ? source.value : undefined,
        negate: 'index' in source && source.negate === true && column.field.kind === 'flag',
        readCell: createCellReader(column, timeZone),
      };
    });

  return ({ cells, defect }, formats) => {
    const parsed: ParsedRow = { values: { ...defaults }, problems: [], isAmbiguous: false };
    const { values, problems } = parsed;
    for (const { name, required, index, fixedValue, negate, readCell } of readers) {
      const cell = trimCell(fixedValue ?? cells[index]);
      if (cell === '') {
        if (required) problems.push({ column: name, message: cellMessages.required });
        if (required || (defect && index >= cells.length)) values[name] = null;
        continue;
      }
      const result = readCell(cell, formats?.[name]);
      if (typeof result === 'string') {
        values[name] = negate ? (result === 'yes' ? 'no' : 'yes') : result;
      } else {
        values[name] = null;
        problems.push({ column: name, message: { en: result.en, it: result.it } });
        if (result.isAmbiguous) parsed.isAmbiguous = true;
      }
    }
    if (defect) return { values, problems: [{ column: null, message: defect }], isAmbiguous: false };
    const ruleProblem = problems.length === 0 && applyRule?.(values, part.mode);
    if (ruleProblem) problems.push(ruleProblem);
    return parsed;
  };
}
