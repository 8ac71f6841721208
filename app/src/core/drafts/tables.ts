import * as f from '@aco/domain/records/fields';
import { orderHeader, orderLine } from '@aco/domain/records/orders';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnsOf } from '../db/columns';
import type { LineChange } from './reprice-lines';

export const drafts = sqliteTable('drafts', {
  /** Becomes the order's id on submit. */
  id: text().primaryKey(),
  /** Exactly one of `customerCode` and `newCustomerId` is set. */
  customerCode: text().notNull(),
  newCustomerId: text().notNull(),
  customerName: text().notNull(),
  /** Increases across all drafts at each edit. A customer's current draft is the one with the highest value. */
  revision: integer().notNull(),
  /** The day of the last edit. */
  date: text().notNull(),
  /** The id of an order whose take-back the server has not answered yet. The draft is hidden while it is set. */
  pendingTakeBackId: text().notNull().default(''),
  ...columnsOf(orderHeader),
  /** What the last repricing changed, shown until the user dismisses it. */
  changes: text({ mode: 'json' }).$type<LineChange[]>().notNull(),
});

export const draftLines = sqliteTable(
  'draft_lines',
  {
    /** Never reused, so that Undo can restore a line at its position. */
    id: integer().primaryKey({ autoIncrement: true }),
    draftId: text().notNull(),
    ...columnsOf({ total: f.money, ...orderLine }),
  },
  (table) => [
    index('draft_lines_draft').on(table.draftId),
    index('draft_lines_item').on(table.draftId, table.itemCode),
    index('draft_lines_totals').on(table.draftId, table.vatRate, table.total),
  ],
);

export type Draft = typeof drafts.$inferSelect;
export type DraftLine = typeof draftLines.$inferSelect;
