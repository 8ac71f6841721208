import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { customers, newCustomers, orders } from '../db/tables';
import { transferPin } from '../geo/save-pin';
import { recheckWaitingOrders } from '../orders/recheck-waiting-orders';
import { noteCustomerMoves } from '../pull/customer-moves';
import { findCodedCustomer } from './find-coded-customer';
import { lockNewCustomer, matchNewCustomer, matchWaitingOrders, type StoredNewCustomer } from './find-new-customer';

/** No import has this `source`, so none withdraws the customer until a file has listed it and taken the row over. */
const REPLY_SOURCE = 'customer-reply';

export type NewCustomerAnswer =
  | { status: 'accepted'; erpCode: string }
  /** Like `accepted`, but `erpCode` must name a customer that already exists. */
  | { status: 'linked'; erpCode: string }
  | { status: 'rejected'; reason: string };

type NewCustomerAnswerResult =
  | { ok: true; changed: boolean }
  | { ok: false; error: 'not-found' | 'already-answered' | 'erp-code-missing' | 'erp-code-unknown' };

async function insertCodedCustomer(db: Db, submission: StoredNewCustomer, code: string): Promise<void> {
  const { companyId, name, vatNumber, address, city, postcode, province, country, email, phone } = submission;
  const details = { name, vatNumber, address, city, postcode, province, country, email, phone };
  const terms = { priceList: submission.priceList, taxCode: '', paymentTerms: '', discountClass: '', blocked: false };
  await db
    .insert(customers)
    .values({ companyId, code, ...details, ...terms, agentCode: submission.agentCode, source: REPLY_SOURCE })
    .onConflictDoNothing();
  await noteCustomerMoves(db, companyId);
}

/** A cumulative reply file repeats old answers, including a rejection that the office has since resolved by linking. */
function isRepeatedAnswer(submission: StoredNewCustomer, answer: NewCustomerAnswer): boolean {
  if (answer.status !== 'rejected') return submission.status === 'synced' && submission.erpCode === answer.erpCode;
  return submission.status === 'cancelled' || (submission.status !== 'pending' && submission.reason === answer.reason);
}

/**
 * Records the ERP's or the office's answer to the submission `id`. `db` may be a drizzle transaction.
 * A code releases the customer's waiting orders for export; after a rejection they keep waiting.
 */
export function answerNewCustomer(
  { db, now }: { db: Db; now: () => Date },
  company: StoredCompany,
  id: string,
  answer: NewCustomerAnswer,
): Promise<NewCustomerAnswerResult> {
  return db.transaction(async (transaction): Promise<NewCustomerAnswerResult> => {
    const submission = await lockNewCustomer(transaction, company.id, id.toLowerCase());
    if (!submission) return { ok: false, error: 'not-found' };
    if (isRepeatedAnswer(submission, answer)) return { ok: true, changed: false };
    if (submission.status === 'synced') return { ok: false, error: 'already-answered' };

    const updateSubmission = (values: Partial<StoredNewCustomer>) =>
      transaction
        .update(newCustomers)
        .set({ ...values, answeredAt: now() })
        .where(matchNewCustomer(company.id, submission.id));

    if (answer.status === 'rejected') {
      await updateSubmission({ status: 'rejected', reason: answer.reason });
      return { ok: true, changed: true };
    }

    const { erpCode } = answer;
    if (!erpCode) return { ok: false, error: 'erp-code-missing' };
    if (!(await findCodedCustomer(transaction, company.id, erpCode))) {
      if (answer.status === 'linked') return { ok: false, error: 'erp-code-unknown' };
      await insertCodedCustomer(transaction, submission, erpCode);
    }
    await updateSubmission({ status: 'synced', erpCode });
    await transferPin(transaction, submission, erpCode);
    await transaction
      .update(orders)
      .set({ customerCode: erpCode })
      .where(matchWaitingOrders(company.id, submission.id));
    await recheckWaitingOrders(transaction, company, submission.id);
    return { ok: true, changed: true };
  });
}
