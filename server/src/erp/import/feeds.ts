import { recordType, type RecordName } from '@aco/domain/records/all';
import * as f from '@aco/domain/records/fields';

export interface FeedColumn {
  name: string;
  field: f.Field;
  required: boolean;
  /** What an empty cell or a missing column is stored as. */
  defaultValue: string | null;
}

interface Feed {
  /** Null for replies, which are applied instead of stored. */
  record: RecordName | null;
  columns: FeedColumn[];
  /** Rows that share these values are the same row. `year` is that of `date`. Empty if rows may repeat. */
  key: string[];
  /** Set for history, where a file replaces only the days that it has rows for. */
  dayColumn?: string;
  /** The column that the price rule for held batches watches. */
  priceColumn?: string;
}

/** `columnList` is space-separated. `name*` is required, and `name=value` has a default. */
function parseColumns(fields: f.Fields, columnList: string): FeedColumn[] {
  return columnList.split(' ').map((declaration) => {
    const [name = '', declaredDefault] = declaration.replace('*', '').split('=');
    const field = Object.entries(fields).find(([fieldName]) => f.snakeCase(fieldName) === name)?.[1];
    if (!field) throw new Error(`Feed column ${name} has no field in its record`);
    const defaultValue = declaredDefault ?? (field.nullable ? null : '');
    return { name, field, required: declaration.endsWith('*'), defaultValue };
  });
}

function defineFeed(record: RecordName, columnList: string, overrides: Partial<Feed> = {}): Feed {
  const { fields, key } = recordType(record);
  return { record, columns: parseColumns(fields, columnList), key: key.map(f.snakeCase), ...overrides };
}

function defineReplyFeed(idColumn: string, codeColumn: string): Feed {
  const fields = { [idColumn]: f.id, status: f.code, [codeColumn]: f.code, reason: f.note };
  return { record: null, columns: parseColumns(fields, `${idColumn}* status* ${codeColumn} reason`), key: [idColumn] };
}

const ADDRESS = 'address city postcode province country';
const VALIDITY = 'valid_from valid_to';

/** In the order of publishing: sales lines read the customers, and replies come last. */
const sheetFeeds = {
  agents: defineFeed('agents', 'code* name* commission_rate yearly_target email phone'),
  customers: defineFeed(
    'customers',
    `code* name* vat_number tax_code ${ADDRESS} email phone lat lng price_list agent_code payment_terms ` +
      'discount_class vat_rate credit_limit blocked=no',
  ),
  contacts: defineFeed('contacts', 'customer_code* name* role email phone'),
  ship_tos: defineFeed('shipTos', `customer_code* code* name ${ADDRESS} lat lng`),
  items: defineFeed(
    'items',
    'code* name* description category unit base_price vat_rate active=yes min_qty qty_multiple pack_name pack_qty ' +
      'barcode pack_barcode',
    { priceColumn: 'base_price' },
  ),
  item_specs: defineFeed('itemSpecs', 'item_code* label* value*'),
  price_lists: defineFeed('priceLists', 'code* name'),
  price_list_rows: defineFeed('priceListRows', `price_list* item_code* price* min_qty=1 ${VALIDITY}`, {
    priceColumn: 'price',
  }),
  customer_prices: defineFeed('customerPrices', `customer_code* item_code* price* max_discount_pct=0 ${VALIDITY}`, {
    priceColumn: 'price',
  }),
  discounts: defineFeed('discounts', `discount* customer_code discount_class item_code category ${VALIDITY}`),
  warehouses: defineFeed('warehouses', 'code* name'),
  stock: defineFeed('stock', 'item_code* warehouse_code* on_hand=0 backordered=0 incoming=0 incoming_date'),
  receivables: defineFeed('receivables', 'customer_code* doc_no* doc_date* due_date* amount* paid=0'),
  documents: defineFeed('documents', 'type* number* date* customer_code* total* pdf', {
    key: ['type', 'year', 'number'],
    dayColumn: 'date',
  }),
  sales_lines: defineFeed(
    'salesLines',
    'date* customer_code* amount* item_code qty unit_price discount agent_code doc_no',
    {
      key: [],
      dayColumn: 'date',
    },
  ),
  commissions: defineFeed('commissions', 'agent_code* doc_no* doc_date* base* rate* amount* customer_code paid=no', {
    dayColumn: 'doc_date',
  }),
  customer_replies: defineReplyFeed('customer_id', 'erp_code'),
  order_replies: defineReplyFeed('order_id', 'erp_number'),
};

export const feeds = {
  // The importer writes the rows of these two itself, from the media files of a batch.
  images: defineFeed('itemImages', 'item_code* hash*'),
  attachments: defineFeed('attachments', 'item_code* name* hash* bytes*'),
  ...sheetFeeds,
};

export type FeedName = keyof typeof feeds;
export const feedNames = Object.keys(feeds) as FeedName[];

/** A feed that a CSV file or workbook can fill. */
export type SheetFeedName = keyof typeof sheetFeeds;
export const sheetFeedNames = Object.keys(sheetFeeds) as SheetFeedName[];
export const isSheetFeedName = (name: string): name is SheetFeedName => Object.hasOwn(sheetFeeds, name);
