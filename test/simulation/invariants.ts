import assert from 'node:assert/strict';
import { findUncodedCustomer } from '../../app/src/core/customers/uncoded-customers';
import { findDraft } from '../../app/src/core/drafts/read-draft';
import { findOrder } from '../../app/src/core/orders/find-order';
import type { TestEnvironment } from '../support/test-environment';
import { readDerivedViews } from './device-views';
import { countEvent, type EventCounts } from './event-counts';
import type { SimulatedErp } from './simulated-erp';
import type { SimulatedUser } from './simulated-user';
import { FORBIDDEN_PRICE, readTourStops } from './user-actions';

function assertUnique(values: unknown[], description: string) {
  assert.equal(values.length - new Set(values).size, 0, `Duplicate ${description}`);
}

/** A take-back was granted if its draft is visible, or has been submitted since. */
async function wasTakenBack({ device, history }: SimulatedUser, orderId: string) {
  const takeBack = history.takeBacks.find((each) => each.orderId === orderId);
  if (!takeBack) return false;
  const isResubmitted = history.orders.some(({ id }) => id === takeBack.draftId);
  return isResubmitted || (await device.read((db) => findDraft(db, takeBack.draftId))) !== null;
}

function checkExportedOrder(submitted, shown, exported, approvedIds: string[]) {
  assert.deepEqual(
    exported.lines.map((line) => [line.item_code, String(line.qty), line.unit_price, line.discount]),
    submitted.lines.map((line) => [line.itemCode, line.qty, line.unitPrice, line.discount]),
  );
  assert.equal(exported.total_net, submitted.totalNet);
  assert.equal(exported.customer_erp_code, submitted.customerCode || shown.customerCode);
  assert.equal(shown.status, exported.reply.status, `Order ${submitted.id} does not show the ERP's reply`);
  const needsApproval = shown.holds.length > 0 || submitted.lines.some((line) => line.unitPrice === FORBIDDEN_PRICE);
  assert.ok(!needsApproval || approvedIds.includes(submitted.id), `Order ${submitted.id} was exported unapproved`);
}

/** Asserts that a submitted order has exactly one of the permitted outcomes, and returns its name. */
async function checkOrder(user: SimulatedUser, submitted, erp: SimulatedErp, approvedIds: string[]) {
  const { id } = submitted;
  const shown = await user.device.read((db) => findOrder(db, user.device.account, id));
  const exported = erp.received.orders.find((order) => order.order_id === id);
  if (await wasTakenBack(user, id)) {
    assert.ok(!exported && !shown, `Order ${id} was taken back, but is exported or still listed`);
    return 'taken back';
  }

  assert.ok(shown, `Order ${id} has vanished from its device`);
  assert.equal(shown.upload, null, `The upload of valid order ${id} was refused`);
  if (exported) {
    checkExportedOrder(submitted, shown, exported, approvedIds);
    return 'at the ERP';
  }
  if (shown.held) return 'held';
  if (shown.status === 'rejected' && shown.error) return 'rejected by a manager';
  assert.ok(shown.isCustomerRejected, `Order ${id} is not at the ERP and shows no reason: ${JSON.stringify(shown)}`);
  return 'customer rejected or deleted';
}

async function checkNewCustomers({ device, history }: SimulatedUser, erp: SimulatedErp, cancelledIds: string[]) {
  for (const id of history.customerIds) {
    if (cancelledIds.includes(id) || erp.received.customers.some((customer) => customer.customer_id === id)) continue;
    const shown = await device.read((db) => findUncodedCustomer(db, id));
    assert.ok(shown?.reason, `Customer ${id} is not at the ERP and shows no reason`);
  }
}

async function checkAgainstFreshSignIn(environment: TestEnvironment, { device, credentials, history }: SimulatedUser) {
  const freshDevice = environment.createDevice();
  await freshDevice.signIn(credentials);
  await freshDevice.sync();
  const today = freshDevice.account.today();
  assert.deepEqual(await device.dumpMirror(), await freshDevice.dumpMirror());
  assert.deepEqual(await readDerivedViews(device, today), await readDerivedViews(freshDevice, today));
  for (const [id, stops] of history.stopsByTourId) assert.deepEqual(await readTourStops(freshDevice, id), stops);
}

/** Call it once the faults have stopped and everything has synced. Adds the orders' outcomes to `counts`. */
export async function checkInvariants(
  environment: TestEnvironment,
  users: SimulatedUser[],
  erp: SimulatedErp,
  counts: EventCounts,
) {
  const { orders, customers } = erp.received;
  assertUnique(
    orders.map((order) => order.order_id),
    'orders at the ERP',
  );
  assertUnique(
    orders.map((order) => order.export_number),
    'export numbers',
  );
  assertUnique(
    customers.map((customer) => customer.customer_id),
    'customers at the ERP',
  );
  assertUnique(
    users.flatMap(({ history }) => history.orders.map((order) => order.number)),
    'order numbers',
  );

  const approvedIds = users.flatMap(({ history }) => history.approvedOrderIds);
  const cancelledCustomerIds = users.flatMap(({ history }) => history.cancelledCustomerIds);
  for (const user of users) {
    const { pending, trouble } = user.device.getStatus();
    assert.deepEqual({ pending, trouble }, { pending: 0, trouble: null });
    for (const order of user.history.orders) {
      countEvent(counts, `outcome: ${await checkOrder(user, order, erp, approvedIds)}`);
    }
    await checkNewCustomers(user, erp, cancelledCustomerIds);
    await checkAgainstFreshSignIn(environment, user);
  }
  assert.equal(orders.length, counts['outcome: at the ERP'], 'The ERP has an order that nobody submitted');
}
