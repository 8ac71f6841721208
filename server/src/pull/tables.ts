import { code } from '@aco/domain/records/fields';
import { bigint, boolean, index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { columnsOf, stamped } from '../db/columns';

/** One row, which says whether this is still the database that devices have been talking to. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  epoch: uuid().notNull().defaultRandom(),
  /** Signs cursors. */
  secret: uuid().notNull().defaultRandom(),
  /** Facts about the cluster and the tables that a restore changes. */
  fingerprint: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  /** When the last restore was detected. */
  restoredAt: timestamp({ withTimezone: true }),
});

/** A deleted row's key, with the columns that decide who may hear of it. */
export const tombstones = pgTable(
  'tombstones',
  {
    ...stamped(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    record: text().notNull(),
    row: jsonb().notNull(),
    deletedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.record, table.xid, table.seq] }),
    index('tombstones_pull').on(table.companyId, table.xid),
  ],
);

/** Every agent that a customer has ever had. A row's change tells that agent's devices that the customer came or went. */
export const customerAgents = pgTable(
  'customer_agents',
  { ...stamped(), ...columnsOf({ agentCode: code, customerCode: code }), current: boolean().notNull() },
  (table) => [
    primaryKey({ columns: [table.companyId, table.agentCode, table.customerCode] }),
    index('customer_agents_pull').on(table.companyId, table.xid),
  ],
);
