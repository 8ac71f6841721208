import type { Day } from '@aco/domain/days';
import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { isVisibleDraft } from '../drafts/read-draft';
import { draftLines, drafts } from '../drafts/tables';
import type { Account } from '../session/account';
import { needsAttention } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { matchCustomer } from './match-customer';
import { isNotTakenBack, readOutboxOrders, type DeviceOrder } from './outbox-orders';

export const displayStatuses = ['draft', 'queued', 'held', 'sent', 'accepted', 'rejected'] as const;
export type DisplayStatus = (typeof displayStatuses)[number];

export interface OrderFilter {
  status?: DisplayStatus;
  customerRef?: CustomerRef;
  /** Inclusive; '' for no bound. */
  from?: Day;
  to?: Day;
}

type SummaryField = 'id' | 'number' | 'date' | 'customerName' | 'status' | 'held' | 'lineCount' | 'totalNet' | 'error';
type OrderSummary = Pick<DeviceOrder, SummaryField>;
export type OrderListRow = OrderSummary & { needsAttention: boolean };

/** A held order's status is `sent`, but people see and filter it apart. */
export function getDisplayStatus({ status, held }: Pick<DeviceOrder, 'status' | 'held'>): DisplayStatus {
  if (status === 'cancelled') return 'rejected';
  return status === 'sent' && held ? 'held' : status;
}

async function readDraftSummaries(db: Db, { customerRef }: OrderFilter): Promise<OrderSummary[]> {
  const rows = await db
    .select({
      id: drafts.id,
      date: drafts.date,
      customerName: drafts.customerName,
      lineCount: sql<number>`count(*)`,
      totalNet: sql`sum(${draftLines.total})`.mapWith(draftLines.total),
    })
    .from(drafts)
    .innerJoin(draftLines, eq(draftLines.draftId, drafts.id))
    .where(and(isVisibleDraft, customerRef ? matchCustomer(drafts, customerRef) : undefined))
    .groupBy(drafts.id)
    .orderBy(desc(drafts.revision));
  return rows.map((row) => ({ ...row, number: '', status: 'draft', held: false, error: '' }));
}

function matchStatus(status: DisplayStatus): SQL | undefined {
  if (status !== 'held' && status !== 'sent') return sql`${orders.status} = ${status}`;
  return and(eq(orders.status, 'sent'), eq(orders.held, status === 'held'));
}

async function readReceivedSummaries(db: Db, filter: OrderFilter, limit: number): Promise<OrderSummary[]> {
  const { id, number, date, customerName, status, held, lineCount, totalNet, error } = orders;
  return db
    .select({ id, number, date, customerName, status, held, lineCount, totalNet, error })
    .from(orders)
    .where(
      and(
        isNotTakenBack,
        filter.status ? matchStatus(filter.status) : undefined,
        filter.customerRef ? matchCustomer(orders, filter.customerRef) : undefined,
        filter.from ? gte(date, filter.from) : undefined,
        filter.to ? lte(date, filter.to) : undefined,
      ),
    )
    .orderBy(desc(date), desc(orders.receivedAt))
    .limit(limit);
}

/**
 * The first `limit` orders: drafts, then those that only this device has, then the server's, each newest first.
 * A customer user's draft is their Cart and is not listed.
 */
export async function listOrders(
  db: Db,
  account: Account,
  filter: OrderFilter,
  limit: number,
): Promise<OrderListRow[]> {
  const { status, customerRef, from, to } = filter;
  const draftSummaries = account.profile().user.role === 'customer' ? [] : await readDraftSummaries(db, filter);
  const local = [...draftSummaries, ...(await readOutboxOrders(db, account, { customerRef }))]
    .filter((order) => !status || getDisplayStatus(order) === status)
    .filter(({ date }) => (!from || date >= from) && (!to || date <= to));
  const summaries = [...local, ...(await readReceivedSummaries(db, filter, limit))].slice(0, limit);

  const flaggedEntries = await db.select({ id: outbox.id }).from(outbox).where(needsAttention);
  const flaggedIds = new Set(flaggedEntries.map((entry) => entry.id));
  return summaries.map((summary) => ({ ...summary, needsAttention: flaggedIds.has(summary.id) }));
}

export async function countHeldOrders(db: Db): Promise<number> {
  return db.$count(orders, and(matchStatus('held'), isNotTakenBack));
}
