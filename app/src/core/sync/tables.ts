import type { Refusal } from '@aco/domain/protocol/endpoint';
import type { UploadKind } from '@aco/domain/protocol/uploads';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const outbox = sqliteTable(
  'outbox',
  {
    seq: integer().primaryKey({ autoIncrement: true }),
    kind: text().$type<UploadKind>().notNull(),
    /** The order, customer or tour that the entry is about. Entries with one id go in order. */
    id: text().notNull(),
    /** An id whose queued entries must go first. */
    dependsOn: text().notNull().default(''),
    state: text({ enum: ['queued', 'delivered', 'refused'] })
      .notNull()
      .default('queued'),
    /** The server's epoch when an upload was first tried. While it is null, the server cannot have the entry. */
    firstTriedIn: text(),
    failures: integer().notNull().default(0),
    queuedAt: text().notNull(),
    /** The server's time at the first pull after delivery, from which the entry's days are counted. */
    keptSince: text(),
    refusal: text({ mode: 'json' }).$type<Refusal>(),
    reply: text({ mode: 'json' }),
    payload: text({ mode: 'json' }).notNull(),
  },
  (table) => [
    index('outbox_state').on(table.state, table.keptSince),
    index('outbox_id').on(table.id),
    index('outbox_kind').on(table.kind, table.id),
  ],
);

/** The lines of a pull that is still under way. */
export const pullSteps = sqliteTable('pull_steps', {
  seq: integer().primaryKey(),
  step: text().notNull(),
  record: text().notNull(),
  line: text().notNull(),
});
