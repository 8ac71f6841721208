import { isDecimalKind } from '@aco/domain/decimal';
import type { FieldKind } from '@aco/domain/records/fields';
import { LRUCache } from 'lru-cache';
import { dateOrders, decimalMarks, type CellFormat } from '../cells/cell';
import { numberUnits, trimCell } from '../cells/cell-readers';
import { parseDay } from '../cells/parse-day';
import { parseNumber } from '../cells/parse-number';
import type { FeedPart } from '../import/connector';
import { feeds } from '../import/feeds';

/** A few mistyped dates are reported, and do not make the rest of their column ambiguous. */
const MIN_DATE_ORDER_SHARE = 0.9;

/** Returns the format of a text that is valid in exactly one, or else an empty string. */
function findOnlyFormat(text: string, kind: FieldKind): string {
  const readings = isDecimalKind(kind) ? parseNumber(text, numberUnits[kind]) : parseDay(text, 'UTC');
  const [format = '', ...others] = Object.entries(readings).flatMap(([name, value]) => (value === null ? [] : name));
  return others.length === 0 ? format : '';
}

/** Returns the one of `formats` that has at least `minShare` of their `cellCounts`. */
function chooseFormat<Format extends string>(
  formats: readonly Format[],
  cellCounts: Map<string, number>,
  minShare: number,
): Format | undefined {
  const totalCount = formats.reduce((total, format) => total + (cellCounts.get(format) ?? 0), 0);
  return formats.find((format) => totalCount > 0 && (cellCounts.get(format) ?? 0) >= totalCount * minShare);
}

/** Scans whole columns for their formats. Where a column shows neither format, or both, `declared` decides. */
export async function resolveFormats(
  { feed, columns, chunks }: Pick<FeedPart, 'feed' | 'columns' | 'chunks'>,
  declared: CellFormat,
): Promise<Record<string, CellFormat>> {
  const scans = feeds[feed].columns
    .filter(({ field }) => field.kind === 'day' || isDecimalKind(field.kind))
    .map(({ name, field: { kind } }) => {
      const source = columns[name];
      const index = source && 'index' in source ? source.index : -1;
      const cache = new LRUCache<string, string>({ max: 4096, memoMethod: (text) => findOnlyFormat(text, kind) });
      return { name, kind, index, cache, cellCounts: new Map<string, number>() };
    });

  for await (const rows of chunks) {
    for (const { kind, index, cache, cellCounts } of scans.filter((scan) => scan.index >= 0)) {
      for (const { cells } of rows) {
        const cell = trimCell(cells[index]);
        if (typeof cell !== 'string' || cell === '') continue;
        // Numbers of the same shape have the same format, and a column has few shapes and few distinct days.
        const shape = kind === 'day' ? cell : cell.replace(/[2-9]/g, '1');
        const format = cache.get(shape) ?? cache.memo(shape);
        if (format) cellCounts.set(format, (cellCounts.get(format) ?? 0) + 1);
      }
    }
  }
  return Object.fromEntries(
    scans.map(({ name, cellCounts }) => [
      name,
      {
        decimalMark: chooseFormat(decimalMarks, cellCounts, 1) ?? declared.decimalMark,
        dateOrder: chooseFormat(dateOrders, cellCounts, MIN_DATE_ORDER_SHARE) ?? declared.dateOrder,
      },
    ]),
  );
}
