import type { Position } from '@aco/domain/contact-links';
import { setPin } from '@aco/domain/protocol/map';
import { findCustomer, type CustomerRef } from '../customers/find-customer';
import type { Account } from '../session/account';
import { enqueue } from '../sync/outbox';

type SavePinResult = { ok: true } | { ok: false; error: 'read-only' | 'customer-not-found' | 'invalid-position' };

/** Six decimals are about 10 cm. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

/** Queues `position` as the customer's exact pin. */
export async function savePin(account: Account, ref: CustomerRef, position: Position): Promise<SavePinResult> {
  if (account.isReadOnly()) return { ok: false, error: 'read-only' };

  return account.store.write(async (db): Promise<SavePinResult> => {
    const customer = await findCustomer(db, ref);
    if (!customer) return { ok: false, error: 'customer-not-found' };
    const now = account.now();
    const { data: payload } = setPin.body.safeParse({
      id: account.device.newId(),
      customer: customer.ref,
      lat: roundDegrees(position.lat),
      lng: roundDegrees(position.lng),
      address: customer,
      placedAt: now.toISOString(),
    });
    if (!payload) return { ok: false, error: 'invalid-position' };
    await enqueue(db, { kind: 'pin', payload, at: now, dependsOn: customer.newCustomerId });
    return { ok: true };
  });
}
