import type { Decimal } from '@aco/domain/decimal';
import { boolean, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export interface NetAndVat {
  net: Decimal;
  vat: Decimal;
}

/** Why a person must look at an exported record in Tryton. */
export type IssueCause =
  | { code: 'totals-differ'; saleNumber: string; expected: NetAndVat; actual: NetAndVat }
  | { code: 'sale-missing' }
  | { code: 'call-failed'; detail: string };

export interface ExportIssue {
  kind: 'orders' | 'customers';
  id: string;
  /** The order's number or the customer's name. */
  label: string;
  cause: IssueCause;
}

export const trytonConnections = pgTable('tryton_connections', {
  companyId: integer().primaryKey(),
  url: text().notNull(),
  database: text().notNull(),
  username: text().notNull(),
  /** Not hashed, because every login sends it. */
  password: text().notNull(),
  /** The name of a party category. If empty, every party is a customer. */
  customerCategory: text().notNull(),
  /** If false, orders stay quotations until a person confirms them in Tryton. */
  confirmsOrders: boolean().notNull(),
  /** When the last published import started. If null, the next import reads the whole invoice history. */
  importedAt: timestamp({ withTimezone: true }),
  /** Replaced by every export run. */
  exportIssues: jsonb().$type<ExportIssue[]>().notNull().default([]),
});

export type TrytonConnection = typeof trytonConnections.$inferSelect;
export type TrytonSettings = Omit<TrytonConnection, 'companyId' | 'importedAt' | 'exportIssues'>;
