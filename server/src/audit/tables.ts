import { bigint, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export type AuditAction =
  | 'order-approved'
  | 'order-accepted'
  | 'order-rejected'
  | 'customer-accepted'
  | 'customer-linked'
  | 'customer-rejected'
  | 'customer-released'
  | 'user-created'
  | 'user-changed'
  | 'user-disabled'
  | 'user-enabled'
  | 'password-link-created'
  | 'device-revoked'
  | 'company-changed'
  | 'exchange-started'
  | 'import-published'
  | 'import-confirmed'
  | 'import-discarded'
  | 'mapping-changed'
  | 'connection-changed'
  | 'connection-removed'
  | 'export-confirmed'
  | 'export-requeued'
  | 'api-key-created'
  | 'api-key-revoked';

/** Who approved or changed what. Rows are never updated or deleted. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    actorEmail: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    /** The id of the order, customer or user that the action concerns. */
    subjectId: text().notNull().default(''),
    /** Its number, name or email at the time. */
    subjectName: text().notNull().default(''),
    details: text().notNull().default(''),
  },
  (table) => [
    index('audit_log_company').on(table.companyId, table.id),
    index('audit_log_subject').on(table.companyId, table.subjectId),
  ],
);
