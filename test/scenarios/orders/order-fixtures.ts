import { afterEach, beforeAll } from 'vitest';
import { addItems } from '../../../app/src/core/drafts/add-items';
import { findCurrentDraftId } from '../../../app/src/core/drafts/read-draft';
import { reviewDraft } from '../../../app/src/core/drafts/review-draft';
import { draftLines, drafts } from '../../../app/src/core/drafts/tables';
import { findOrder } from '../../../app/src/core/orders/find-order';
import { listOrders } from '../../../app/src/core/orders/list-orders';
import type { Feeds } from '../../support/feed-files';
import { unwrapResult, type TestDevice } from '../../support/test-device';
import { useCompanyFactory } from '../../support/use-company-factory';
import { wholesaleFeeds } from '../../support/wholesale-feeds';

export const rossi = { customerRef: 'C0042' };
export const valve = { ...rossi, itemCode: 'VT-120' };
export const elbow = { ...rossi, itemCode: 'EL-090' };
export const coffee = { ...rossi, itemCode: 'CF-250' };
export const oil = { ...rossi, itemCode: 'OL-006' };
export const pump = { ...rossi, itemCode: 'PM-900' };

/** `useCompanyFactory` with `wholesaleFeeds` as the default. */
export function useWholesalerFactory() {
  const createCompany = useCompanyFactory();
  return (feeds: Feeds = wholesaleFeeds) => createCompany(feeds);
}

/**
 * `useWholesalerFactory` for a file whose tests share an agent and a customer user, which it passes to `onSignedIn`.
 * The agent's clock and all drafts are reset after each test.
 */
export function useSharedDevices(onSignedIn: (devices: { agent: TestDevice; customer: TestDevice }) => void) {
  const createCompany = useWholesalerFactory();
  let agent: TestDevice;
  let customer: TestDevice;
  beforeAll(async () => {
    const company = await createCompany();
    agent = company.agent;
    customer = await company.signIn('customer');
    onSignedIn({ agent, customer });
  });
  afterEach(async () => {
    agent.controls.clockSkewMs = 0;
    await deleteAllDrafts(agent);
    await deleteAllDrafts(customer);
  });
  return createCompany;
}

/** Returns the id of the customer's current draft. */
export async function fillDraft(device: TestDevice, customerRef: string, quantities: Record<string, string>) {
  const additions = Object.entries(quantities).map(([itemCode, qty]) => ({ itemCode, qty }));
  const lines = (await addItems(device.account, { customerRef }, additions)).map(unwrapResult);
  return lines[0].draftId;
}

const deleteAllDrafts = (device: TestDevice) =>
  device.account.store.write(async (db) => {
    await db.delete(draftLines);
    await db.delete(drafts);
  });

export const readReview = (device: TestDevice, customerRef = 'C0042') =>
  device.read(async (db) => reviewDraft(db, device.account, (await findCurrentDraftId(db, customerRef)) ?? ''));

export const readLines = async (device: TestDevice, customerRef?: string) =>
  (await readReview(device, customerRef)).lines.map(({ line }) => line);

export const readOrder = (device: TestDevice, orderId: string) =>
  device.read((db) => findOrder(db, device.account, orderId));

export const readOrderList = (device: TestDevice, filter = {}, limit = 100) =>
  device.read((db) => listOrders(db, device.account, filter, limit));

export const createRefusal = (code: string, details = {}) => ({ ok: false, problem: { code, ...details } });

export const createReservedPrice = (price: string) => ({
  customer_prices: [{ customer_code: 'C0042', item_code: 'VT-120', price, max_discount_pct: '10' }],
});
