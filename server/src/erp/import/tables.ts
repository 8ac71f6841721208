import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { FeedName } from './feeds';
import type { BatchHold, FeedCounts } from './import-result';
import type { Problem } from './problems';

interface LoggedFeed extends FeedCounts {
  /** The sources of this feed that a newer batch published while the run was held. */
  supersededSources?: string[];
}

/** The log of imports. Dry runs are not logged. */
export const importRuns = pgTable(
  'import_runs',
  {
    id: uuid().primaryKey(),
    sequence: integer().generatedAlwaysAsIdentity(),
    companyId: integer().notNull(),
    /** `command`, `directory`, `office`, `http`, or the name of a live connector. */
    channel: text().notNull(),
    /** The admin or API key that started it, if any. */
    actor: text().notNull(),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    finishedAt: timestamp({ withTimezone: true }).notNull(),
    /** `held` awaits a decision, and then becomes `confirmed`, `discarded` or `superseded`. */
    status: text({ enum: ['published', 'refused', 'held', 'confirmed', 'discarded', 'superseded'] }).notNull(),
    files: jsonb().$type<string[]>().notNull(),
    feeds: jsonb().$type<LoggedFeed[]>().notNull(),
    holds: jsonb().$type<BatchHold[]>().notNull(),
    problems: jsonb().$type<Problem[]>().notNull(),
    problemCount: integer().notNull(),
  },
  (table) => [
    index('import_runs_latest').on(table.companyId, table.sequence),
    index('import_runs_held')
      .on(table.companyId, table.sequence)
      .where(sql`status = 'held'`),
  ],
);

export type ImportRun = typeof importRuns.$inferSelect;

/** One row for each feed that has ever been published. */
export const feedStates = pgTable(
  'feed_states',
  {
    companyId: integer().notNull(),
    feed: text().$type<FeedName>().notNull(),
    /** When the feed last arrived in a published batch, whether or not it had changed. */
    importedAt: timestamp({ withTimezone: true }).notNull(),
    /** Identifies the input last published without a problem, together with the table's last write. */
    fingerprint: text().notNull().default(''),
    /** Keeps generated row ids from revealing the values that they were computed from. */
    salt: uuid().notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.feed] })],
);
