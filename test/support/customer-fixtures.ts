import { saveNewCustomer } from '../../app/src/core/customers/save-new-customer';
import { searchCustomers } from '../../app/src/core/customers/search-customers';
import type { TestDevice } from './test-device';

/** Valid, and used by no customer of `sampleFeeds`. */
export const UNUSED_VAT_NUMBER = 'IT76543210017';
/** Belongs to C0042 Rossi Srl, a customer of agent A1. */
export const ROSSI_VAT_NUMBER = 'IT12345670017';

export const sampleCustomerDetails = {
  name: 'Bar Centrale',
  vatNumber: UNUSED_VAT_NUMBER,
  address: 'Piazza Maggiore 2',
  city: 'Bologna',
  postcode: '40124',
  province: 'BO',
  country: 'IT',
  email: '',
  phone: '',
  priceList: 'L1',
};

/** Queues a new customer on `device` and returns its id. */
export async function queueCustomer(device: TestDevice, changes = {}, replacesId?: string) {
  const result = await saveNewCustomer(device.account, { ...sampleCustomerDetails, ...changes }, replacesId);
  if (!result.ok) throw new Error(`Saving the customer failed: ${result.error}`);
  return result.id;
}

export const listCustomers = (device: TestDevice, query = {}) =>
  device.read((db) => searchCustomers(db, { text: '', today: device.account.today(), limit: 50, ...query }));
