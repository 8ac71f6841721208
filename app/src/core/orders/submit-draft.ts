import { limits } from '@aco/domain/limits';
import type { SubmittedOrder } from '@aco/domain/protocol/orders';
import { money } from '@aco/domain/records/fields';
import type { Db } from '../db/store';
import { deleteDraftRows } from '../drafts/delete-draft';
import { refuseWith, succeedWith, type DraftResult } from '../drafts/draft-result';
import { toDraftCustomer, writeUnlessReadOnly } from '../drafts/edit-draft';
import { needsException, reviewDraft, type DraftReview } from '../drafts/review-draft';
import { toOrderLine } from '../drafts/save-line';
import type { Account } from '../session/account';
import { readFact, writeFact } from '../session/facts';
import { enqueue } from '../sync/outbox';
import { pickHeader } from './order-header';

/** Returns the problem that prevents submitting the draft. A hold is not one: a person decides on it later. */
function checkSubmittable({ draft, customer, lines, totals, holds }: DraftReview, today: string): DraftResult {
  if (lines.length === 0) return refuseWith('no-lines');
  if (lines.length > limits.orderLines) return refuseWith('too-many-lines');
  if (!money.schema.safeParse(totals.gross).success) return refuseWith('order-too-large');
  // The server accepts an ERP customer that is no longer in the mirror, but not a deleted pending one.
  if (!customer && !draft.customerCode) return refuseWith('customer-not-found');
  if (draft.deliveryDate && draft.deliveryDate < today) return refuseWith('delivery-date-past');
  if (needsException(holds) && !draft.exceptionReason.trim()) return refuseWith('exception-reason-missing');
  return succeedWith(null);
}

function buildPayload({ draft, customer, lines, holds }: DraftReview, number: string, date: string): SubmittedOrder {
  const { customerCode, newCustomerId, customerName } = customer ? toDraftCustomer(customer) : draft;
  return {
    id: draft.id,
    number,
    date,
    ...(customerCode ? { customerCode } : { newCustomerId }),
    customerName,
    ...pickHeader(draft),
    exceptionReason: needsException(holds) ? draft.exceptionReason : '',
    lines: lines.map(({ line }) => toOrderLine(line)),
  };
}

async function readNextNumber(db: Db): Promise<{ orderCount: number; number: string }> {
  const series = await readFact(db, 'orderSeries');
  if (series === null) throw new Error('The fact orderSeries is missing; sign-in must write it');
  const orderCount = ((await readFact(db, 'orderCount')) ?? 0) + 1;
  return { orderCount, number: `${series}-${String(orderCount).padStart(4, '0')}` };
}

/** Replaces the draft with an outbox entry of the same id in one transaction, so a second call finds no draft. */
export function submitDraft(account: Account, draftId: string): Promise<DraftResult<{ id: string; number: string }>> {
  return writeUnlessReadOnly(account, async (db) => {
    const review = await reviewDraft(db, account, draftId);
    if (!review) return refuseWith('draft-not-found');
    const today = account.today();
    const submittable = checkSubmittable(review, today);
    if (!submittable.ok) return submittable;

    const { orderCount, number } = await readNextNumber(db);
    const payload = buildPayload(review, number, today);
    const byteCount = new TextEncoder().encode(JSON.stringify(payload)).length;
    if (byteCount > limits.requestBytes) return refuseWith('order-too-large');

    await writeFact(db, 'orderCount', orderCount);
    await enqueue(db, { kind: 'order', payload, at: account.now(), dependsOn: payload.newCustomerId });
    await deleteDraftRows(db, draftId);
    return succeedWith({ id: draftId, number });
  });
}
