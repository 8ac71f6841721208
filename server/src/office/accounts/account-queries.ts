import { and, desc, eq, gt, ne } from 'drizzle-orm';
import { sessions, users, type StoredUser } from '../../auth/tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { agents, customers } from '../../db/tables';
import type { SelectOption } from '../kit/form';

export type Device = typeof sessions.$inferSelect;

export async function findUser(db: Db, companyId: number, id: string): Promise<StoredUser | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.id, id)));
  return user;
}

export const listDevices = ({ db, now }: Context, user: StoredUser): Promise<Device[]> =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, user.id), gt(sessions.expiresAt, now())))
    .orderBy(desc(sessions.createdAt));

/** Includes the codes that only customers name, because the agents feed is optional, and `currentCode` in any case. */
export async function listAgentOptions(db: Db, companyId: number, currentCode: string): Promise<SelectOption[]> {
  const namedAgents = await db.select().from(agents).where(eq(agents.companyId, companyId));
  const assignedAgents = await db
    .selectDistinct({ code: customers.agentCode })
    .from(customers)
    .where(and(eq(customers.companyId, companyId), ne(customers.agentCode, '')));

  const labels = new Map(assignedAgents.map(({ code }) => [code, code]));
  if (currentCode) labels.set(currentCode, currentCode);
  for (const { code, name } of namedAgents) labels.set(code, `${name} (${code})`);
  return [...labels]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
