import { recordType, records, type FieldsOf, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { columnsOf, stamped } from './columns';

const pulled = <Name extends RecordName>(name: Name) => ({
  ...stamped(),
  ...columnsOf<FieldsOf<Name>>(records[name].fields),
});

/** An import withdraws only the rows that its own `source` supplied. */
const fromErp = <Name extends RecordName>(name: Name) => ({ ...pulled(name), source: text().notNull().default('') });

/** The record's key, and the index that the pull pages along. */
const keysOf = (name: RecordName) => (table: Record<'companyId' | 'xid', ExtraConfigColumn>) => {
  const columns: Record<string, ExtraConfigColumn> = table;
  const key = recordType(name).key.flatMap((field) => columns[field] ?? []);
  return [
    primaryKey({ name: `${snakeCase(name)}_key`, columns: [table.companyId, ...key] }),
    index(`${snakeCase(name)}_pull`).on(table.companyId, table.xid, ...key),
  ];
};

export const items = pgTable('items', fromErp('items'), keysOf('items'));
export const itemSpecs = pgTable('item_specs', fromErp('itemSpecs'), keysOf('itemSpecs'));
export const itemImages = pgTable('item_images', fromErp('itemImages'), keysOf('itemImages'));
export const attachments = pgTable('attachments', fromErp('attachments'), keysOf('attachments'));
export const warehouses = pgTable('warehouses', fromErp('warehouses'), keysOf('warehouses'));
export const stock = pgTable('stock', fromErp('stock'), keysOf('stock'));
export const itemsInStock = pgTable('items_in_stock', pulled('itemsInStock'), keysOf('itemsInStock'));
export const priceLists = pgTable('price_lists', fromErp('priceLists'), keysOf('priceLists'));
export const priceListRows = pgTable('price_list_rows', fromErp('priceListRows'), keysOf('priceListRows'));
export const customerPrices = pgTable('customer_prices', fromErp('customerPrices'), keysOf('customerPrices'));
export const discounts = pgTable('discounts', fromErp('discounts'), keysOf('discounts'));
export const agents = pgTable('agents', fromErp('agents'), keysOf('agents'));
export const contacts = pgTable('contacts', fromErp('contacts'), keysOf('contacts'));
export const shipTos = pgTable('ship_tos', fromErp('shipTos'), keysOf('shipTos'));
export const receivables = pgTable('receivables', fromErp('receivables'), keysOf('receivables'));
export const documents = pgTable('documents', fromErp('documents'), keysOf('documents'));
export const salesLines = pgTable('sales_lines', fromErp('salesLines'), keysOf('salesLines'));
export const commissions = pgTable('commissions', fromErp('commissions'), keysOf('commissions'));
export const tours = pgTable('tours', pulled('tours'), keysOf('tours'));

export const customers = pgTable('customers', fromErp('customers'), (table) => [
  ...keysOf('customers')(table),
  index('customers_agent').on(table.companyId, table.agentCode, table.code),
]);

export const pins = pgTable(
  'pins',
  {
    ...pulled('pins'),
    /** The address key of a manual pin, which survives imports while that stays the same. */
    placedFor: text().notNull(),
    /** When a user set the pin. Null for one from the ERP or the geocoder, which imports recompute. */
    placedAt: timestamp({ withTimezone: true }),
  },
  keysOf('pins'),
);

/** What a device submits and the ERP answers. */
const submitted = () => ({
  /** Tells a replay from other content under the same id. */
  contentHash: text().notNull(),
  exportState: text({ enum: ['waiting', 'staged', 'done'] })
    .notNull()
    .default('waiting'),
  /** Where it was staged for: the path of a staging directory, or the name of a connector. */
  exportTarget: text().notNull().default(''),
  exportedAt: timestamp({ withTimezone: true }),
  answeredAt: timestamp({ withTimezone: true }),
});

export const newCustomers = pgTable(
  'new_customers',
  {
    ...pulled('newCustomers'),
    ...submitted(),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    /** When a user set the pin. */
    pinPlacedAt: timestamp({ withTimezone: true }),
    /** Null unless the submission predates a restore. While `held`, it may already be at the ERP and is not exported. */
    restoreState: text({ enum: ['held', 'released'] }),
  },
  keysOf('newCustomers'),
);

export const orders = pgTable(
  'orders',
  {
    ...pulled('orders'),
    ...submitted(),
    /** Counts the company's exported orders, for ERPs that want an increasing integer. */
    exportNumber: integer(),
    /** Numbers the orders checked against one customer's credit limit, so that two cannot both use the last of it. */
    creditSequence: integer(),
  },
  (table) => [
    ...keysOf('orders')(table),
    index('orders_customer').on(table.companyId, table.customerCode, table.date),
    index('orders_unanswered')
      .on(table.companyId, table.receivedAt)
      .where(sql`status = 'sent'`),
    index('orders_rejected')
      .on(table.companyId, table.receivedAt)
      .where(sql`status = 'rejected'`),
    index('orders_received').on(table.companyId, table.receivedAt),
    index('orders_staged')
      .on(table.companyId)
      .where(sql`export_state = 'staged'`),
    uniqueIndex('orders_credit_sequence')
      .on(table.companyId, table.customerCode, table.creditSequence)
      .where(sql`credit_sequence is not null`),
    uniqueIndex('orders_export_number')
      .on(table.companyId, table.exportNumber)
      .where(sql`export_number is not null`),
  ],
);
