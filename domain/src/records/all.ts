import { attachment, item, itemImage, itemInStock, itemSpec, stockLevel, warehouse } from './catalog';
import { agent, contact, customer, newCustomer, pin, shipTo } from './customers';
import type { Fields } from './fields';
import { commission, erpDocument, receivable, salesLine } from './ledger';
import { order } from './orders';
import { customerPrice, priceList, priceListRow, standingDiscount } from './prices';
import { tour } from './tours';

interface RecordType<F extends Fields = Fields> {
  fields: F;
  /** The primary key in both databases, after the company on the server. */
  key: readonly string[];
}

const keyed = <F extends Fields>(fields: F, ...key: (keyof F & string)[]): RecordType<F> => ({ fields, key });

/** Everything that a pull carries from the server to devices. */
export const records = {
  items: keyed(item, 'code'),
  itemSpecs: keyed(itemSpec, 'itemCode', 'label'),
  itemImages: keyed(itemImage, 'itemCode'),
  attachments: keyed(attachment, 'itemCode', 'name'),
  warehouses: keyed(warehouse, 'code'),
  stock: keyed(stockLevel, 'itemCode', 'warehouseCode'),
  itemsInStock: keyed(itemInStock, 'itemCode'),
  priceLists: keyed(priceList, 'code'),
  priceListRows: keyed(priceListRow, 'priceList', 'itemCode', 'minQty', 'validFrom', 'validTo'),
  customerPrices: keyed(customerPrice, 'customerCode', 'itemCode', 'validFrom', 'validTo'),
  discounts: keyed(standingDiscount, 'customerCode', 'discountClass', 'itemCode', 'category', 'validFrom', 'validTo'),
  agents: keyed(agent, 'code'),
  customers: keyed(customer, 'code'),
  contacts: keyed(contact, 'customerCode', 'name', 'role'),
  shipTos: keyed(shipTo, 'customerCode', 'code'),
  pins: keyed(pin, 'customerCode'),
  receivables: keyed(receivable, 'customerCode', 'docDate', 'docNo', 'dueDate'),
  documents: keyed(erpDocument, 'customerCode', 'date', 'type', 'number'),
  salesLines: keyed(salesLine, 'date', 'id'),
  commissions: keyed(commission, 'agentCode', 'docDate', 'docNo', 'rate'),
  orders: keyed(order, 'id'),
  newCustomers: keyed(newCustomer, 'id'),
  tours: keyed(tour, 'id'),
};

export type RecordName = keyof typeof records;
export type FieldsOf<Name extends RecordName> = (typeof records)[Name]['fields'];

export const recordNames = Object.keys(records) as RecordName[];

export const recordType = (name: RecordName): RecordType => records[name];

/** The field that ties a record to one customer, whose rows leave and reach an agent's device together. */
export function customerFieldOf(name: RecordName): string | null {
  if (name === 'customers') return 'code';
  return 'customerCode' in records[name].fields ? 'customerCode' : null;
}
