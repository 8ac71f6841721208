import { hash } from 'node:crypto';
import { dayIn } from '@aco/domain/days';
import type { SubmittedOrder } from '@aco/domain/protocol/orders';
import { money } from '@aco/domain/records/fields';
import { order as orderFields, orderLine, type Order } from '@aco/domain/records/orders';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { resolveNewCustomer } from '../customers/find-new-customer';
import type { Db } from '../db/connect';
import { orders } from '../db/tables';
import { reconcileOrder } from '../restore/reconcile-order';
import { buildOrder, createUncodedCustomer } from './build-order';
import { checkOrder } from './check-order';
import { matchOrder } from './find-order';
import { insertOrder } from './insert-order';
import { mayOrderForCustomer, mayOrderForNewCustomer } from './may-order-for';
import { queueOrderMail } from './queue-order-mail';
import { readOrderTerms } from './read-order-terms';

type ReceiveOrderError = 'id-conflict' | 'customer-not-found' | 'total-too-large';
type ReceiveOrderResult =
  { ok: true; order: Order & { contentHash: string } } | { ok: false; error: ReceiveOrderError };

/** What a device reports about its earlier uploads of an order. */
interface UploadHistory {
  /** The server's epoch at the first attempt. */
  firstTriedIn?: string;
  /** The content hash in a verified receipt. */
  receiptHash?: string;
}

interface Submission extends UploadHistory {
  caller: Caller;
  submitted: SubmittedOrder;
  contentHash: string;
  /** The price list of a pending customer. */
  fallbackPriceList: string;
}

// Sorted, so that the hash does not depend on the order in which a later version lists the fields.
const hashedHeaderFields = Object.keys(orderFields).sort();
const hashedLineFields = Object.keys(orderLine).sort();

const hashContent = ({ lines, ...header }: SubmittedOrder, authorId: string) =>
  hash(
    'sha256',
    authorId + JSON.stringify(header, hashedHeaderFields) + JSON.stringify(lines, hashedLineFields),
    'base64url',
  );

/** The caller was allowed to place this order, even if a restored database no longer records why. */
const hasReceipt = ({ receiptHash, contentHash }: Submission) => receiptHash === contentHash;

async function storeOrder(context: Context, db: Db, submission: Submission): Promise<ReceiveOrderResult> {
  const { caller, submitted, contentHash, firstTriedIn, fallbackPriceList } = submission;
  const { company, user } = caller;
  const { id: orderId, customerCode = '', shipToCode = '' } = submitted;
  const itemCodes = submitted.lines.map((line) => line.itemCode);
  const query = { companyId: company.id, orderId, customerCode, fallbackPriceList, shipToCode, itemCodes };
  const terms = await readOrderTerms(db, query);
  const isPermitted =
    submitted.newCustomerId ||
    hasReceipt(submission) ||
    (await mayOrderForCustomer(db, caller, customerCode, terms.customer));
  if (!isPermitted) return { ok: false, error: 'customer-not-found' };

  const now = context.now();
  const customer = terms.customer ?? createUncodedCustomer(submitted.customerName || customerCode, fallbackPriceList);
  const sale = { company, customer, role: user.role, today: dayIn(company.timeZone, now) };
  const { order: unchecked, linePrices } = buildOrder(submitted, caller, terms, sale, now);
  const totalsFit = [unchecked.totalNet, unchecked.totalVat].every((total) => money.schema.safeParse(total).success);
  if (!totalsFit) return { ok: false, error: 'total-too-large' };

  const holds = checkOrder(unchecked, terms, sale, linePrices);
  const creditSequence = terms.credit?.nextSequence ?? null;
  const order = { ...unchecked, holds, held: holds.length > 0, companyId: company.id, contentHash, creditSequence };
  const predatesRestore = hasReceipt(submission) || (Boolean(firstTriedIn) && firstTriedIn !== terms.epoch);

  async function writeOrder(executor: Db): Promise<ReceiveOrderResult> {
    if (!(await insertOrder(executor, order))) return { ok: false, error: 'id-conflict' };
    if (predatesRestore) return { ok: true, order: await reconcileOrder(context, executor, company, order) };
    if (user.role === 'customer') await queueOrderMail(executor, company, order, now);
    return { ok: true, order };
  }

  // The common order is a single insert, for which a transaction would only add two round trips.
  return predatesRestore || user.role === 'customer' ? db.transaction(writeOrder) : writeOrder(db);
}

function storeOrderForNewCustomer(context: Context, submission: Submission, id: string): Promise<ReceiveOrderResult> {
  return context.db.transaction(async (transaction) => {
    const { caller } = submission;
    const customer = await resolveNewCustomer(transaction, caller.company.id, id);
    const isPermitted = hasReceipt(submission) || (customer && mayOrderForNewCustomer(caller, customer));
    if (!isPermitted) return { ok: false, error: 'customer-not-found' };
    // Another device may still offer the customer again.
    if (!customer) return storeOrder(context, transaction, submission);

    const resolved = { newCustomerId: customer.id, customerCode: customer.erpCode, customerName: customer.name };
    const submitted = { ...submission.submitted, ...resolved };
    return storeOrder(context, transaction, { ...submission, submitted, fallbackPriceList: customer.priceList });
  });
}

/** Checks and stores a submitted order, exactly once. An order that fails the check is stored unchanged and held. */
export async function receiveOrder(
  context: Context,
  caller: Caller,
  submitted: SubmittedOrder,
  history: UploadHistory = {},
): Promise<ReceiveOrderResult> {
  const contentHash = hashContent(submitted, caller.user.id);
  const submission = { ...history, caller, submitted, contentHash, fallbackPriceList: '' };
  const result = submitted.newCustomerId
    ? await storeOrderForNewCustomer(context, submission, submitted.newCustomerId)
    : await storeOrder(context, context.db, submission);
  if (result.ok) return result;

  // An order already stored under this id takes precedence over every business rule.
  const [stored] = await context.db.select().from(orders).where(matchOrder(caller.company.id, submitted.id));
  // A conflict without one was on `creditSequence`: another order has just used credit, so check this one again.
  if (!stored) return result.error === 'id-conflict' ? receiveOrder(context, caller, submitted, history) : result;
  const wasCancelledByCaller = stored.status === 'cancelled' && stored.createdBy === caller.user.id;
  const isReplay = stored.contentHash === contentHash || wasCancelledByCaller;
  return isReplay ? { ok: true, order: stored } : { ok: false, error: 'id-conflict' };
}
