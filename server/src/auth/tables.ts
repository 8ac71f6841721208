import { roles } from '@aco/domain/records/company';
import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../companies/tables';
import { languages } from '../i18n/languages';

export const accountRoles = ['admin', ...roles] as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  companyId: integer()
    .notNull()
    .references(() => companies.id),
  /** Lower case. Unique across companies, because a sign-in names no company. */
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text({ enum: accountRoles }).notNull(),
  agentCode: text().notNull(),
  customerCode: text().notNull(),
  /** The language of mail and of courtesy copies. */
  language: text({ enum: languages }).notNull(),
  /** Null until the invitation is accepted. */
  passwordHash: text(),
  disabled: boolean().notNull().default(false),
});

export type StoredUser = typeof users.$inferSelect;

const referenceUser = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    secretHash: text().notNull().unique(),
    signingKey: uuid().notNull().defaultRandom(),
    /** The highest refresh token generation used so far. Lower generations are refused. */
    generation: integer().notNull().default(0),
    deviceName: text().notNull(),
    orderSeries: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    lastSyncAt: timestamp({ withTimezone: true }),
    /** The outbox length that the device reported in its last pull. */
    pendingCount: integer().notNull().default(0),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const officeSessions = pgTable('office_sessions', {
  secretHash: text().primaryKey(),
  userId: referenceUser(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** The single-use token of an invitation or reset link. */
export const passwordTokens = pgTable('password_tokens', {
  secretHash: text().primaryKey(),
  userId: referenceUser(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Stored in the database so that all servers enforce one limit. */
export const signInFailures = pgTable(
  'sign_in_failures',
  {
    /** A hash of the email and the client's IP address: a password typed in the email field must not be stored. */
    key: text().notNull(),
    failedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sign_in_failures_key').on(table.key, table.failedAt)],
);
