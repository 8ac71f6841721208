import { cellMessages } from '../cells/cell-messages';
import type { WriteMode } from './connector';
import { feeds, type FeedName } from './feeds';
import type { Message } from './problems';

/** A row by feed column, in stored form. A cell that could not be read is null. */
export type RowValues = Record<string, string | null>;

export interface RowProblem {
  column: string | null;
  message: Message;
}

/** Checks, and normalizes in place, what concerns several columns of a row. */
type RowRule = (row: RowValues, mode: WriteMode) => RowProblem | void;

const removeSign = (decimal: string | null | undefined) => (decimal ?? '0').replace('-', '');

const checkValidity: RowRule = (row) => {
  if (!row.valid_from || !row.valid_to || row.valid_from <= row.valid_to) return;
  const message = { en: 'The validity ends before it starts.', it: 'La validità finisce prima di iniziare.' };
  return { column: 'valid_to', message };
};

/** ERPs write 0, 0 for an address that they have not located. */
const normalizePosition: RowRule = (row) => {
  if (row.lat === null || row.lng === null || (Number(row.lat) === 0 && Number(row.lng) === 0))
    row.lat = row.lng = null;
};

const defaultNameToCode: RowRule = (row) => {
  row.name ||= row.code ?? '';
};

export const rowRules: Partial<Record<FeedName, RowRule>> = {
  customers: normalizePosition,
  ship_tos: normalizePosition,
  price_lists: defaultNameToCode,
  warehouses: defaultNameToCode,
  price_list_rows: checkValidity,
  customer_prices: checkValidity,
  items(row) {
    for (const column of ['min_qty', 'qty_multiple', 'pack_qty']) if (Number(row[column]) === 0) row[column] = null;
  },
  discounts(row, mode) {
    if (Boolean(row.customer_code) === Boolean(row.discount_class)) {
      const en = 'Give either a customer_code or a discount_class.';
      return { column: 'customer_code', message: { en, it: 'Indica il cliente oppure la classe di sconto.' } };
    }
    if (row.item_code && row.category) {
      const en = 'Give an item_code or a category, not both.';
      return { column: 'category', message: { en, it: 'Indica l’articolo o la categoria, non entrambi.' } };
    }
    return checkValidity(row, mode);
  },
  receivables(row) {
    row.paid = (row.amount?.startsWith('-') ? '-' : '') + removeSign(row.paid);
  },
  documents(row) {
    if (row.type === 'credit_note') row.total = `-${removeSign(row.total)}`;
  },
  sales_lines(row, mode) {
    if (mode === 'full' || row.doc_no) return;
    const en = 'Partial sales lines need a doc_no, so that no sale is counted twice.';
    const it = 'Le righe di vendita parziali richiedono il numero del documento, per non contare nulla due volte.';
    return { column: 'doc_no', message: { en, it } };
  },
  customer_replies(row) {
    if (row.status === 'accepted' && !row.erp_code) return { column: 'erp_code', message: cellMessages.required };
  },
};

/**
 * The columns by which a bad row finds what was stored for it. The less of its key is readable, the more stored rows
 * match and stay; with no column, all do.
 */
export function getMatchColumns(feed: FeedName, row: RowValues): string[] {
  const isReadable = (column: string) => typeof row[column === 'year' ? 'date' : column] === 'string';
  if (feed === 'sales_lines') return (row.doc_no ? ['doc_no', 'year'] : ['date']).filter(isReadable);
  const columns = feeds[feed].key.filter(isReadable);
  return columns.length === 0 && row.name ? ['name'] : columns;
}
