import type { Cell } from '../cells/cell';
import { trimCell } from '../cells/cell-readers';
import type { BatchFile, ColumnSource, FeedPart } from '../import/connector';
import { feeds, type SheetFeedName } from '../import/feeds';
import { BrokenFileError, quoteValue } from '../import/problems';
import { groupColumnIndexes } from './column-indexes';
import { readDataRows } from './data-rows';
import {
  findNamedFeed,
  getMappingKey,
  getSheetSource,
  isPartialFileName,
  type MappingTarget,
  type SheetMapping,
} from './mapping';
import { openSheet, type Sheet } from './open-sheet';
import { resolveFormats } from './resolve-formats';
import { foldName } from './sheet-row';

const findHeaderIndex = (sheet: Sheet, header: string) =>
  sheet.headers.findIndex((each) => each !== '' && foldName(each) === foldName(header));

function createMissingColumnError({ file, headerRow }: Sheet, column: string): BrokenFileError {
  const message = {
    en: `The required column ${quoteValue(column)} is missing.`,
    it: `Manca la colonna obbligatoria ${quoteValue(column)}.`,
  };
  return new BrokenFileError(file.name, message, { row: headerRow.number, column });
}

/** A file that is named after its feed has the feed's column names as headers. */
function createStandardTarget(sheet: Sheet, feed: SheetFeedName): MappingTarget {
  const columns = feeds[feed].columns.filter(({ name, required }) => required || findHeaderIndex(sheet, name) >= 0);
  const repeated = columns.find(
    ({ name }) => sheet.headerRow.cells.filter((cell) => foldName(cell) === foldName(name)).length > 1,
  );
  if (repeated) {
    const message = { en: 'The header has this column twice.', it: 'L’intestazione ha questa colonna due volte.' };
    throw new BrokenFileError(sheet.file.name, message, { row: sheet.headerRow.number, column: repeated.name });
  }
  return { feed, columns: Object.fromEntries(columns.map(({ name }) => [name, { header: name }])) };
}

const listHeaders = (target: MappingTarget) =>
  Object.values(target.columns).flatMap((column) => ('header' in column ? column.header : []));

/**
 * In a sheet that fills several feeds, these are the columns that only `target` reads. An item with nothing in its
 * third price column has no row in that price list, which is no error.
 */
function listExclusiveIndexes(sheet: Sheet, { targets }: SheetMapping, target: MappingTarget): number[] {
  if (targets.length === 1 || 'code' in target.columns) return [];
  const sharedHeaders = targets.filter((other) => other !== target && !('code' in other.columns)).flatMap(listHeaders);
  const { item_code, customer_code, ...ownColumns } = target.columns;
  return listHeaders({ ...target, columns: ownColumns })
    .filter((header) => !sharedHeaders.includes(header))
    .map((header) => findHeaderIndex(sheet, header));
}

const ZERO_DISCOUNT = /^0+([.,]0+)? ?%?$/;

/** A customer's discount of 0 counts as empty, since a stored 0 would override the discount of the customer's class. */
function createRowFilter(sheet: Sheet, mapping: SheetMapping, target: MappingTarget): FeedPart['rowFilter'] {
  const indexes = listExclusiveIndexes(sheet, mapping, target);
  if (indexes.length === 0) return undefined;
  const isZeroEmpty = target.feed === 'discounts' && mapping.targets.some(({ feed }) => feed === 'customers');
  const isEmpty = (cell: Cell) => cell === '' || (isZeroEmpty && ZERO_DISCOUNT.test(String(cell)));
  return ({ cells, defect }) => defect !== undefined || indexes.some((index) => !isEmpty(trimCell(cells[index])));
}

function createSheetPart(sheet: Sheet, mapping: SheetMapping, target: MappingTarget): FeedPart {
  const { feed } = target;
  const columns: Record<string, ColumnSource> = {};
  for (const { name } of feeds[feed].columns) {
    const mapped = target.columns[name];
    if (!mapped) continue;
    if ('value' in mapped) {
      columns[name] = mapped;
      continue;
    }
    // Even an optional column: reading on without it would erase what it supplied before.
    const index = findHeaderIndex(sheet, mapped.header);
    if (index < 0) throw createMissingColumnError(sheet, mapped.header);
    columns[name] = { ...mapped, index };
  }
  if (feed === 'sales_lines' && mapping.partial && !columns.doc_no) throw createMissingColumnError(sheet, 'doc_no');

  const columnIndexes = groupColumnIndexes({ feed, columns });
  const readRows = () => readDataRows(sheet, columnIndexes);
  return {
    kind: 'rows',
    feed,
    source: getSheetSource(getMappingKey(sheet.file.name)),
    mode: mapping.partial ? 'partial' : 'full',
    file: sheet.file.name,
    columns,
    chunks: readRows(),
    rowFilter: createRowFilter(sheet, mapping, target),
    resolveFormats: () => resolveFormats({ feed, columns, chunks: readRows() }, mapping),
    isWholeFile: true,
  };
}

/**
 * Returns one part for each feed that the file fills, or none if it has no mapping and is not named after a feed.
 * No rows are read until a part's `chunks` are.
 */
export async function openSheetParts(
  file: BatchFile,
  mapping: SheetMapping | undefined,
  defaults: Omit<SheetMapping, 'targets'> = {},
): Promise<FeedPart[]> {
  const settings = {
    ...defaults,
    ...mapping,
    partial: defaults.partial || mapping?.partial || isPartialFileName(file.name),
  };
  if (mapping) {
    const headers = mapping.targets.flatMap(listHeaders);
    const sheet = await openSheet(file, settings, { known: headers, required: headers });
    return mapping.targets.map((target) => createSheetPart(sheet, { ...mapping, ...settings }, target));
  }
  const feed = findNamedFeed(file.name);
  if (!feed) return [];
  const { columns } = feeds[feed];
  const sheet = await openSheet(file, settings, {
    known: columns.map(({ name }) => name),
    required: columns.filter(({ required }) => required).map(({ name }) => name),
  });
  const target = createStandardTarget(sheet, feed);
  return [createSheetPart(sheet, { ...settings, targets: [target] }, target)];
}
