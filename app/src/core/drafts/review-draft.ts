import { sum } from '@aco/domain/decimal';
import { checkCredit } from '@aco/domain/order-check';
import { orderTotals, type Totals } from '@aco/domain/order-totals';
import type { ShipTo } from '@aco/domain/records/customers';
import type { Hold } from '@aco/domain/records/orders';
import { eq } from 'drizzle-orm';
import { findCustomer, type Buyer } from '../customers/find-customer';
import type { Db } from '../db/store';
import { shipTos } from '../db/tables';
import { readCreditStatus, type CreditStatus } from '../orders/credit-status';
import { getCustomerRef } from '../orders/match-customer';
import { saleTo } from '../prices/terms';
import type { Account } from '../session/account';
import { checkDraftLines, type LineCheckCache } from './check-draft-lines';
import { findDraft, readDraftLines } from './read-draft';
import type { LineChange } from './reprice-lines';
import type { ReviewedLine } from './review-lines';
import type { Draft } from './tables';

export interface ContentReview {
  /** Null if the customer has left this device. */
  customer: Buyer | null;
  shipTos: ShipTo[];
  credit: CreditStatus | null;
  lines: ReviewedLine[];
  totals: Totals;
  /** The holds that the server would set, computed from the mirror. */
  holds: Hold[];
  /** What `applyCurrentPrices` would change. */
  outdated: LineChange[];
}

export type DraftReview = ContentReview & { draft: Draft };

/** Whether the user's own prices or free goods cause a hold, which must be explained in `exceptionReason`. */
export const needsException = (holds: readonly Hold[]): boolean =>
  holds.some(({ code }) => code === 'below-floor' || code === 'free-goods-over-limit');

/** Checks all lines against today's data. It does not read `drafts`, so typing in the header does not run it again. */
export async function reviewContent(
  db: Db,
  account: Account,
  draft: Pick<Draft, 'id' | 'customerCode' | 'newCustomerId' | 'shipToCode'>,
  cache: LineCheckCache = new Map(),
): Promise<ContentReview> {
  const customer = await findCustomer(db, getCustomerRef(draft));
  const sale = saleTo(account, customer);
  const lines = await readDraftLines(db, draft.id);
  const checks = await checkDraftLines(db, account, sale, lines, cache);
  const reviewed = checks.map((check) => check.reviewed);
  const totals = orderTotals(lines);
  const content = { customer, lines: reviewed, totals };
  if (!customer)
    return { ...content, shipTos: [], credit: null, holds: [{ code: 'customer-withdrawn' }], outdated: [] };

  const holds = reviewed.flatMap((line) => line.holds);
  const addresses = await db.select().from(shipTos).where(eq(shipTos.customerCode, customer.code));
  if (draft.shipToCode && !addresses.some(({ code }) => code === draft.shipToCode)) {
    holds.push({ code: 'ship-to-withdrawn' });
  }
  const credit = await readCreditStatus(db, account, customer.ref);
  if (credit) holds.push(...checkCredit(customer, sum([credit.used, totals.gross]).toFixed()));

  return { ...content, shipTos: addresses, credit, holds, outdated: checks.flatMap((check) => check.outdated) };
}

export async function reviewDraft(db: Db, account: Account, draftId: string): Promise<DraftReview | null> {
  const draft = await findDraft(db, draftId);
  return draft && { draft, ...(await reviewContent(db, account, draft)) };
}
