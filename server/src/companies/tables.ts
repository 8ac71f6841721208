import { company } from '@aco/domain/records/company';
import { integer, pgTable, timestamp, unique } from 'drizzle-orm/pg-core';
import { columnsOf } from '../db/columns';

export const companies = pgTable(
  'companies',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    ...columnsOf(company),
    /** When the ERP's data last arrived in good order, whether or not anything had changed. */
    lastImportAt: timestamp({ withTimezone: true }),
  },
  (table) => [unique().on(table.code)],
);

export type StoredCompany = typeof companies.$inferSelect;
