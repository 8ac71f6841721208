// Derived from `sales_lines` by `refresh-turnover.ts`. A row whose amount is 0 is equivalent to no row.
import * as f from '@aco/domain/records/fields';
import { index, primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';
import { columnsOf } from '../db/columns';

export const dailyTurnover = sqliteTable(
  'daily_turnover',
  columnsOf({ date: f.day, agentCode: f.code, amount: f.money }),
  (table) => [primaryKey({ columns: [table.date, table.agentCode] })],
);

/** The date ranges that `rankings` covers. */
export const rankingRanges = sqliteTable('ranking_ranges', columnsOf({ firstDay: f.day, lastDay: f.day }));

/** Turnover by customer and by item. `scope` is `all`, or `agent:` followed by an agent's code. */
export const rankings = sqliteTable(
  'rankings',
  columnsOf({ firstDay: f.day, dimension: f.code, scope: f.code, code: f.code, amount: f.money }),
  (table) => [
    primaryKey({ columns: [table.firstDay, table.dimension, table.scope, table.code] }),
    index('rankings_amount').on(table.firstDay, table.dimension, table.scope, table.amount),
  ],
);

/** The date of each customer's last sales line with a positive amount; '' if there is none. */
export const lastPurchases = sqliteTable(
  'last_purchases',
  columnsOf({ customerCode: f.code, date: f.day }),
  (table) => [primaryKey({ columns: [table.customerCode] }), index('last_purchases_date').on(table.date)],
);
