import { z } from 'zod';
import { limits } from '../limits';
import * as f from './fields';

/** A line keeps its own copy of the item's name, unit and VAT rate, so that it outlives the item. */
export const orderLine = {
  itemCode: f.code,
  name: f.name,
  unit: f.name,
  vatRate: f.percent,
  /** Free goods have a unit price of zero. */
  kind: f.oneOf(['sale', 'free']),
  qty: f.qty,
  unitPrice: f.price,
  discount: f.chain,
  priceOverridden: f.flag,
  /** The discount was typed, so it need not be the standing one. */
  discountOverridden: f.flag,
  note: f.note,
};
export type OrderLine = f.RowOf<typeof orderLine>;

const holdCodes = [
  'item-withdrawn',
  'unit-changed',
  'price-changed',
  'below-floor',
  'vat-rate-changed',
  'quantity-not-orderable',
  'free-goods-over-limit',
  'ship-to-withdrawn',
  'customer-blocked',
  'over-credit-limit',
  'customer-withdrawn',
  'customer-moved',
  'server-restored',
] as const;

/** One reason why a person must approve an order before it goes to the ERP. */
export const hold = z.object({
  code: z.enum(holdCodes),
  itemCode: z.string().optional(),
  /** What would have passed: the unit, net price, floor, VAT rate, quantity or credit limit. */
  allowed: z.string().optional(),
});
export type Hold = z.infer<typeof hold>;

/** What is entered about an order besides its customer and lines. */
export const orderHeader = {
  shipToCode: f.code,
  deliveryDate: f.day,
  /** The customer's own order reference. */
  reference: f.name,
  notes: f.note,
  /** Why the agent asks for a price below the floor. */
  exceptionReason: f.note,
  /** The buyer's signature as SVG path data. */
  signature: {
    ...f.note,
    schema: z
      .string()
      .max(limits.signatureLength)
      .regex(/^[ML\d .,-]*$/),
  },
};
export type OrderHeader = f.RowOf<typeof orderHeader>;

/** An order that the server has received. */
export const order = {
  id: f.id,
  number: f.code,
  date: f.day,
  receivedAt: f.instant,
  /** Empty while the customer is pending. */
  customerCode: f.code,
  /** Set if the order was taken for a customer who had no ERP code yet. */
  newCustomerId: f.code,
  customerName: f.name,
  agentCode: f.code,
  createdBy: f.id,
  createdByName: f.name,
  ...orderHeader,
  totalNet: f.money,
  totalVat: f.money,
  /** A cancelled order was taken back: its id stays taken, and no list shows it. */
  status: f.oneOf(['sent', 'accepted', 'rejected', 'cancelled']),
  held: f.flag,
  holds: f.json(z.array(hold)),
  /** From the moment it may be at the ERP, it can no longer be taken back. */
  exported: f.flag,
  erpNumber: f.code,
  error: f.note,
  lineCount: f.integer,
  lines: f.json(z.array(z.object(f.shapeOf(orderLine)))),
};
export type Order = f.RowOf<typeof order>;
