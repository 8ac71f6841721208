import { profile } from '@aco/domain/protocol/auth';
import type { PullEnd } from '@aco/domain/protocol/pull';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { companies } from '../companies/tables';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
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

const prepareOutlook = prepareOnce((db) =>
  db
    .select({
      installation,
      company: companies,
      priceList: customers.priceList,
      discountClass: customers.discountClass,
      // `min` makes this one index probe; for `exists`, PostgreSQL may scan other companies' rows first.
      hasStock: sql<boolean>`(select min(xid) from ${stock} where company_id = ${sql.placeholder('companyId')}) is not null`,
      snapshot: sql<string>`pg_current_snapshot()::text`,
    })
    .from(installation)
    .innerJoin(companies, eq(companies.id, sql.placeholder('companyId')))
    .leftJoin(
      customers,
      and(eq(customers.companyId, sql.placeholder('companyId')), eq(customers.code, sql.placeholder('customerCode'))),
    )
    .prepare('pull_outlook'),
);

export async function readOutlook(db: Db, { user, company: { id: companyId } }: Caller, now: Date): Promise<Outlook> {
  const [row] = await prepareOutlook(db).execute({ companyId, customerCode: user.customerCode });
  if (!row) throw new Error('Table installation has no row');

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
