import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { auditLog } from './tables';

/** A signed-in user of the app or of the office. */
export interface Actor {
  user: { id: string; email: string };
  company: StoredCompany;
}

type AuditEntry = Pick<typeof auditLog.$inferInsert, 'action' | 'subjectId' | 'subjectName' | 'details'>;

export async function recordAudit(db: Db, { user, company }: Actor, entry: AuditEntry): Promise<void> {
  await db.insert(auditLog).values({ ...entry, companyId: company.id, actorEmail: user.email });
}

/** Lists the fields of `next` that differ from `previous`, as `field: old → new`. */
export function describeChanges<Row extends Record<string, string | string[]>>(
  previous: NoInfer<Row>,
  next: Row,
): string {
  return Object.keys(next)
    .filter((field) => String(previous[field]) !== String(next[field]))
    .map((field) => `${field}: ${String(previous[field]) || '–'} → ${String(next[field]) || '–'}`)
    .join('; ');
}
