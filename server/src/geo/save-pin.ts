import type { Position } from '@aco/domain/contact-links';
import { isNull, lte, or } from 'drizzle-orm';
import { findCodedCustomer, type StoredCustomer } from '../customers/find-coded-customer';
import type { StoredNewCustomer } from '../customers/find-new-customer';
import type { Db } from '../db/connect';
import { pins } from '../db/tables';
import { getAddressKey } from './match-keys';

export interface ManualPin extends Position {
  placedFor: string;
  placedAt: Date;
}

/** Returns false, and changes nothing, if `pin` was placed for another address or before the stored pin. */
export async function saveManualPin(db: Db, customer: StoredCustomer, pin: ManualPin): Promise<boolean> {
  if (pin.placedFor !== getAddressKey(customer)) return false;
  const values = { ...pin, precision: 'exact' as const };
  const { rowCount } = await db
    .insert(pins)
    .values({ companyId: customer.companyId, customerCode: customer.code, ...values })
    .onConflictDoUpdate({
      target: [pins.companyId, pins.customerCode],
      set: values,
      setWhere: or(isNull(pins.placedAt), lte(pins.placedAt, pin.placedAt)),
    });
  return rowCount === 1;
}

/** Hands the pin of an accepted `submission` to the customer `customerCode`, if both have the same address. */
export async function transferPin(db: Db, submission: StoredNewCustomer, customerCode: string): Promise<void> {
  const { companyId, lat, lng, pinPrecision: precision, pinPlacedAt: placedAt } = submission;
  if (lat === null || lng === null || precision === '') return;
  const placedFor = getAddressKey(submission);
  const customer = await findCodedCustomer(db, companyId, customerCode);
  if (!customer || getAddressKey(customer) !== placedFor) return;

  if (placedAt) await saveManualPin(db, customer, { lat, lng, placedFor, placedAt });
  else
    await db.insert(pins).values({ companyId, customerCode, lat, lng, precision, placedFor: '' }).onConflictDoNothing();
}
