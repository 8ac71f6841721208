import type { DocumentKey } from '@aco/domain/protocol/documents';
import type { ErpDocument } from '@aco/domain/records/ledger';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { Db } from '../db/connect';
import { customers, documents } from '../db/tables';

async function canSeeCustomer(db: Db, { user, company }: Caller, code: string): Promise<boolean> {
  if (user.role === 'manager') return true;
  if (user.role === 'customer') return code === user.customerCode;
  const isAssigned = and(
    eq(customers.companyId, company.id),
    eq(customers.code, code),
    eq(customers.agentCode, user.agentCode),
  );
  return (await db.$count(customers, isAssigned)) > 0;
}

/** Undefined both for a missing document and for someone else's, so that the two cannot be told apart. */
export async function findVisibleDocument(db: Db, caller: Caller, key: DocumentKey): Promise<ErpDocument | undefined> {
  if (!(await canSeeCustomer(db, caller, key.customerCode))) return undefined;
  const [document] = await db
    .select()
    .from(documents)
    .where(
      and(
        eq(documents.companyId, caller.company.id),
        eq(documents.customerCode, key.customerCode),
        eq(documents.date, key.date),
        eq(documents.type, key.type),
        eq(documents.number, key.number),
      ),
    );
  return document;
}
