import type { OrderLine } from '@aco/domain/records/orders';
import { deleteNewCustomer } from '../../app/src/core/customers/delete-new-customer';
import { saveNewCustomer } from '../../app/src/core/customers/save-new-customer';
import { listUncodedCustomers } from '../../app/src/core/customers/uncoded-customers';
import { addItems } from '../../app/src/core/drafts/add-items';
import { setPrice } from '../../app/src/core/drafts/change-price';
import { reviewDraft } from '../../app/src/core/drafts/review-draft';
import { sendDecision } from '../../app/src/core/orders/decide-order';
import { listOrders } from '../../app/src/core/orders/list-orders';
import { submitDraft } from '../../app/src/core/orders/submit-draft';
import { takeBackOrder } from '../../app/src/core/orders/take-back-order';
import { deleteTour, recordVisit } from '../../app/src/core/tours/edit-tour';
import { createTour } from '../../app/src/core/tours/plan-tour';
import { findTour } from '../../app/src/core/tours/stored-tours';
import type { Random } from '../../dev/demo/random';
import { listCustomers, sampleCustomerDetails } from '../support/customer-fixtures';
import type { TestDevice } from '../support/test-device';
import { readDerivedViews } from './device-views';
import { itemCodes } from './erp-data';

/** What one user did and saw, which the invariants compare with the outcome. */
export const createHistory = () => ({
  orders: [] as { id: string; number: string; customerCode: string; lines: OrderLine[]; totalNet: string }[],
  takeBacks: [] as { orderId: string; draftId: string }[],
  approvedOrderIds: [] as string[],
  customerIds: [] as string[],
  /** Corrected or deleted. */
  cancelledCustomerIds: [] as string[],
  /** Each tour's stops as last shown; undefined once it is deleted. */
  stopsByTourId: new Map<string, unknown>(),
});

interface Actor {
  device: TestDevice;
  random: Random;
  history: ReturnType<typeof createHistory>;
}

/** Returns whether the app accepted it. */
type UserAction = (actor: Actor) => Promise<boolean>;

/** Below every floor of the simulated company. */
export const FORBIDDEN_PRICE = '0.01';

const pickOptional = <T>(random: Random, values: T[]) => (values.length > 0 ? random.pickOne(values) : undefined);

const readOrders = (device: TestDevice, filter = {}) => device.read((db) => listOrders(db, device.account, filter, 20));

async function submitOrder({ device, random, history }: Actor) {
  const { account } = device;
  const customerRef = pickOptional(random, await listCustomers(device))?.ref ?? '';
  const additions = Array.from({ length: random.nextInteger(1, 3) }, () => ({
    itemCode: random.pickOne(itemCodes),
    qty: String(random.nextInteger(1, 12)),
  }));
  const added = (await addItems(account, { customerRef }, additions)).find((result) => result.ok);
  if (!added) return false;

  const { draftId, itemCode } = added.value;
  if (random.nextBoolean(0.05)) {
    await setPrice(account, { customerRef, itemCode }, { unitPrice: FORBIDDEN_PRICE, exceptionReason: 'Sample' });
  }
  const { customer, lines, totals } = await device.read((db) => reviewDraft(db, account, draftId));
  const result = await submitDraft(account, draftId);
  if (!result.ok) return false;
  history.orders.push({
    ...result.value,
    customerCode: customer?.code,
    lines: lines.map(({ line }) => line),
    totalNet: totals.net,
  });
  return true;
}

async function takeBackRecentOrder({ device, random, history }: Actor) {
  const orderId = pickOptional(random, history.orders.slice(-20))?.id ?? '';
  const result = await takeBackOrder(device.account, orderId);
  if (result.ok) history.takeBacks.push({ orderId, draftId: result.value.draftId });
  return result.ok;
}

async function decideHeldOrder({ device, random, history }: Actor) {
  const order = pickOptional(random, await readOrders(device, { status: 'held' }));
  if (!order) return false;
  const decision = random.nextBoolean(0.8) ? 'approve' : 'reject';
  // Recorded first, because the request may take effect even if no response arrives.
  if (decision === 'approve') history.approvedOrderIds.push(order.id);
  return (await sendDecision(device.account, { id: order.id, decision, reason: 'Too cheap' })) === 'decided';
}

async function addCustomer({ device, random, history }: Actor, replacesId?: string) {
  // The range is small, so that some VAT numbers are duplicates.
  const details = { ...sampleCustomerDetails, country: 'US', vatNumber: `US${random.nextInteger(100, 399)}` };
  const result = await saveNewCustomer(
    device.account,
    { ...details, priceList: random.pickOne(['L1', 'L2']) },
    replacesId,
  );
  if (result.ok) history.customerIds.push(result.id);
  return result.ok;
}

async function correctCustomer(actor: Actor) {
  const customer = pickOptional(actor.random, await actor.device.read(listUncodedCustomers));
  if (!customer || !(await addCustomer(actor, customer.id))) return false;
  actor.history.cancelledCustomerIds.push(customer.id);
  return true;
}

async function deleteCustomer({ device, random, history }: Actor) {
  const customer = pickOptional(random, await device.read(listUncodedCustomers));
  if (!customer || !(await deleteNewCustomer(device.account, customer.id)).ok) return false;
  history.cancelledCustomerIds.push(customer.id);
  return true;
}

export const readTourStops = async (device: TestDevice, id: string) =>
  (await device.read((db) => findTour(db, device.account.userId, id)))?.stops;

async function planTour({ device, random, history }: Actor) {
  const customerRefs = (await listCustomers(device)).filter(() => random.nextBoolean(0.5)).map(({ ref }) => ref);
  const result = await createTour(device.account, { date: device.account.today(), customerRefs, origin: null });
  if (result.ok) history.stopsByTourId.set(result.id, await readTourStops(device, result.id));
  return result.ok;
}

async function changeTour({ device, random, history }: Actor) {
  const id = pickOptional(random, [...history.stopsByTourId.keys()]) ?? '';
  const stops = await readTourStops(device, id);
  if (!stops) return false;
  const visit = { state: random.pickOne(['visited', 'skipped'] as const), note: `Note ${random.nextInteger(1, 999)}` };
  const result = random.nextBoolean(0.15)
    ? await deleteTour(device.account, id)
    : await recordVisit(device.account, id, random.pickOne(stops).customer, visit);
  history.stopsByTourId.set(id, await readTourStops(device, id));
  return result.ok;
}

/** Fills the price cache, so that later pulls have to update it. */
async function browseScreens({ device }: Actor) {
  await readDerivedViews(device, device.account.today());
  return true;
}

const repeatAction = (action: UserAction, weight: number) => Array<UserAction>(weight).fill(action);

const customerActions = [...repeatAction(submitOrder, 24), ...repeatAction(takeBackRecentOrder, 3), browseScreens];
const agentActions = [...customerActions, addCustomer, correctCustomer, deleteCustomer, planTour, changeTour];

/** An action's frequency in a list is its probability. */
export const actionsByRole: Record<string, UserAction[]> = {
  customer: customerActions,
  agent: agentActions,
  manager: [...agentActions, ...repeatAction(decideHeldOrder, 10)],
};
