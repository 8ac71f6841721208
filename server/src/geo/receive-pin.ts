import type { SubmittedPin } from '@aco/domain/protocol/map';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { findCodedCustomer } from '../customers/find-coded-customer';
import { matchNewCustomer, resolveNewCustomer, type StoredNewCustomer } from '../customers/find-new-customer';
import type { Db } from '../db/connect';
import { newCustomers } from '../db/tables';
import { mayOrderForNewCustomer } from '../orders/may-order-for';
import { getAddressKey } from './match-keys';
import { saveManualPin, type ManualPin } from './save-pin';

async function saveSubmissionPin(db: Db, submission: StoredNewCustomer, pin: ManualPin): Promise<boolean> {
  const hasNewerPin = submission.pinPlacedAt !== null && submission.pinPlacedAt > pin.placedAt;
  if (hasNewerPin || pin.placedFor !== getAddressKey(submission)) return false;
  await db
    .update(newCustomers)
    .set({ lat: pin.lat, lng: pin.lng, pinPrecision: 'exact', pinPlacedAt: pin.placedAt })
    .where(matchNewCustomer(submission.companyId, submission.id));
  return true;
}

/** Stores a pin that the caller set on a device, and returns whether it is now the customer's pin. */
export function receivePin({ db, now }: Context, caller: Caller, submitted: SubmittedPin): Promise<boolean> {
  const { company, user } = caller;
  const pin: ManualPin = {
    lat: submitted.lat,
    lng: submitted.lng,
    placedFor: getAddressKey(submitted.address),
    // A timestamp in the future would block every later correction, and PostgreSQL has no year 0.
    placedAt: new Date(Math.max(0, Math.min(Date.parse(submitted.placedAt), now().getTime()))),
  };

  return db.transaction(async (transaction) => {
    const submission = await resolveNewCustomer(transaction, company.id, submitted.customer);
    if (submission && !submission.erpCode) {
      return mayOrderForNewCustomer(caller, submission) && saveSubmissionPin(transaction, submission, pin);
    }
    const customer = await findCodedCustomer(transaction, company.id, submission?.erpCode ?? submitted.customer);
    if (!customer || (user.role === 'agent' && customer.agentCode !== user.agentCode)) return false;
    return saveManualPin(transaction, customer, pin);
  });
}
