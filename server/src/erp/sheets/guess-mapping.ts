import { createCellReader, trimCell } from '../cells/cell-readers';
import type { BatchFile } from '../import/connector';
import { feeds, sheetFeedNames, type FeedColumn, type SheetFeedName } from '../import/feeds';
import { listAntonyms, listSynonyms } from './header-synonyms';
import { findNamedFeed, getMappingKey, type MappedColumn, type MappingTarget, type SheetFormat } from './mapping';
import { openSheet, type Sheet } from './open-sheet';
import { foldName } from './sheet-row';

const DEFAULT_WAREHOUSE_CODE = 'MAIN';

const REFERENCE_COLUMNS: Partial<Record<SheetFeedName, string>> = { items: 'item_code', customers: 'customer_code' };

/** Feeds that these columns identify, besides their required ones. The most specific comes first. */
const SIGNATURES: [SheetFeedName, ...string[]][] = [
  ['commissions'],
  ['receivables'],
  ['sales_lines', 'item_code'],
  ['documents'],
  ['sales_lines'],
  ['customer_prices'],
  ['price_list_rows'],
  ['stock', 'on_hand'],
  ['item_specs'],
  ['ship_tos'],
];

/** The other feeds look alike, so the file's name counts too. */
const FILE_NAME_HINTS: [SheetFeedName, RegExp][] = [
  ['items', /item|artic|prod|catalog/],
  ['customers', /custom|client|resell|societe|partner|anagrafic/],
  ['agents', /agent|salesp|employee|venditor/],
  ['stock', /stock|giacenz|scorte|inventor/],
  ['price_list_rows', /price|listin|prezz/],
  ['discounts', /discount|scont/],
  ['contacts', /conta[ct]t|referent/],
  ['warehouses', /warehouses|magazzini/],
];

/** Opens a file whose feed is not known yet. */
export function openUnmappedSheet(file: BatchFile, format: SheetFormat): Promise<Sheet> {
  const knownNames = sheetFeedNames.flatMap((feed) =>
    feeds[feed].columns.flatMap(({ name }) => listSynonyms(feed, name)),
  );
  return openSheet(file, format, { known: knownNames, required: [] });
}

/** The non-empty sample cells under `header`. */
export function listSampleValues(sheet: Sheet, header: string): string[] {
  const index = sheet.headers.indexOf(header);
  return sheet.sampleRows.map((row) => String(trimCell(row.cells[index]))).filter(Boolean);
}

/** Rates how well the samples under `header` suit `column`, from 0 (not at all) to 4. */
function rateSamples(sheet: Sheet, header: string, column: FeedColumn): number {
  const values = listSampleValues(sheet, header);
  const readCell = createCellReader(column, 'UTC');
  const readable = values
    .map((value) => readCell(value, undefined))
    .filter((result) => typeof result === 'string' || result.isAmbiguous);
  if (readable.length < values.length / 2) return 0;
  if (values.length === 0) return column.required && sheet.sampleRows.length > 0 ? 0 : 1;
  if (!column.required || values.length < sheet.sampleRows.length * 0.95) return 2;
  return column.name === 'code' && new Set(values).size >= values.length * 0.95 ? 4 : 3;
}

function matchHeaders(sheet: Sheet, feed: SheetFeedName): Record<string, MappedColumn> {
  const unusedHeaders = new Map(sheet.headers.map((header) => [foldName(header), header]));
  const columns: Record<string, MappedColumn> = {};
  for (const column of feeds[feed].columns) {
    const antonyms = listAntonyms(column.name);
    const [best] = [...listSynonyms(feed, column.name), ...antonyms]
      .flatMap((name) => unusedHeaders.get(name) ?? [])
      .map((header) => ({ header, rating: rateSamples(sheet, header, column) }))
      .sort((a, b) => b.rating - a.rating);
    if (!best?.rating) continue;
    const { header } = best;
    columns[column.name] = antonyms.includes(foldName(header)) ? { header, negate: true } : { header };
    unusedHeaders.delete(foldName(header));
  }
  return columns;
}

/**
 * Guesses the columns of `feed`, with a fixed warehouse or price list if the file names none. If the file's `main`
 * target is items or customers, its code is this feed's item or customer.
 */
export function guessTarget(sheet: Sheet, feed: SheetFeedName, main?: MappingTarget): MappingTarget {
  const columns = matchHeaders(sheet, feed);
  const reference = feeds[feed].columns.find(({ name }) => name === (main && REFERENCE_COLUMNS[main.feed]));
  if (reference && main?.columns.code) columns[reference.name] = main.columns.code;
  if (feed === 'stock') columns.warehouse_code ??= { value: DEFAULT_WAREHOUSE_CODE };
  if (feed === 'price_list_rows') columns.price_list ??= { value: getMappingKey(sheet.file.name) };
  return { feed, columns };
}

function guessMainFeed(sheet: Sheet): SheetFeedName {
  const listRequired = (feed: SheetFeedName) =>
    feeds[feed].columns.filter(({ required }) => required).map(({ name }) => name);
  const [signedFeed] =
    SIGNATURES.find(([feed, ...extraColumns]) => {
      const columns = matchHeaders(sheet, feed);
      return [...listRequired(feed), ...extraColumns].every((name) => name in columns);
    }) ?? [];
  const [best] = FILE_NAME_HINTS.map(([feed, hint]) => {
    const { columns } = guessTarget(sheet, feed);
    const headerCount = Object.values(columns).filter((column) => 'header' in column).length;
    const isComplete = headerCount > 1 && listRequired(feed).every((name) => name in columns);
    return { feed, score: headerCount + (isComplete ? 5 : 0) + (hint.test(getMappingKey(sheet.file.name)) ? 3 : 0) };
  }).sort((a, b) => b.score - a.score);
  return findNamedFeed(sheet.file.name) ?? signedFeed ?? best?.feed ?? 'items';
}

/** Guesses which feeds a file fills: an item sheet may also hold stock and price columns, a customer sheet a contact. */
export function guessTargets(sheet: Sheet): MappingTarget[] {
  const main = guessTarget(sheet, guessMainFeed(sheet));
  const { code } = main.columns;
  const targets = [main];
  if (main.feed === 'customers' && code) {
    const { name, role } = matchHeaders(sheet, 'contacts');
    const hasContact = name && 'header' in name && foldName(name.header) !== 'name';
    if (hasContact) targets.push({ feed: 'contacts', columns: { customer_code: code, name, ...(role && { role }) } });
  }
  if (main.feed === 'items' && code) {
    const stock = guessTarget(sheet, 'stock', main);
    if (stock.columns.on_hand) targets.push(stock);
    for (const header of sheet.headers) {
      const isPriceColumn = /^(listino|prezzo|pricelist|netprice|price)\d$/.test(foldName(header));
      if (!isPriceColumn || listSampleValues(sheet, header).length === 0) continue;
      targets.push({
        feed: 'price_list_rows',
        columns: { price_list: { value: header }, item_code: code, price: { header } },
      });
    }
  }
  return targets;
}
