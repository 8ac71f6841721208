import * as f from './fields';

export const address = { address: f.name, city: f.name, postcode: f.code, province: f.code, country: f.code };
export type Address = f.RowOf<typeof address>;

const position = { lat: f.orNull(f.latitude), lng: f.orNull(f.longitude) };
const reach = { email: f.name, phone: f.name };

export const agent = {
  code: f.code,
  name: f.name,
  commissionRate: f.orNull(f.percent),
  yearlyTarget: f.orNull(f.money),
  ...reach,
};

export const customer = {
  code: f.code,
  name: f.name,
  vatNumber: f.code,
  taxCode: f.code,
  ...address,
  ...reach,
  /** The ERP's own coordinates. The map shows pins, which start from these. */
  ...position,
  priceList: f.code,
  agentCode: f.code,
  paymentTerms: f.name,
  discountClass: f.code,
  /** Replaces every item's rate. */
  vatRate: f.orNull(f.percent),
  /** Null or zero for none. */
  creditLimit: f.orNull(f.money),
  blocked: f.flag,
};
export type Customer = f.RowOf<typeof customer>;

export const contact = { customerCode: f.code, name: f.name, role: f.name, ...reach };
export type Contact = f.RowOf<typeof contact>;

export const shipTo = { customerCode: f.code, code: f.code, name: f.name, ...address, ...position };
export type ShipTo = f.RowOf<typeof shipTo>;

const pinPrecisions = ['town', 'postcode', 'exact'] as const;

export const pin = {
  customerCode: f.code,
  lat: f.latitude,
  lng: f.longitude,
  precision: f.oneOf(pinPrecisions),
};
export type Pin = f.RowOf<typeof pin>;

/** What the new-customer form asks for. */
export const newCustomerDetails = { name: f.name, vatNumber: f.code, ...address, ...reach, priceList: f.code };
export type NewCustomerDetails = f.RowOf<typeof newCustomerDetails>;

/** A customer entered on a device. It is pending until the ERP or the office gives it a code or rejects it. */
export const newCustomer = {
  id: f.id,
  ...newCustomerDetails,
  ...position,
  agentCode: f.code,
  createdBy: f.id,
  /** A cancelled customer was deleted or corrected: its id stays taken, and no list shows it. */
  status: f.oneOf(['pending', 'synced', 'rejected', 'cancelled']),
  erpCode: f.code,
  reason: f.note,
  /** The id of the submission that this one corrects. */
  replacesId: f.code,
  /** The precision of `lat` and `lng`. */
  pinPrecision: f.oneOf(['', ...pinPrecisions]),
};
