import { profile } from '@aco/domain/protocol/auth';
import type { PullEnd } from '@aco/domain/protocol/pull';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { companies } from '../companies/tables';
import type { Db } from '../db/connect';
import { customers, stock } from '../db/tables';
import type { CursorKey } from './cursor';
import { parseSnapshot, type Snapshot } from './snapshot';
import { installation } from './tables';

/** How things stand for one caller in the transaction that reads a page. */
export interface Outlook extends CursorKey {
  snapshot: Snapshot;
  end: PullEnd;
}

const hiddenFromCustomers = { maxDiscountPct: '0', assignablePriceLists: [] };

export async function outlookOf(db: Db, { user, company: { id: companyId } }: Caller, now: Date): Promise<Outlook> {
  const [row] = await db
    .select({
      installation,
      company: companies,
      priceList: customers.priceList,
      discountClass: customers.discountClass,
      hasStock: exists(db.select().from(stock).where(eq(stock.companyId, companyId))).mapWith(Boolean),
      snapshot: sql<string>`pg_current_snapshot()::text`,
    })
    .from(installation)
    .innerJoin(companies, eq(companies.id, companyId))
    .leftJoin(customers, and(eq(customers.companyId, companyId), eq(customers.code, user.customerCode)));
  if (!row) throw new Error('The database has no installation row');

  const { id: userId, role, agentCode, customerCode } = user;
  const { epoch, secret } = row.installation;
  const company = role === 'customer' ? { ...row.company, ...hiddenFromCustomers } : row.company;
  const terms = { priceList: row.priceList ?? '', discountClass: row.discountClass ?? '' };
  return {
    epoch,
    secret,
    viewer: { companyId, userId, role, agentCode, customerCode, ...terms },
    snapshot: parseSnapshot(row.snapshot, now),
    end: {
      // Parsing drops the columns that are the server's own.
      profile: profile.parse({ user, company, epoch, hasStock: row.hasStock }),
      serverTime: now.toISOString(),
      lastImportAt: company.lastImportAt?.toISOString() ?? null,
    },
  };
}
