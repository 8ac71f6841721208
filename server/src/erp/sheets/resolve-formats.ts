import { isDecimalKind } from '@aco/domain/decimal';
import type { CellFormat, DateOrder, DecimalMark, Readings } from '../cells/cell';
import { numberUnits, trimCell } from '../cells/cell-readers';
import { parseDay } from '../cells/parse-day';
import { parseNumber } from '../cells/parse-number';
import type { FeedPart } from '../import/connector';
import { feeds } from '../import/feeds';

/** A cell that is valid in only one format is evidence for that format. */
function collectEvidence<Format extends string>(evidence: Set<Format>, readings: Readings<Format>): void {
  const [format, ...others] = (Object.keys(readings) as Format[]).filter((each) => readings[each] !== null);
  if (format && others.length === 0) evidence.add(format);
}

const chooseFormat = <Format>(evidence: Set<Format>, declared?: Format) =>
  evidence.size === 1 ? [...evidence][0] : declared;

/** Reads whole columns to settle their formats. Where a column shows neither format, or both, `declared` decides. */
export async function resolveFormats(
  { feed, columns, chunks }: Pick<FeedPart, 'feed' | 'columns' | 'chunks'>,
  declared: CellFormat,
): Promise<Record<string, CellFormat>> {
  const surveys = feeds[feed].columns
    .filter(({ field }) => field.kind === 'day' || isDecimalKind(field.kind))
    .map(({ name, field }) => {
      const source = columns[name];
      const index = source && 'index' in source ? source.index : -1;
      return {
        name,
        kind: field.kind,
        index,
        marks: new Set<DecimalMark>(),
        orders: new Set<DateOrder>(),
        seen: new Set<string>(),
      };
    });

  for await (const rows of chunks) {
    for (const { kind, index, marks, orders, seen } of surveys.filter((survey) => survey.index >= 0)) {
      for (const { cells } of rows) {
        const cell = trimCell(cells[index]);
        if (typeof cell !== 'string' || cell === '') continue;
        // Numbers of the same shape give the same evidence, and a column has few shapes and few distinct days.
        const shape = kind === 'day' ? cell : cell.replace(/[2-9]/g, '1');
        if (seen.has(shape)) continue;
        if (seen.size < 10_000 && shape.length < 30) seen.add(shape);
        if (isDecimalKind(kind)) collectEvidence(marks, parseNumber(cell, numberUnits[kind]));
        else collectEvidence(orders, parseDay(cell, 'UTC'));
      }
    }
  }
  return Object.fromEntries(
    surveys.map(({ name, marks, orders }) => [
      name,
      { decimalMark: chooseFormat(marks, declared.decimalMark), dateOrder: chooseFormat(orders, declared.dateOrder) },
    ]),
  );
}
