import type { Profile } from '@aco/domain/protocol/auth';
import { canAssignPriceList } from '@aco/domain/assignable-price-lists';
import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { priceLists } from '../db/tables';
import { customerForms } from './tables';
import { findUncodedCustomer } from './uncoded-customers';

export interface FormDefaults {
  /** The id of the customer being corrected. */
  replacesId?: string;
  /** Blank, or the details of the customer being corrected. */
  initialDetails: NewCustomerDetails;
  /** What was typed and not saved. */
  unsavedDetails: NewCustomerDetails | null;
}

const blankDetails = {
  name: '',
  vatNumber: '',
  address: '',
  city: '',
  postcode: '',
  province: '',
  email: '',
  phone: '',
  priceList: '',
};

/** Null if `replacesId` does not name a pending or rejected customer. */
export async function readFormDefaults(db: Db, country: string, replacesId?: string): Promise<FormDefaults | null> {
  const initialDetails = replacesId ? await findUncodedCustomer(db, replacesId) : { ...blankDetails, country };
  if (!initialDetails) return null;
  const [form] = await db
    .select()
    .from(customerForms)
    .where(eq(customerForms.replacesId, replacesId ?? ''));
  return { replacesId, initialDetails, unsavedDetails: form?.details ?? null };
}

/** Called at every change, so that typed text survives Back, a reload and a restart. */
export async function writeCustomerForm(db: Db, details: NewCustomerDetails, replacesId = ''): Promise<void> {
  await db
    .insert(customerForms)
    .values({ replacesId, details })
    .onConflictDoUpdate({ target: customerForms.replacesId, set: { details } });
}

export async function discardCustomerForm(db: Db, replacesId = ''): Promise<void> {
  await db.delete(customerForms).where(eq(customerForms.replacesId, replacesId));
}

export async function listAssignablePriceLists(db: Db, profile: Profile): Promise<{ code: string; name: string }[]> {
  const lists = await db.select().from(priceLists).orderBy(priceLists.name, priceLists.code);
  return lists.filter(({ code }) => canAssignPriceList(profile.user.role, profile.company, code));
}
