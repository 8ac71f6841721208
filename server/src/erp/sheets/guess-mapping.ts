import { createCellReader, trimCell } from '../cells/cell-readers';
import type { BatchFile } from '../import/connector';
import { feeds, sheetFeedNames, type FeedColumn, type SheetFeedName } from '../import/feeds';
import { listAntonyms, listSynonyms } from './header-synonyms';
import { findNamedFeed, getMappingKey, type MappedColumn, type MappingTarget, type SheetFormat } from './mapping';
import { openSheet, type Sheet } from './open-sheet';
import { foldName } from './sheet-row';

const DEFAULT_WAREHOUSE_CODE = 'MAIN';

/** The column by which other feeds refer to a feed's `code`. */
const REFERENCE_COLUMNS: Partial<Record<SheetFeedName, string>> = {
  items: 'item_code',
  customers: 'customer_code',
  agents: 'agent_code',
  warehouses: 'warehouse_code',
  price_lists: 'price_list',
};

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

/** The `code` of items and every `item_code` are of one kind. Undefined for a column that holds no code. */
function getCodeKind(feed: SheetFeedName, columnName: string): string | undefined {
  if (columnName === 'code') return REFERENCE_COLUMNS[feed] ?? feed;
  return Object.values(REFERENCE_COLUMNS).find((name) => name === columnName);
}

/** The headers that `main` reads as a code of another kind than `codeKind`. */
function listOtherCodeHeaders(main: MappingTarget, codeKind: string | undefined): string[] {
  return Object.entries(main.columns).flatMap(([name, column]) => {
    const mainKind = getCodeKind(main.feed, name);
    return mainKind && mainKind !== codeKind && 'header' in column ? column.header : [];
  });
}

function matchHeaders(
  sheet: Sheet,
  feed: SheetFeedName,
  { main, feedColumns = feeds[feed].columns }: { main?: MappingTarget; feedColumns?: FeedColumn[] } = {},
): Record<string, MappedColumn> {
  const unusedHeaders = new Map(sheet.headers.map((header) => [foldName(header), header]));
  const columns: Record<string, MappedColumn> = {};
  for (const column of feedColumns) {
    const antonyms = listAntonyms(column.name);
    const excludedHeaders = main ? listOtherCodeHeaders(main, getCodeKind(feed, column.name)) : [];
    const [best] = [...listSynonyms(feed, column.name), ...antonyms]
      .flatMap((name) => unusedHeaders.get(name) ?? [])
      .filter((header) => !excludedHeaders.includes(header))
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
 * In a customer sheet, a category or class describes the customer, so only the discount is mapped. It is rated as
 * optional, because no sampled customer may have one.
 */
function guessCustomerDiscount(sheet: Sheet, customerCode: MappedColumn): MappingTarget {
  const optionalColumns = feeds.discounts.columns.map((column) => ({ ...column, required: false }));
  const { discount } = matchHeaders(sheet, 'discounts', { feedColumns: optionalColumns });
  return { feed: 'discounts', columns: { customer_code: customerCode, ...(discount && { discount }) } };
}

/**
 * Guesses the columns of `feed`, with a fixed warehouse or price list if the file names none. The code of the file's
 * `main` target fills the column that refers to it.
 */
export function guessTarget(sheet: Sheet, feed: SheetFeedName, main?: MappingTarget): MappingTarget {
  if (feed === 'discounts' && main?.feed === 'customers' && main.columns.code) {
    return guessCustomerDiscount(sheet, main.columns.code);
  }
  const columns = matchHeaders(sheet, feed, { main });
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

/** Guesses which feeds a file fills: an item sheet may also hold stock and prices, a customer sheet a contact and a discount. */
export function guessTargets(sheet: Sheet): MappingTarget[] {
  const main = guessTarget(sheet, guessMainFeed(sheet));
  const { code } = main.columns;
  const targets = [main];
  if (main.feed === 'customers' && code) {
    const { name, role } = matchHeaders(sheet, 'contacts');
    const hasContact = name && 'header' in name && foldName(name.header) !== 'name';
    if (hasContact) targets.push({ feed: 'contacts', columns: { customer_code: code, name, ...(role && { role }) } });
    const discounts = guessTarget(sheet, 'discounts', main);
    if (discounts.columns.discount) targets.push(discounts);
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
