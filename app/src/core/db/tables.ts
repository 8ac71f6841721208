// The mirror: only a pull writes these tables, and they can be emptied and pulled again at any time.
import { recordType, records, type FieldsOf, type RecordName } from '@aco/domain/records/all';
import { sql } from 'drizzle-orm';
import { index, primaryKey, sqliteTable, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { columnsOf } from './columns';

const mirrored = <Name extends RecordName>(name: Name) => columnsOf<FieldsOf<Name>>(records[name].fields);

const keyOf = (name: RecordName) => (table: Record<string, SQLiteColumn>) => {
  const columns = recordType(name).key.map((field) => table[field]) as [SQLiteColumn, ...SQLiteColumn[]];
  return [primaryKey({ columns })];
};

export const items = sqliteTable('items', mirrored('items'), keyOf('items'));
export const itemSpecs = sqliteTable('item_specs', mirrored('itemSpecs'), keyOf('itemSpecs'));
export const itemImages = sqliteTable('item_images', mirrored('itemImages'), keyOf('itemImages'));
export const attachments = sqliteTable('attachments', mirrored('attachments'), keyOf('attachments'));
export const warehouses = sqliteTable('warehouses', mirrored('warehouses'), keyOf('warehouses'));
export const stock = sqliteTable('stock', mirrored('stock'), keyOf('stock'));
export const itemsInStock = sqliteTable('items_in_stock', mirrored('itemsInStock'), keyOf('itemsInStock'));
export const priceLists = sqliteTable('price_lists', mirrored('priceLists'), keyOf('priceLists'));
export const priceListRows = sqliteTable('price_list_rows', mirrored('priceListRows'), keyOf('priceListRows'));
export const customerPrices = sqliteTable('customer_prices', mirrored('customerPrices'), keyOf('customerPrices'));
export const discounts = sqliteTable('discounts', mirrored('discounts'), keyOf('discounts'));
export const agents = sqliteTable('agents', mirrored('agents'), keyOf('agents'));
export const customers = sqliteTable('customers', mirrored('customers'), keyOf('customers'));
export const contacts = sqliteTable('contacts', mirrored('contacts'), keyOf('contacts'));
export const shipTos = sqliteTable('ship_tos', mirrored('shipTos'), keyOf('shipTos'));
export const pins = sqliteTable('pins', mirrored('pins'), keyOf('pins'));
export const documents = sqliteTable('documents', mirrored('documents'), keyOf('documents'));
export const commissions = sqliteTable('commissions', mirrored('commissions'), keyOf('commissions'));
export const newCustomers = sqliteTable('new_customers', mirrored('newCustomers'), keyOf('newCustomers'));
export const tours = sqliteTable('tours', mirrored('tours'), (table) => [
  ...keyOf('tours')(table),
  index('tours_date').on(table.date),
]);

export const receivables = sqliteTable('receivables', mirrored('receivables'), (table) => [
  ...keyOf('receivables')(table),
  // Most receivables are settled. SQLite uses this index only for a query that repeats its condition.
  index('receivables_open')
    .on(table.customerCode, table.dueDate, table.amount, table.paid)
    .where(sql`amount <> paid`),
]);

export const salesLines = sqliteTable('sales_lines', mirrored('salesLines'), (table) => [
  ...keyOf('salesLines')(table),
  // Both cover the rankings, which then need neither a sort nor a row lookup.
  index('sales_lines_customer').on(table.customerCode, table.date, table.agentCode, table.amount),
  index('sales_lines_item').on(table.itemCode, table.date, table.agentCode, table.customerCode, table.amount),
]);

export const orders = sqliteTable('orders', mirrored('orders'), (table) => [
  ...keyOf('orders')(table),
  index('orders_date').on(table.date, table.receivedAt),
  index('orders_customer').on(table.customerCode, table.date, table.receivedAt),
  index('orders_new_customer').on(table.newCustomerId),
  // Finds held orders and covers the total of unanswered ones: an ERP that sends no replies leaves all orders sent.
  index('orders_status').on(
    table.status,
    table.date,
    table.receivedAt,
    table.held,
    table.agentCode,
    table.totalNet,
    table.id,
  ),
]);
