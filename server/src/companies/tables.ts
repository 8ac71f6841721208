import { company } from '@aco/domain/records/company';
import { integer, pgTable, text, timestamp, unique } from 'drizzle-orm/pg-core';
import { columnsOf } from '../db/columns';

export const exportFormats = ['json', 'csv'] as const;

export const companies = pgTable(
  'companies',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    ...columnsOf(company),
    exportFormat: text({ enum: exportFormats }).notNull().default('json'),
    /** When the ERP's data last arrived in good order, whether or not anything had changed. */
    lastImportAt: timestamp({ withTimezone: true }),
  },
  (table) => [unique().on(table.code)],
);

export type StoredCompany = typeof companies.$inferSelect;
