import type { Day } from '@aco/domain/days';
import { and, desc, eq, gte, inArray, lte, not, sql, type SQL } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import { among } from '../db/among';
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
  // A cancelled order is listed only while this device still waits for the answer to its take-back.
  if (status === 'cancelled') return 'sent';
  return status === 'sent' && held ? 'held' : status;
}

/** The drafts that have lines, the last edited first. */
export async function readDraftSummaries(db: Db, { customerRef }: OrderFilter): Promise<OrderSummary[]> {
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

function matchStatus(status: DisplayStatus, customerRef?: CustomerRef): SQL | undefined {
  // The unary plus stops SQLite from preferring the status index to the far more selective customer indexes.
  const column = customerRef ? sql`+${orders.status}` : sql`${orders.status}`;
  if (status !== 'held' && status !== 'sent') return eq(column, status);
  return and(eq(column, 'sent'), eq(orders.held, status === 'held'));
}

async function readReceivedSummaries(
  db: Db,
  filter: OrderFilter,
  condition: SQL,
  limit: number,
): Promise<OrderSummary[]> {
  const { id, number, date, customerName, status, held, lineCount, totalNet, error } = orders;
  return db
    .select({ id, number, date, customerName, status, held, lineCount, totalNet, error })
    .from(orders)
    .where(
      and(
        condition,
        isNotTakenBack,
        filter.status ? matchStatus(filter.status, filter.customerRef) : undefined,
        filter.customerRef ? matchCustomer(orders, filter.customerRef) : undefined,
        filter.from ? gte(date, filter.from) : undefined,
        filter.to ? lte(date, filter.to) : undefined,
      ),
    )
    .orderBy(desc(date), desc(orders.receivedAt))
    .limit(limit);
}

async function readFlaggedIds(db: Db): Promise<string[]> {
  // The unary plus makes SQLite use the state index, which skips the delivered entries.
  const isOrderEntry = inArray(sql`+${outbox.kind}`, ['order', 'takeBack']);
  const entries = await db.selectDistinct({ id: outbox.id }).from(outbox).where(and(isOrderEntry, needsAttention));
  return entries.map((entry) => entry.id);
}

/**
 * The first `limit` orders: those that need attention, drafts, the outbox's, then the mirror's, each newest first.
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
  const flaggedIds = await readFlaggedIds(db);
  const isFlagged = among(orders.id, flaggedIds);
  const flagged = flaggedIds.length > 0 ? await readReceivedSummaries(db, filter, isFlagged, limit) : [];
  const unflagged = await readReceivedSummaries(db, filter, not(isFlagged), limit);
  return [...flagged, ...local, ...unflagged]
    .map((summary) => ({ ...summary, needsAttention: flaggedIds.includes(summary.id) }))
    .sort((a, b) => Number(b.needsAttention) - Number(a.needsAttention))
    .slice(0, limit);
}

/** The held orders that a manager may decide: those that a restore holds are the office's. */
export async function countHeldOrders(db: Db): Promise<number> {
  const isHeldByRestore = sql`exists (
    select 1 from json_each(${orders.holds}) where json_extract(value, '$.code') = 'server-restored')`;
  return db.$count(orders, and(matchStatus('held'), not(isHeldByRestore), isNotTakenBack));
}

/** The orders whose upload or take-back needs attention. */
export async function countFlaggedOrders(db: Db): Promise<number> {
  return (await readFlaggedIds(db)).length;
}
