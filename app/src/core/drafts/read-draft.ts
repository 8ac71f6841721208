import type { Decimal } from '@aco/domain/decimal';
import { totalsOf, type Totals } from '@aco/domain/order-totals';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { matchCustomer } from '../orders/match-customer';
import { draftLines, drafts, type Draft, type DraftLine } from './tables';

export interface DraftSummary {
  id: string;
  lineCount: number;
  totals: Totals;
}

export const isVisibleDraft = eq(drafts.pendingTakeBackId, '');

export async function findDraft(db: Db, draftId: string): Promise<Draft | null> {
  const [draft] = await db
    .select()
    .from(drafts)
    .where(and(eq(drafts.id, draftId), isVisibleDraft));
  return draft ?? null;
}

/** The draft that the catalog adds to. For a customer user it is the Cart. */
export async function findCurrentDraftId(db: Db, customerRef: CustomerRef | null): Promise<string | null> {
  if (!customerRef) return null;
  const [draft] = await db
    .select({ id: drafts.id })
    .from(drafts)
    .where(and(matchCustomer(drafts, customerRef), isVisibleDraft))
    .orderBy(desc(drafts.revision))
    .limit(1);
  return draft?.id ?? null;
}

/** SQLite sums the stored line totals, so no line is loaded into JavaScript. */
export async function readCurrentDraft(db: Db, customerRef: CustomerRef | null): Promise<DraftSummary | null> {
  const id = await findCurrentDraftId(db, customerRef);
  if (!id) return null;
  const rates = await db
    .select({
      vatRate: draftLines.vatRate,
      net: sql`sum(${draftLines.total})`.mapWith(draftLines.total),
      lineCount: sql<number>`count(*)`,
    })
    .from(draftLines)
    .where(eq(draftLines.draftId, id))
    .groupBy(draftLines.vatRate);
  return { id, lineCount: rates.reduce((count, rate) => count + rate.lineCount, 0), totals: totalsOf(rates) };
}

/** The quantities that a list's steppers show, by item code. An item that is not in the current draft is absent. */
export async function readDraftQuantities(
  db: Db,
  customerRef: CustomerRef | null,
  itemCodes: readonly string[],
): Promise<Map<string, Decimal>> {
  const draftId = await findCurrentDraftId(db, customerRef);
  if (!draftId) return new Map();
  const lines = await db
    .select({ id: draftLines.id, itemCode: draftLines.itemCode, qty: draftLines.qty })
    .from(draftLines)
    .where(and(eq(draftLines.draftId, draftId), among(draftLines.itemCode, itemCodes), eq(draftLines.kind, 'sale')));
  // Of several sale lines for one item, a stepper edits the last.
  return new Map(lines.sort((a, b) => a.id - b.id).map((line) => [line.itemCode, line.qty]));
}

/** In the order of entry. */
export async function readDraftLines(db: Db, draftId: string): Promise<DraftLine[]> {
  return db.select().from(draftLines).where(eq(draftLines.draftId, draftId)).orderBy(draftLines.id);
}

/** Newest first. */
export async function readLatestLines(db: Db, draftId: string, limit: number): Promise<DraftLine[]> {
  return db.select().from(draftLines).where(eq(draftLines.draftId, draftId)).orderBy(desc(draftLines.id)).limit(limit);
}

/** The draft's sale and free lines for these items, in the order of entry. */
export async function readItemLines(db: Db, draftId: string, itemCodes: readonly string[]): Promise<DraftLine[]> {
  const lines = await db
    .select()
    .from(draftLines)
    .where(and(eq(draftLines.draftId, draftId), among(draftLines.itemCode, itemCodes)));
  // With ORDER BY, SQLite would scan the whole draft by id instead of using the item index.
  return lines.sort((a, b) => a.id - b.id);
}

/** The line that an item's stepper edits: its last sale line. */
export async function findSaleLine(db: Db, draftId: string, itemCode: string): Promise<DraftLine | null> {
  const lines = await readItemLines(db, draftId, [itemCode]);
  return lines.filter((line) => line.kind === 'sale').at(-1) ?? null;
}
