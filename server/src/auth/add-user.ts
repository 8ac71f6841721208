import { createHash, randomUUID } from 'node:crypto';
import { newPassword } from '@aco/domain/protocol/passwords';
import * as f from '@aco/domain/records/fields';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { languages } from '../i18n/languages';
import { InputError } from '../input-error';
import { installation } from '../pull/tables';
import { accountRoles, users, type StoredUser } from './tables';

/** A link may name a code that has not been imported yet. Links that the role does not use are cleared. */
export const userInput = z
  .object({
    email: z.string().trim().toLowerCase().max(254).regex(z.regexes.html5Email, 'Expected an email address'),
    name: f.name.schema.default(''),
    role: z.enum(accountRoles),
    agentCode: f.code.schema.default(''),
    customerCode: f.code.schema.default(''),
    language: z.enum(languages).optional(),
    /** Omitted for a user who will be invited. */
    password: newPassword.optional(),
  })
  .refine((user) => user.role !== 'agent' || user.agentCode, {
    path: ['agentCode'],
    error: 'Required when role is agent',
  })
  .refine((user) => user.role !== 'customer' || user.customerCode, {
    path: ['customerCode'],
    error: 'Required when role is customer',
  })
  .transform((user) => ({
    ...user,
    name: user.name.trim() || user.email,
    agentCode: user.role === 'agent' || user.role === 'manager' ? user.agentCode : '',
    customerCode: user.role === 'customer' ? user.customerCode : '',
  }));

export type UserInput = z.input<typeof userInput>;

/**
 * A device finds a user's outbox by this id, so an account that a restore has lost must get the same id when it is
 * created again. The id is random if a user who once had `email` holds the derived one.
 */
async function deriveUserId(db: Db, company: StoredCompany, email: string): Promise<string> {
  const [row] = await db.select({ createdAt: installation.createdAt }).from(installation);
  const digest = createHash('sha256')
    .update(JSON.stringify([row?.createdAt, company.code, email]))
    .digest('hex');
  const id = digest.slice(0, 32);
  return (await db.$count(users, eq(users.id, id))) > 0 ? randomUUID() : id;
}

/** Throws a `ZodError` if `input` is invalid, and an `InputError` if its email is in use. */
export async function addUser({ db }: Context, company: StoredCompany, input: UserInput): Promise<StoredUser> {
  const { password, language = company.country === 'IT' ? 'it' : 'en', ...details } = userInput.parse(input);
  const passwordHash = password === undefined ? null : await hash(password);
  const id = await deriveUserId(db, company, details.email);
  const [user] = await db
    .insert(users)
    .values({ ...details, id, companyId: company.id, language, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new InputError(`A user with email ${details.email} already exists`);
  return user;
}
