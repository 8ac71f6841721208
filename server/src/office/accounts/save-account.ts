import * as f from '@aco/domain/records/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { describeChanges, recordAudit } from '../../audit/record-audit';
import { addUser, userInput } from '../../auth/add-user';
import { accountRoles, passwordTokens, users, type StoredUser } from '../../auth/tables';
import type { Context } from '../../context';
import { findCodedCustomer } from '../../customers/find-coded-customer';
import type { Db } from '../../db/connect';
import { languages } from '../../i18n/languages';
import type { Admin } from '../session';

export const accountForm = z.object({
  email: f.name.schema,
  name: f.name.schema,
  role: z.enum(accountRoles),
  agentCode: f.code.schema,
  customerCode: z.string().trim().pipe(f.code.schema),
  language: z.enum(languages),
});

export type AccountValues = z.infer<typeof accountForm>;
export type AccountError = 'email' | 'emailTaken' | 'agentCode' | 'customerCode' | 'ownRole';
type SaveAccountResult = { ok: true; user: StoredUser } | { ok: false; errors: AccountError[] };

async function validateAccount(db: Db, admin: Admin, values: AccountValues, current?: StoredUser) {
  const { data, error } = userInput.safeParse(values);
  if (error) {
    const fields = ['email', 'agentCode', 'customerCode'] as const;
    return fields.filter((field) => error.issues.some((issue) => issue.path[0] === field));
  }

  const errors: AccountError[] = [];
  if (data.email !== current?.email && (await db.$count(users, eq(users.email, data.email)))) errors.push('emailTaken');
  const hasNewCustomerCode = data.customerCode !== '' && data.customerCode !== current?.customerCode;
  if (hasNewCustomerCode && !(await findCodedCustomer(db, admin.company.id, data.customerCode)))
    errors.push('customerCode');
  // This keeps at least one admin in the company.
  if (current?.id === admin.user.id && data.role !== 'admin') errors.push('ownRole');
  return errors;
}

export const describeUser = (user: StoredUser) => ({ subjectId: user.id, subjectName: user.email });

export async function createAccount(context: Context, admin: Admin, values: AccountValues): Promise<SaveAccountResult> {
  const errors = await validateAccount(context.db, admin, values);
  if (errors.length > 0) return { ok: false, errors };

  const user = await addUser(context, admin.company, values);
  const { role, agentCode, customerCode } = user;
  const details = describeChanges<Record<string, string>>(
    { role: '', agentCode: '', customerCode: '' },
    { role, agentCode, customerCode },
  );
  await recordAudit(context.db, admin, { action: 'user-created', ...describeUser(user), details });
  return { ok: true, user };
}

export async function updateAccount(
  { db }: Context,
  admin: Admin,
  current: StoredUser,
  values: AccountValues,
): Promise<SaveAccountResult> {
  const errors = await validateAccount(db, admin, values, current);
  if (errors.length > 0) return { ok: false, errors };

  const changes = accountForm.parse(userInput.parse(values));
  await db.transaction(async (transaction) => {
    await transaction.update(users).set(changes).where(eq(users.id, current.id));
    // A link that went to a mistyped address must stop working.
    if (changes.email !== current.email)
      await transaction.delete(passwordTokens).where(eq(passwordTokens.userId, current.id));
    const details = describeChanges(current, changes);
    if (details) await recordAudit(transaction, admin, { action: 'user-changed', ...describeUser(current), details });
  });
  return { ok: true, user: { ...current, ...changes } };
}
