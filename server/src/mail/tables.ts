import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { Mail } from './mailer';

export const mailQueue = pgTable(
  'mail_queue',
  {
    /** Identifies the event and the recipient. Sent rows are kept for a while, so an event is mailed only once. */
    key: text().primaryKey(),
    mail: jsonb().$type<Mail>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Null once the mail is sent or abandoned. */
    nextAttemptAt: timestamp({ withTimezone: true }),
    attemptCount: integer().notNull().default(0),
  },
  (table) => [
    index('mail_queue_due')
      .on(table.nextAttemptAt)
      .where(sql`next_attempt_at is not null`),
  ],
);
